import uuid from 'react-native-uuid';
import { KIB } from '../constants/limits';
import { getReviewWithSource, reviseReview } from '../core/review/library';
import { applyAnalysis, getSettings } from '../core/review/review';
import { hasByteOrder } from '../core/ser/layout';
import { throwIfAborted } from '../utils/errors';
import { getScoresPath } from './storage/paths';

const MAX_SCORES_FILE_SIZE = 160 * KIB;

export function createAnalysisService({ storage, scoresFiles, frameAnalysis }) {
  /**
   * Scores every frame with the review's settings overridden by `settingsChanges`. The settings,
   * scores and decisions are committed together, so a cancelled or failed run changes nothing.
   */
  async function analyzeReview(reviewId, settingsChanges, { signal, onProgress } = {}) {
    const { review, source } = getReviewWithSource(storage.getLibrary(), reviewId);
    const settings = { ...getSettings(review), ...settingsChanges };
    if (hasByteOrder(source) && settings.byteOrder === null) {
      throw new Error(`byteOrder must be confirmed for bitDepth=${source.bitDepth}`);
    }
    const scoresPath = getScoresPath(uuid.v4());

    await storage.createEntry(scoresPath, MAX_SCORES_FILE_SIZE, async () => {
      const scores = await frameAnalysis.scoreFrames(source, settings, { signal, onProgress });
      const [bestFrameIndex] = (await scoresFiles.writeScores(scoresPath, scores)).indicesByRank;
      const { noiseRatio } = await frameAnalysis.measureFrame(source, settings, bestFrameIndex);
      const { region, byteOrder, reduceNoise } = settings;
      const scoredSettings = { ...settingsChanges, region, byteOrder, reduceNoise };
      const results = { scoresPath, bestFrameIndex, noiseRatio };
      await storage.commitUpdate(library => {
        throwIfAborted(signal);
        const { review: latestReview } = getReviewWithSource(library, reviewId);
        const fields = applyAnalysis(latestReview, source, scoredSettings, results);
        return reviseReview(library, reviewId, fields, new Date().toISOString());
      });
    });
  }

  return { analyzeReview };
}
