import { getSettings } from '../../src/core/review/review';
import { createIndices } from '../../src/utils/math';
import { buildCapture } from '../support/captureBuilder';
import { launchServices } from '../support/serviceHarness';
import { recordOperations } from '../support/storageFaults';

const REGION = { x: 3, y: 5, w: 20, h: 10 };

let app;
beforeEach(async () => {
  app = await launchServices();
});

async function createReviewWithDecision(captureOptions) {
  const reviewId = await app.createReadyReview(captureOptions);
  await app.reviews.toggleFrame(reviewId, 0);
  return reviewId;
}

function analyzeAndCancel(reviewId, changes, cancelledCount) {
  const controller = new AbortController();
  const onProgress = doneCount => doneCount === cancelledCount && controller.abort();
  return app.analysis.analyzeReview(reviewId, changes, { signal: controller.signal, onProgress });
}

test('an analysis makes the review ready, with its best frame and kept count', async () => {
  const getPixel = ({ x, frameIndex }) => (x % 2) * (frameIndex === 9 ? 200 : 50);
  const reviewId = await app.createReadyReview({ getPixel });
  expect(app.getReview(reviewId)).toMatchObject({
    state: 'ready',
    bestFrameIndex: 9,
    keptCount: 5,
  });
});

test('progress counts every frame once', async () => {
  const onProgress = jest.fn();
  await app.analysis.analyzeReview(await app.importBytes(buildCapture()), {}, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual(createIndices(15).slice(1));
});

test('a 16-bit capture is not analyzed without a byte order', async () => {
  const reviewId = await app.importBytes(buildCapture({ bitDepth: 16 }));
  await expect(app.analysis.analyzeReview(reviewId, {})).rejects.toThrow('byteOrder');
});

test('a cancelled first analysis leaves the review unconfirmed', async () => {
  const reviewId = await app.importBytes(buildCapture({ bitDepth: 16 }));
  await expect(analyzeAndCancel(reviewId, { byteOrder: 'big' }, 3)).rejects.toThrow('cancelled');
  expect(app.getReview(reviewId)).toMatchObject({ state: 'unconfirmed', byteOrder: null });
});

test('cancelling stops the reads', async () => {
  const reviewId = await app.importBytes(buildCapture({ frameCount: 100 }));
  const readBase64 = jest.spyOn(app.fileStore, 'readBase64');
  await expect(analyzeAndCancel(reviewId, {}, 1)).rejects.toThrow('cancelled');
  expect(readBase64.mock.calls.length).toBeLessThan(10);
});

test.each([1, 14])('a rescore cancelled at frame %i of 14 changes nothing', async doneCount => {
  const reviewId = await createReviewWithDecision();
  const expectedState = [app.getReview(reviewId), app.listFiles()];
  const changes = { region: REGION, keepPercent: 80 };
  await expect(analyzeAndCancel(reviewId, changes, doneCount)).rejects.toThrow('cancelled');
  expect([app.getReview(reviewId), app.listFiles()]).toEqual(expectedState);
});

test.each([{ region: REGION }, { byteOrder: 'big' }, { reduceNoise: true }])(
  'a rescore with %j stores new scores and clears the decisions',
  async changes => {
    const reviewId = await createReviewWithDecision({ bitDepth: 16 });
    const { scores } = await app.reviews.loadRanking(reviewId);
    await app.analysis.analyzeReview(reviewId, changes);
    const manualDecisions = { kept: [], dropped: [] };
    expect(app.getReview(reviewId)).toMatchObject({ ...changes, manualDecisions, keptCount: 5 });
    expect((await app.reviews.loadRanking(reviewId)).scores).not.toEqual(scores);
  },
);

test("a rescore reads only the region's rows", async () => {
  const reviewId = await app.createReadyReview();
  const readBase64 = jest.spyOn(app.fileStore, 'readBase64');
  await app.analysis.analyzeReview(reviewId, { region: REGION });
  const getRow = position => Math.floor((position - 178) / 37) % 23;
  const rowRanges = readBase64.mock.calls.map(
    ([, position, length]) => `${getRow(position)} to ${getRow(position + length - 1)}`,
  );
  expect(new Set(rowRanges)).toEqual(new Set(['5 to 14']));
});

test('no read exceeds 1 MiB, even within one frame', async () => {
  const readBase64 = jest.spyOn(app.fileStore, 'readBase64');
  const getPixel = () => 0;
  await app.createReadyReview({ width: 2048, height: 300, bitDepth: 16, frameCount: 1, getPixel });
  expect(Math.max(...readBase64.mock.calls.map(([, , length]) => length))).toBeLessThan(2 ** 20);
});

test('a rescore of a duplicate leaves the scores of the original', async () => {
  const reviewId = await app.createReadyReview();
  const { scores } = await app.reviews.loadRanking(reviewId);
  await app.analysis.analyzeReview(await app.reviews.duplicateReview(reviewId), { region: REGION });
  const restartedApp = await launchServices(app.adapters);
  expect((await restartedApp.reviews.loadRanking(reviewId)).scores).toEqual(scores);
});

test.each([{}, { cropExport: true }])(
  'an analysis with %j reproduces the scores and keeps the decisions',
  async changes => {
    const reviewId = await createReviewWithDecision();
    const { manualDecisions, keptCount } = app.getReview(reviewId);
    await app.analysis.analyzeReview(reviewId, changes);
    expect(app.getReview(reviewId)).toMatchObject({ ...changes, manualDecisions, keptCount });
  },
);

test('settings saved during an analysis stay, with a matching kept count', async () => {
  const reviewId = await app.createReadyReview();
  const settings = { ...getSettings(app.getReview(reviewId)), keepPercent: 100 };
  await Promise.all([
    app.analysis.analyzeReview(reviewId, {}),
    app.reviews.saveSettings(reviewId, settings),
  ]);
  expect(app.getReview(reviewId)).toMatchObject({ keepPercent: 100, keptCount: 14 });
});

test('a review deleted during its analysis leaves no file', async () => {
  const reviewId = await app.importBytes(buildCapture());
  const analysis = app.analysis.analyzeReview(reviewId, {});
  await Promise.all([
    expect(analysis).rejects.toThrow('sourceMissing'),
    app.reviews.deleteReview(reviewId),
  ]);
  expect(app.listFiles()).toEqual([]);
});

test.each([
  ['shortRead', fileStore => (fileStore.maxReadLength = 100)],
  ['sourceMissing', fileStore => fileStore.files.clear()],
  ['storageFull', fileStore => (fileStore.capacityBytes = 0)],
  [
    'outOfMemory',
    fileStore =>
      jest.spyOn(fileStore, 'readBase64').mockRejectedValue(new Error('OutOfMemoryError')),
  ],
])('an analysis that fails with %s stores nothing', async (code, injectFault) => {
  const reviewId = await app.importBytes(buildCapture());
  injectFault(app.fileStore);
  const operations = recordOperations(app);
  await expect(app.analysis.analyzeReview(reviewId, {})).rejects.toMatchObject({ code });
  expect(operations.filter(({ name }) => ['setItem', 'writeBase64'].includes(name))).toEqual([]);
});
