import { createIndices } from '../../utils/math';

/** Ranks frames by descending score, starting at 1. Ties go to the lower frame index. */
export function rankFrames(scores) {
  const indicesByRank = createIndices(scores.length).sort(
    (first, second) => scores[second] - scores[first] || first - second,
  );
  const ranks = new Uint16Array(scores.length);
  indicesByRank.forEach((frameIndex, position) => {
    ranks[frameIndex] = position + 1;
  });
  return { scores, ranks, indicesByRank, bestScore: scores[indicesByRank[0]] };
}

export function getRelativeDetail({ scores, bestScore }, frameIndex) {
  return bestScore === 0 ? 0 : scores[frameIndex] / bestScore;
}
