import { LRUCache } from 'lru-cache';
import { rankFrames } from '../../core/scoring/ranking';
import { AppError } from '../../utils/errors';
import { parseScores, serializeScores } from './records';

const CACHED_RANKING_COUNT = 4;

/** Reads and writes scores files. A file never changes, so its ranking is cached by path. */
export function createScoresFiles(fileStore) {
  const rankings = new LRUCache({ max: CACHED_RANKING_COUNT });

  async function writeScores(path, scores) {
    await fileStore.writeBase64(path, btoa(serializeScores(scores)));
    const ranking = rankFrames(scores);
    rankings.set(path, ranking);
    return ranking;
  }

  async function readRanking(path, frameCount) {
    try {
      const base64 = await fileStore.readBase64(path, 0, await fileStore.getFileSize(path));
      return rankFrames(parseScores(atob(base64), frameCount));
    } catch (error) {
      throw new AppError('scoresUnreadable', { path }, error);
    }
  }

  async function loadRanking(path, frameCount) {
    const ranking = rankings.get(path) ?? (await readRanking(path, frameCount));
    rankings.set(path, ranking);
    return ranking;
  }

  return { writeScores, loadRanking, getCachedRanking: path => rankings.get(path) };
}
