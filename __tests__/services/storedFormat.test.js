import { readFileSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { getFrameResult, selectFrames } from '../../src/core/scoring/selection';
import { LIBRARY_KEY } from '../../src/services/storage/libraryStorage';
import { decodeBmpDataUri } from '../support/decodeBmp';
import { launchServices } from '../support/serviceHarness';
import { createTestAdapters } from '../support/testAdapters';

// The fixture is what version 1 stored, after the system purged the export's files. Never
// regenerate it: every later version must open it. Its three 10×8 frames are black except for the
// pixel at (4, 3), which is at 1/3, 3/3 and 2/3 of full scale.
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/storedFormatV1');

const readFixtureFile = (path, encoding) => readFileSync(join(FIXTURE_DIRECTORY, path), encoding);
const STORED_LIBRARY = JSON.parse(readFixtureFile('library.json', 'utf8'));
const STORED_PATHS = readdirSync(FIXTURE_DIRECTORY, { recursive: true })
  .filter(path => /^(sources|scores)\/.+\.(ser|json)$/.test(path))
  .sort();
const REVIEW_ID = STORED_LIBRARY.reviews.find(({ state }) => state === 'ready').id;

let app;
beforeEach(async () => {
  const adapters = createTestAdapters();
  await adapters.keyValueStore.setItem(LIBRARY_KEY, JSON.stringify(STORED_LIBRARY));
  for (const path of STORED_PATHS) {
    await adapters.fileStore.makeDirectory(dirname(path));
    await adapters.fileStore.writeBase64(path, readFixtureFile(path, 'base64'));
  }
  app = await launchServices(adapters);
});

test('every stored field is loaded', () => {
  expect(app.storage.getLibrary()).toEqual(STORED_LIBRARY);
});

test('the source and the scores file are still referenced', () => {
  expect(STORED_PATHS).toHaveLength(2);
  expect(app.listFiles()).toEqual(STORED_PATHS);
});

test('the scores, ranks and decisions are restored', async () => {
  const selection = selectFrames(
    await app.reviews.loadRanking(REVIEW_ID),
    app.getReview(REVIEW_ID),
  );
  expect([0, 1, 2].map(frameIndex => getFrameResult(selection, frameIndex))).toMatchObject([
    { score: expect.closeTo(5 / 81, 12), rank: 3, keep: true, manual: true },
    { score: expect.closeTo(5 / 9, 12), rank: 1, keep: true, manual: false },
    { score: expect.closeTo(20 / 81, 12), rank: 2, keep: false, manual: true },
  ]);
});

test('a frame is read with the stored byte order and region', async () => {
  const { byteOrder, region } = app.getReview(REVIEW_ID);
  const request = {
    source: app.getSource(REVIEW_ID),
    byteOrder,
    region,
    frameIndex: 2,
    maxSide: 8,
  };
  const levels = decodeBmpDataUri(await app.previews.loadPreviewUri(request));
  expect(levels[3]).toEqual([0, 0, 0, 170, 0, 0, 0, 0]);
});
