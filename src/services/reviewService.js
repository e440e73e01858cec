import uuid from 'react-native-uuid';
import { EXPORT_FILES } from '../constants/exportFiles';
import { MAX_NOTES_LENGTH } from '../constants/limits';
import {
  addReview,
  getReviewWithSource,
  patchReview,
  removeReview,
  reviseReview,
} from '../core/review/library';
import {
  appendNameSuffix,
  classifySettingsChange,
  isValidName,
  resetDecisions,
  toggleDecision,
} from '../core/review/review';
import { text } from '../i18n';
import { AppError } from '../utils/errors';

function findUnusedCopyName(library, name) {
  const baseName = name.replace(text.reviews.copySuffixPattern, '');
  for (let copyNumber = 1; ; copyNumber++) {
    const copyName = appendNameSuffix(baseName, text.reviews.copySuffix(copyNumber));
    if (library.reviews.every(review => review.name !== copyName)) {
      return copyName;
    }
  }
}

export function createReviewService({ fileStore, sharer, storage, scoresFiles }) {
  const getStoredReview = reviewId => getReviewWithSource(storage.getLibrary(), reviewId);

  /** `computeFields` receives the review as it is when this commit's turn comes. */
  function commitRevision(reviewId, computeFields) {
    return storage.commitUpdate(library => {
      const fields = computeFields(getReviewWithSource(library, reviewId));
      return reviseReview(library, reviewId, fields, new Date().toISOString());
    });
  }

  function loadRanking(reviewId) {
    const { review, source } = getStoredReview(reviewId);
    return scoresFiles.loadRanking(review.scoresPath, source.frameCount);
  }

  async function toggleFrame(reviewId, frameIndex) {
    const ranking = await loadRanking(reviewId);
    await commitRevision(reviewId, ({ review }) => toggleDecision(review, ranking, frameIndex));
  }

  /** Saves settings that leave the scores valid. Other settings go through analyzeReview. */
  function saveSettings(reviewId, settings) {
    return commitRevision(reviewId, ({ review, source }) => {
      const change = classifySettingsChange(review, settings);
      if (change === 'rescore') {
        throw new Error('A change to region, byteOrder or reduceNoise requires analyzeReview');
      }
      return change === 'reselect'
        ? { ...settings, ...resetDecisions(source.frameCount, settings.keepPercent) }
        : settings;
    });
  }

  async function saveNotes(reviewId, notes) {
    if (notes.length > MAX_NOTES_LENGTH) {
      throw new AppError('notesTooLong', { length: notes.length });
    }
    await commitRevision(reviewId, () => ({ notes }));
  }

  async function renameReview(reviewId, name) {
    if (!isValidName(name)) {
      throw new AppError('invalidName', { length: name.trim().length });
    }
    await commitRevision(reviewId, () => ({ name: name.trim() }));
  }

  /** The copy shares the source and the scores file. Returns its id. */
  async function duplicateReview(reviewId) {
    const id = uuid.v4();
    await storage.commitUpdate(library => {
      const { review } = getReviewWithSource(library, reviewId);
      const name = findUnusedCopyName(library, review.name);
      const timestamp = new Date().toISOString();
      const copy = { ...review, id, name, createdAt: timestamp, updatedAt: timestamp };
      return addReview(library, copy);
    });
    return id;
  }

  function deleteReview(reviewId) {
    return storage.commitUpdate(library => removeReview(library, reviewId));
  }

  function dismissNoiseNotice(reviewId) {
    return storage.commitUpdate(library =>
      patchReview(library, reviewId, { isNoiseNoticeDismissed: true }),
    );
  }

  async function shareOriginal(reviewId, anchor) {
    const path = getStoredReview(reviewId).source.localPath;
    if (!(await fileStore.exists(path))) {
      throw new AppError('sourceMissing', { path });
    }
    await sharer.shareFile({ path, mimeType: EXPORT_FILES.ser.mimeType, anchor });
  }

  async function findMissingSourceIds() {
    const { sources } = storage.getLibrary();
    const existsFlags = await Promise.all(
      sources.map(source => fileStore.exists(source.localPath)),
    );
    return sources.filter((_, index) => !existsFlags[index]).map(source => source.id);
  }

  return {
    loadRanking,
    getCachedRanking: review => scoresFiles.getCachedRanking(review.scoresPath),
    toggleFrame,
    saveSettings,
    saveNotes,
    renameReview,
    duplicateReview,
    deleteReview,
    dismissNoiseNotice,
    shareOriginal,
    findMissingSourceIds,
  };
}
