import { GIB, MIB } from '../../src/constants/limits';
import { buildCapture } from '../support/captureBuilder';
import { launchServices } from '../support/serviceHarness';
import { recordOperations } from '../support/storageFaults';

const CAPTURE = buildCapture();

let app;
beforeEach(async () => {
  app = await launchServices();
});

/** Stores one source whose recorded size leaves `availableBytes` of the quota. */
async function fillSourceQuota(availableBytes) {
  await app.importBytes(CAPTURE);
  await app.storage.commitUpdate(library => ({
    ...library,
    sources: [{ ...library.sources[0], sizeBytes: GIB - availableBytes }],
  }));
}

async function fillReviewQuota() {
  const reviewId = await app.importBytes(CAPTURE);
  for (let count = 1; count < 24; count++) {
    await app.reviews.duplicateReview(reviewId);
  }
}

const listWrites = operations => operations.filter(({ isWrite }) => isWrite);

test('an import creates an unconfirmed review named after the file', async () => {
  const reviewId = await app.importBytes(CAPTURE, { name: 'Copernicus.ser' });
  expect(app.getReview(reviewId)).toMatchObject({ name: 'Copernicus', state: 'unconfirmed' });
});

test('an import reads the header and nothing else', async () => {
  const readBase64 = jest.spyOn(app.fileStore, 'readBase64');
  const reviewId = await app.importBytes(CAPTURE);
  expect(readBase64.mock.calls).toEqual([[app.getSource(reviewId).localPath, 0, 178]]);
});

test.each([
  ['UPPER CASE 100% Mönd #1.SER', 'UPPER CASE 100% Mönd #1.SER'],
  ['2026/05: Moon?.ser', '2026_05_ Moon_.ser'],
  ['', 'Capture.ser'],
])('the original of %j is shared unchanged as %j', async (name, fileName) => {
  await app.reviews.shareOriginal(await app.importBytes(CAPTURE, { name }));
  expect(app.sharer.sharedFiles).toMatchObject([{ fileName, bytes: CAPTURE }]);
});

test('a cancelled picker changes nothing', async () => {
  const operations = recordOperations(app);
  await expect(app.imports.importPickedCapture()).resolves.toBeNull();
  expect(operations).toEqual([]);
});

test('an import succeeds when the temporary copies cannot be removed', async () => {
  const error = new Error('EACCES');
  jest.spyOn(app.documentPicker, 'removeTemporaryCopies').mockRejectedValue(error);
  await app.importBytes(CAPTURE);
  expect(app.cleanupErrors).toEqual([error]);
});

test('a file that exactly fills the source quota is imported', async () => {
  await fillSourceQuota(CAPTURE.length);
  await app.importBytes(CAPTURE);
  expect(app.storage.getLibrary().sources).toHaveLength(2);
});

describe('with a known size', () => {
  test.each([
    ['fileTooLarge', () => {}, 256 * MIB + 1],
    ['sourceLimit', () => fillSourceQuota(CAPTURE.length - 1), CAPTURE.length],
    ['reviewLimit', fillReviewQuota, CAPTURE.length],
    ['storageFull', () => (app.fileStore.capacityBytes = 100 * MIB), 200 * MIB],
  ])('%s refuses the import before any copy', async (code, prepare, sizeBytes) => {
    await prepare();
    const operations = recordOperations(app);
    await expect(app.importBytes(CAPTURE, { sizeBytes })).rejects.toMatchObject({ code });
    expect(listWrites(operations)).toEqual([]);
  });

  test.each([
    ['sourceLimit', () => fillSourceQuota(MIB)],
    ['reviewLimit', fillReviewQuota],
  ])('%s refuses the sample before any write', async (code, prepare) => {
    await prepare();
    const operations = recordOperations(app);
    await expect(app.imports.importSample()).rejects.toMatchObject({ code });
    expect(listWrites(operations)).toEqual([]);
  });
});

describe.each([null, 0])('with an unknown size, reported as %s', sizeBytes => {
  test('the size comes from the copy', async () => {
    const reviewId = await app.importBytes(CAPTURE, { sizeBytes });
    expect(app.getSource(reviewId).sizeBytes).toBe(CAPTURE.length);
  });

  test.each([
    ['sourceLimit', () => fillSourceQuota(CAPTURE.length - 1)],
    ['fileTooLarge', () => jest.spyOn(app.fileStore, 'getFileSize').mockResolvedValue(GIB)],
  ])('%s refuses the import and removes the copy', async (code, prepare) => {
    await prepare();
    const expectedFiles = app.listFiles();
    await expect(app.importBytes(CAPTURE, { sizeBytes })).rejects.toMatchObject({ code });
    expect(app.listFiles()).toEqual(expectedFiles);
  });
});
