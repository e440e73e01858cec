import { getCaptureTime } from '../../src/core/ser/timestamps';
import { createIndices } from '../../src/utils/math';
import { buildCapture } from '../support/captureBuilder';
import { decodeBmpDataUri } from '../support/decodeBmp';
import { launchServices } from '../support/serviceHarness';

// The header variants that real capture programs write, from import to scores and previews.

async function openCapture(captureOptions) {
  const app = await launchServices();
  const reviewId = await app.createReadyReview(captureOptions);
  const review = app.getReview(reviewId);
  const source = app.getSource(reviewId);
  const request = { ...review, source, frameIndex: 0, maxSide: 2048 };
  const levels = decodeBmpDataUri(await app.previews.loadPreviewUri(request)).flat();
  return { review, source, levels, ranking: await app.reviews.loadRanking(reviewId) };
}

test.each([
  ['a frame size that is not a multiple of 3 bytes', {}, { width: 37, height: 23 }],
  ['a trailer', {}, { hasTimestamps: true }],
  ['a descending trailer', { timestampStep: -123457n }, { hasTimestamps: true }],
  ['a trailer and no date', { dateTicks: 0n, timestampStep: 0n }, { hasTimestamps: true }],
  ['depth 12', { bitDepth: 12 }, { bitDepth: 12 }],
  ['the FileID of INDI', { fileId: 'INDI-RECORDER' }, { fileId: 'INDI-RECORDER' }],
  ['bytes after a NUL', { headerText: 'Scope\0\xbc\x01\xff' }, { telescope: 'Scope' }],
  [
    'padded Latin-1 text',
    { headerText: 'Lunette \xe9quatoriale'.padEnd(40) },
    { telescope: 'Lunette équatoriale' },
  ],
  ['one 8×8 frame', { width: 8, height: 8, frameCount: 1 }, { frameCount: 1 }],
  ['2048×8 frames', { width: 2048, height: 8, frameCount: 3 }, { width: 2048, height: 8 }],
])('a capture with %s opens', async (_, captureOptions, expectedFields) => {
  const { source, ranking } = await openCapture(captureOptions);
  expect(source).toMatchObject(expectedFields);
  expect(ranking.scores.filter(score => score > 0)).toHaveLength(source.frameCount);
});

test('a capture without a trailer does not include timestamps', async () => {
  const { review, source } = await openCapture({ timestampStep: null });
  expect([source.hasTimestamps, review.includeTimestamps]).toEqual([false, false]);
});

test.each([0n, -1n])('a date of %s ticks is not recorded', async dateTicks => {
  const { source } = await openCapture({ dateTicks, timestampStep: null });
  expect(getCaptureTime(source)).toBeNull();
});

test.each(['big', 'little'])(
  'the confirmed order %s applies whatever the flag',
  async byteOrder => {
    const expected = await openCapture({ bitDepth: 16, endianFlag: 0 });
    const actual = await openCapture({ bitDepth: 16, endianFlag: 1, byteOrder });
    expect(actual.ranking.scores).toEqual(expected.ranking.scores);
  },
);

test.each([
  ['full scale at depth 12', 12, 4095, 255],
  ['a value above full scale at depth 12', 12, 65535, 255],
  ['a dark value at depth 16', 16, 4095, 16],
  ['full scale at depth 6', 6, 63, 255],
])('%s (depth %i, value %i) previews as %i', async (_, bitDepth, value, expectedLevel) => {
  const { levels } = await openCapture({ bitDepth, getPixel: () => value });
  expect(new Set(levels)).toEqual(new Set([expectedLevel]));
});

test('flat frames score 0 and rank by index', async () => {
  const { ranking, review } = await openCapture({ getPixel: () => 0 });
  expect(ranking).toMatchObject({ bestScore: 0, indicesByRank: createIndices(14) });
  expect(review.noiseRatio).toBe(0);
});

describe.each([
  ['one extra byte', Buffer.concat([buildCapture(), Buffer.alloc(1)]), 'lengthMismatch'],
  ['a partial trailer', buildCapture().subarray(0, -24), 'lengthMismatch'],
  ['a Bayer ColorID', buildCapture({ colorId: 8 }), 'unsupportedColor'],
  ['an unfinished recording', buildCapture().fill(0, 38, 42), 'noFrames'],
  ['a width of 7', buildCapture({ width: 7 }), 'unsupportedFrameSize'],
  ['no bytes', Buffer.alloc(0), 'fileTooShort'],
  ['AVI content', Buffer.from(`RIFF\0\x01\0\0AVI LIST${'hdrl'.repeat(64)}`), 'notSer'],
])('a file with %s', (_, bytes, code) => {
  test(`is refused as ${code}, and leaves no review and no bytes`, async () => {
    const app = await launchServices();
    await expect(app.importBytes(bytes)).rejects.toMatchObject({ code });
    expect(app.storage.getLibrary()).toMatchObject({ reviews: [], sources: [] });
    expect(await app.fileStore.listDirectory('sources')).toEqual([]);
    expect(app.documentPicker.hasTemporaryCopies).toBe(false);
  });
});
