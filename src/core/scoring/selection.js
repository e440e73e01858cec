import { createIndices } from '../../utils/math';
import { getRelativeDetail } from './ranking';

export function computeKeepCount(frameCount, keepPercent) {
  return Math.max(1, Math.ceil((frameCount * keepPercent) / 100));
}

/** Extends a ranking with each frame's keep decision: by rank first, then the manual overrides. */
export function selectFrames(ranking, { keepPercent, manualDecisions }) {
  const frameCount = ranking.scores.length;
  const keepCount = computeKeepCount(frameCount, keepPercent);
  const keepFlags = new Uint8Array(frameCount);
  const manualFlags = new Uint8Array(frameCount);
  for (let position = 0; position < keepCount; position++) {
    keepFlags[ranking.indicesByRank[position]] = 1;
  }
  for (const frameIndex of manualDecisions.kept) {
    keepFlags[frameIndex] = 1;
    manualFlags[frameIndex] = 1;
  }
  for (const frameIndex of manualDecisions.dropped) {
    keepFlags[frameIndex] = 0;
    manualFlags[frameIndex] = 1;
  }
  const cutoffDetail = getRelativeDetail(ranking, ranking.indicesByRank[keepCount - 1]);
  return { ...ranking, keepFlags, manualFlags, cutoffDetail };
}

export function getFrameResult(selection, index) {
  return {
    index,
    score: selection.scores[index],
    relative: getRelativeDetail(selection, index),
    rank: selection.ranks[index],
    keep: selection.keepFlags[index] === 1,
    manual: selection.manualFlags[index] === 1,
  };
}

/** `filter` is 'all' or 'kept'; `order` is 'rank' or 'sequence'. */
export function listFrameIndices(selection, { filter, order }) {
  const indices =
    order === 'rank' ? selection.indicesByRank : createIndices(selection.scores.length);
  return filter === 'kept' ? indices.filter(index => selection.keepFlags[index] === 1) : indices;
}

/** Finds the nearest listed frames on each side of `frameIndex`, which itself need not be listed. */
export function findAdjacentFrames(selection, { filter, order }, frameIndex) {
  const indices = listFrameIndices(selection, { filter: 'all', order });
  const findListedFrame = step => {
    let position = indices.indexOf(frameIndex) + step;
    while (filter === 'kept' && selection.keepFlags[indices[position]] === 0) {
      position += step;
    }
    return indices[position] ?? null;
  };
  return { previousIndex: findListedFrame(-1), nextIndex: findListedFrame(1) };
}
