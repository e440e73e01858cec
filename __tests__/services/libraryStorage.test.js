import { createServices } from '../../src/services';
import { LIBRARY_KEY } from '../../src/services/storage/libraryStorage';
import { buildCapture } from '../support/captureBuilder';
import { launchServices } from '../support/serviceHarness';
import { recordOperations } from '../support/storageFaults';

let app;
let reviewId;
beforeEach(async () => {
  app = await launchServices();
  reviewId = await app.createReadyReview();
  await app.fileStore.writeBase64('scores/orphan.json', btoa('{}'));
});

const editRecord = edit => text => JSON.stringify(edit(JSON.parse(text)));
const replaceRecord = rewrite =>
  app.keyValueStore.items.set(LIBRARY_KEY, rewrite(app.keyValueStore.items.get(LIBRARY_KEY)));

describe.each([
  ['truncated JSON', text => text.slice(0, -20), 'libraryUnreadable'],
  ['an empty string', () => '', 'libraryUnreadable'],
  ['null', () => 'null', 'libraryUnreadable'],
  ['a missing field', text => text.replace('keepPercent', 'other'), 'libraryUnreadable'],
  ['no source', editRecord(record => ({ ...record, sources: [] })), 'libraryUnreadable'],
  ['too few references', text => text.replace('"refCount":1', '"refCount":0'), 'libraryUnreadable'],
  ['a newer version', editRecord(record => ({ ...record, schemaVersion: 2 })), 'libraryTooNew'],
])('a library record with %s', (_, rewrite, code) => {
  let services;
  beforeEach(() => {
    replaceRecord(rewrite);
    services = createServices(app.adapters, () => {});
  });

  test(`fails to load as ${code}`, async () => {
    await expect(services.storage.loadLibrary()).rejects.toMatchObject({ code });
  });

  test('is never overwritten, and no file is removed', async () => {
    const operations = recordOperations(app);
    app.documentPicker.nextDocument = { name: 'Mars.ser', bytes: buildCapture() };
    await Promise.allSettled([services.storage.loadLibrary()]);
    await Promise.allSettled([
      services.imports.importPickedCapture(),
      services.reviews.deleteReview(reviewId),
      services.storage.commitUpdate(library => ({ ...library, latestExport: null })),
    ]);
    expect(operations.filter(({ isWrite }) => isWrite)).toEqual([]);
  });
});

test('a failed read of the record removes nothing, and the next attempt loads it', async () => {
  const expectedFiles = app.listFiles();
  const { storage } = createServices(app.adapters, () => {});
  jest.spyOn(app.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('EIO'));
  await expect(storage.loadLibrary()).rejects.toThrow('EIO');
  expect(app.listFiles()).toEqual(expectedFiles);
  await storage.loadLibrary();
  expect(storage.getLibrary()).toEqual(app.storage.getLibrary());
});

test('a launch succeeds when an orphan cannot be removed', async () => {
  const error = new Error('EACCES');
  jest.spyOn(app.fileStore, 'remove').mockRejectedValue(error);
  expect((await launchServices(app.adapters)).cleanupErrors).toEqual([error]);
});

describe.each([
  ['is truncated', text => text.slice(0, -5)],
  ['is empty', () => ''],
  ['has too few scores', editRecord(record => ({ ...record, scores: [1] }))],
  ['has a newer version', editRecord(record => ({ ...record, schemaVersion: 2 }))],
])('a scores file that %s', (_, rewrite) => {
  test('is reported as unreadable, and left as it is', async () => {
    const { scoresPath } = app.getReview(reviewId);
    const content = rewrite(app.fileStore.files.get(scoresPath));
    app.fileStore.files.set(scoresPath, content);
    const { reviews } = await launchServices(app.adapters);
    await expect(reviews.loadRanking(reviewId)).rejects.toThrow('scoresUnreadable');
    expect(app.fileStore.files.get(scoresPath)).toBe(content);
  });
});
