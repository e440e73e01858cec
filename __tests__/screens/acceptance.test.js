import { screen } from '@testing-library/react-native';
import { Buffer } from 'buffer';
import { createHash } from 'node:crypto';
import { createIndices } from '../../src/utils/math';
import {
  buildExport,
  findButton,
  findSharedFile,
  getButton,
  getStoredReview,
  getStoredReviews,
  importFile,
  launchApp,
  listCells,
  openReview,
  prepareAdapters,
  press,
  saveAndRescore,
  toggleFrame,
  typeInto,
  waitForContactSheet,
} from '../support/appHarness';
import { START_TICKS, buildCapture, buildSerHeader } from '../support/captureBuilder';
import { readZip } from '../support/exportHarness';
import { RISING_DETAIL } from '../support/screenCaptures';

function buildBlankCapture(header) {
  const { width, height, frameCount, bitDepth } = header;
  const pixels = Buffer.alloc((width * height * frameCount * bitDepth) / 8);
  return Buffer.concat([buildSerHeader(header), pixels]);
}

test('acceptance check 1: a fresh install shows the empty state with import and sample', async () => {
  await launchApp();
  expect(screen.getByText('Keep the sharp frames')).toBeOnTheScreen();
  expect(getButton('Import SER')).toBeEnabled();
  expect(getButton('Try synthetic sample')).toBeEnabled();
  expect(screen.queryByRole('button', { name: /^Open / })).toBeNull();
});

test('acceptance check 2: an 8-bit 640×480 file of 100 frames opens to 12 thumbnails', async () => {
  const bytes = buildBlankCapture({ width: 640, height: 480, frameCount: 100, bitDepth: 8 });
  expect(bytes).toHaveLength(178 + 100 * 307200);
  await importFile(await launchApp(), bytes);
  await press('Analyze 100 frames');
  await screen.findByText('Page 1 of 9');
  expect(screen.getAllByRole('button', { name: /^Frame \d+/ })).toHaveLength(12);
});

test('acceptance check 3: a file 1 byte too long shows a length mismatch and makes no review', async () => {
  const adapters = await launchApp();
  await importFile(adapters, Buffer.concat([buildCapture(), Buffer.alloc(1)]));
  await screen.findByText('Length mismatch: expected 12092 or 12204, found 12205.');
  expect(getStoredReviews(adapters)).toEqual([]);
});

test('acceptance check 4: ColorID 8 is refused with a message naming the color limit', async () => {
  await importFile(await launchApp(), buildCapture({ colorId: 8 }));
  expect(await screen.findByText(/Only monochrome captures \(ColorID 0\)/)).toBeOnTheScreen();
});

test('acceptance check 5: a 16-bit file cannot be analyzed until a byte order is chosen', async () => {
  await importFile(await launchApp(), buildCapture({ bitDepth: 16 }));
  expect(await findButton('Analyze 14 frames')).toBeDisabled();
  await press('Big-endian', 'radio');
  expect(getButton('Analyze 14 frames')).toBeEnabled();
});

test('acceptance check 6: keeping 25% of 100 frames marks exactly the top 25 ranks', async () => {
  await openReview({ ...RISING_DETAIL, frameCount: 100 });
  await press('Settings');
  typeInto('Keep percent', 25);
  await saveAndRescore();
  const cells = listCells();
  for (let pageNumber = 2; pageNumber <= 9; pageNumber++) {
    await press('Next page');
    cells.push(...listCells());
  }
  expect(cells).toEqual(
    createIndices(100).map(position => ({ index: 99 - position, keep: position < 25 })),
  );
});

test('acceptance check 7: changing the region rescores and clears 3 manual decisions', async () => {
  // Detail rises with the frame index on the left of the frame, and falls on the right.
  const getPixel = ({ x, y, frameIndex }) =>
    ((x + y) % 2) * (x < 28 ? frameIndex : 13 - frameIndex);
  const adapters = await openReview({ getPixel });
  for (const frameIndex of [13, 12, 11]) {
    await toggleFrame(adapters, frameIndex);
  }
  expect(await screen.findAllByText('Manual')).toHaveLength(3);
  await press('Settings');
  typeInto('X', 28);
  typeInto('Width', 9);
  await saveAndRescore();
  expect(listCells()[0].index).toBe(0);
  expect(getStoredReview(adapters).manualDecisions).toEqual({ kept: [], dropped: [] });
});

test('acceptance check 8: a cropped big-endian export keeps order, flag and date', async () => {
  const adapters = await openReview({
    ...RISING_DETAIL,
    frameCount: 14,
    bitDepth: 16,
    byteOrder: 'big',
  });
  await press('Settings');
  Object.entries({ X: 1, Y: 2, Width: 10, Height: 8 }).forEach(field => typeInto(...field));
  await press('Crop export to region', 'switch');
  await saveAndRescore();
  await press('Export');
  await buildExport(5);
  await press('Share Selected.ser');
  const { bytes } = await findSharedFile(adapters);
  expect({
    endianFlag: bytes.readInt32LE(22),
    size: [bytes.readInt32LE(26), bytes.readInt32LE(30)],
    date: bytes.readBigInt64LE(162).toString(),
    firstPixels: createIndices(5).map(position => bytes.readUInt16BE(178 + position * 160)),
  }).toEqual({
    endianFlag: 1,
    size: [10, 8],
    date: START_TICKS.toString(),
    firstPixels: [10, 11, 12, 13, 14],
  });
});

test('acceptance check 9: an output over 128 MiB is warned about and cannot be built', async () => {
  const bytes = buildBlankCapture({ width: 2048, height: 2048, frameCount: 32, bitDepth: 8 });
  const adapters = await prepareAdapters(async ({ importBytes, analysis }) =>
    analysis.analyzeReview(await importBytes(bytes), { keepPercent: 100 }),
  );
  await launchApp(adapters);
  await press('Open Moon');
  await screen.findByText(/Over the 128 MiB export limit/);
  await press('Export');
  expect(await findButton('Build export')).toBeDisabled();
  expect(screen.getByText(/129 MiB is over .* keep 96% or less/)).toBeOnTheScreen();
});

test('acceptance check 10: the shared ZIP holds all 8 files and every hash matches', async () => {
  const adapters = await openReview();
  await press('Export');
  await buildExport(5);
  await press('Share ZIP');
  const entries = await readZip((await findSharedFile(adapters)).bytes);
  const expectedLines = [...entries]
    .filter(([name]) => name !== 'SHA256SUMS.txt')
    .map(([name, bytes]) => `${createHash('sha256').update(bytes).digest('hex')}  ${name}`);
  expect(entries.size).toBe(8);
  expect(entries.get('SHA256SUMS.txt').toString().trim().split('\n').sort()).toEqual(
    expectedLines.sort(),
  );
});

test.each([
  ['Import', ['Import SER']],
  ['the sample', ['Try synthetic sample']],
  ['Duplicate', ['More actions for Latest', 'Duplicate']],
])('acceptance check 11: with 24 reviews, %s shows the review limit', async (_, buttonNames) => {
  const adapters = await prepareAdapters(async ({ createReadyReview, reviews }) => {
    const reviewId = await createReadyReview();
    const copyIds = await Promise.all(
      createIndices(23).map(() => reviews.duplicateReview(reviewId)),
    );
    await reviews.renameReview(copyIds[22], 'Latest');
  });
  await launchApp(adapters);
  for (const name of buttonNames) {
    await press(name);
  }
  await screen.findByText(/stores up to 24 reviews/);
  expect(getStoredReviews(adapters)).toHaveLength(24);
});

test('acceptance check 12: a duplicate outlives its original, and holds the storage', async () => {
  async function deleteReview(name) {
    await press(`More actions for ${name}`);
    await press('Delete');
    await press('Delete review');
  }
  const adapters = await launchApp(await prepareAdapters(services => services.createReadyReview()));
  await press('More actions for Moon');
  await press('Duplicate');
  await screen.findByText('2 of 24');
  await deleteReview('Moon');
  await screen.findByText('1 of 24');
  expect(screen.getByText('12 KiB of 1 GiB')).toBeOnTheScreen();

  await press('Open Moon copy');
  await waitForContactSheet();
  expect(await screen.findAllByTestId('frame-image')).not.toHaveLength(0);
  await deleteReview('Moon copy');
  await screen.findByText('Keep the sharp frames');
  expect(adapters.fileStore.files.size).toBe(0);
});
