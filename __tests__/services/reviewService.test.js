import { countManualDecisions, getSettings } from '../../src/core/review/review';
import { launchServices } from '../support/serviceHarness';
import { recordOperations } from '../support/storageFaults';

let app;
let reviewId;
beforeEach(async () => {
  app = await launchServices();
  // Scores ascend with the frame index, so frames 9 to 13 are kept.
  reviewId = await app.createReadyReview({ getPixel: ({ x, frameIndex }) => (x % 2) * frameIndex });
});

const saveSettings = changes =>
  app.reviews.saveSettings(reviewId, { ...getSettings(app.getReview(reviewId)), ...changes });

const getReviewAfterRestart = async () => (await launchServices(app.adapters)).getReview(reviewId);

describe('decisions', () => {
  test('toggles that overlap are all stored', async () => {
    await Promise.all([0, 13, 1, 1].map(index => app.reviews.toggleFrame(reviewId, index)));
    expect(await getReviewAfterRestart()).toMatchObject({
      manualDecisions: { kept: [0], dropped: [13, 1] },
      keptCount: 5,
    });
  });

  test('a failed write is reported and does not block the next one', async () => {
    jest.spyOn(app.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('EIO'));
    await expect(app.reviews.toggleFrame(reviewId, 0)).rejects.toThrow('writeFailed');
    await app.reviews.toggleFrame(reviewId, 1);
    expect(app.getReview(reviewId).manualDecisions.kept).toEqual([1]);
  });
});

describe('settings', () => {
  test('a new keep percent reselects and clears the decisions', async () => {
    await app.reviews.toggleFrame(reviewId, 0);
    await saveSettings({ keepPercent: 50 });
    const review = app.getReview(reviewId);
    expect([review.keptCount, countManualDecisions(review)]).toEqual([7, 0]);
  });

  test('a new keep percent touches no file', async () => {
    const operations = recordOperations(app);
    await saveSettings({ keepPercent: 50 });
    expect(operations.map(({ name }) => name)).toEqual(['setItem']);
  });

  test('the export switches keep the decisions', async () => {
    const changes = { cropExport: true, includeTimestamps: false };
    await app.reviews.toggleFrame(reviewId, 0);
    await saveSettings(changes);
    expect(app.getReview(reviewId)).toMatchObject({ ...changes, manualDecisions: { kept: [0] } });
  });

  test('a setting that changes the scores is refused without an analysis', async () => {
    await expect(saveSettings({ reduceNoise: true })).rejects.toThrow('requires analyzeReview');
  });

  test('a dismissed noise notice stays dismissed until the next rescore', async () => {
    await app.reviews.dismissNoiseNotice(reviewId);
    expect((await getReviewAfterRestart()).isNoiseNoticeDismissed).toBe(true);
    await app.analysis.analyzeReview(reviewId, { region: { x: 0, y: 0, w: 8, h: 8 } });
    expect(app.getReview(reviewId).isNoiseNoticeDismissed).toBe(false);
  });
});

describe('names and notes', () => {
  test.each(['a', 'a'.repeat(60)])('the name %s is stored, trimmed', async name => {
    await app.reviews.renameReview(reviewId, ` ${name} `);
    expect((await getReviewAfterRestart()).name).toBe(name);
  });

  test.each(['', '  ', 'a'.repeat(61)])('the name %j is refused', async name => {
    await expect(app.reviews.renameReview(reviewId, name)).rejects.toThrow('invalidName');
  });

  test('notes of 4,000 characters in any script are stored', async () => {
    const notes = 'Луна 月 🌙\n'.padEnd(4000, 'a');
    await app.reviews.saveNotes(reviewId, notes);
    expect((await getReviewAfterRestart()).notes).toBe(notes);
  });

  test('notes of 4,001 characters are refused', async () => {
    await expect(app.reviews.saveNotes(reviewId, 'a'.repeat(4001))).rejects.toThrow('notesTooLong');
  });
});

describe('duplicate and delete', () => {
  test('a duplicate has the settings, decisions and notes, and adds no file', async () => {
    await saveSettings({ keepPercent: 50 });
    await app.reviews.toggleFrame(reviewId, 0);
    await app.reviews.saveNotes(reviewId, 'Good seeing');
    const expectedFiles = app.listFiles();
    expect(app.getReview(await app.reviews.duplicateReview(reviewId))).toMatchObject({
      name: 'Moon copy',
      keepPercent: 50,
      manualDecisions: { kept: [0] },
      notes: 'Good seeing',
    });
    expect(app.listFiles()).toEqual(expectedFiles);
  });

  test('a toggle in a duplicate leaves the original unchanged', async () => {
    await app.reviews.toggleFrame(await app.reviews.duplicateReview(reviewId), 0);
    expect(countManualDecisions(app.getReview(reviewId))).toBe(0);
  });

  test('overlapping duplicates stop at 24 reviews', async () => {
    await Promise.allSettled(
      Array.from({ length: 30 }, () => app.reviews.duplicateReview(reviewId)),
    );
    expect(app.storage.getLibrary().reviews).toHaveLength(24);
  });

  test('the source and scores are removed with their last review', async () => {
    const copyId = await app.reviews.duplicateReview(reviewId);
    await app.reviews.deleteReview(reviewId);
    expect(app.listFiles()).toHaveLength(2);
    await app.reviews.deleteReview(copyId);
    expect(app.listFiles()).toEqual([]);
  });

  test('a second delete of one review does not release the source twice', async () => {
    const copyId = await app.reviews.duplicateReview(reviewId);
    await Promise.allSettled([reviewId, reviewId].map(id => app.reviews.deleteReview(id)));
    expect(app.getSource(copyId).refCount).toBe(1);
  });
});

describe('a review whose source is missing', () => {
  beforeEach(() => app.fileStore.remove(app.getSource(reviewId).localPath));

  test('is reported, unlike its neighbors', async () => {
    await app.createReadyReview();
    expect(await app.reviews.findMissingSourceIds()).toEqual([app.getSource(reviewId).id]);
  });

  test('cannot share its original', async () => {
    await expect(app.reviews.shareOriginal(reviewId)).rejects.toThrow('sourceMissing');
  });

  test('can be deleted', async () => {
    await app.reviews.deleteReview(reviewId);
    expect(app.storage.getLibrary()).toMatchObject({ reviews: [], sources: [] });
  });
});
