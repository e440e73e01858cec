import { clamp, createIndices } from '../../utils/math';
import { getRelativeDetail } from './ranking';

export function getLowestDetail(selection) {
  return getRelativeDetail(selection, selection.indicesByRank[selection.scores.length - 1]);
}

/**
 * Groups `frameIndices` into at most `maxBarCount` bars. `level` is a bar's mean detail, from 0 at
 * the capture's lowest score to 1 at its best; `keptFraction` is the share of its frames kept.
 */
export function computeChartBars(selection, frameIndices, maxBarCount) {
  const { scores, keepFlags, bestScore } = selection;
  const lowestScore = getLowestDetail(selection) * bestScore;
  const barCount = Math.min(maxBarCount, frameIndices.length);
  return createIndices(barCount).map(barIndex => {
    const start = Math.floor((barIndex * frameIndices.length) / barCount);
    const end = Math.floor(((barIndex + 1) * frameIndices.length) / barCount);
    let scoreSum = 0;
    let keptCount = 0;
    for (let position = start; position < end; position++) {
      scoreSum += scores[frameIndices[position]];
      keptCount += keepFlags[frameIndices[position]];
    }
    const level =
      bestScore > lowestScore
        ? (scoreSum / (end - start) - lowestScore) / (bestScore - lowestScore)
        : Number(bestScore > 0);
    return { level: clamp(level, 0, 1), keptFraction: keptCount / (end - start) };
  });
}
