import { computeOutputSize, getOutputRegion } from '../review/output';
import { listFrameIndices, selectFrames } from '../scoring/selection';

/** Returns the plan that every exported file is derived from. `createdAt` is a Date. */
export function planExport({ review, source, ranking, createdAt }) {
  const selection = selectFrames(ranking, review);
  const keptIndices = listFrameIndices(selection, { filter: 'kept', order: 'sequence' });
  return {
    review,
    source,
    selection,
    keptIndices,
    createdAt,
    bestFrameIndex: selection.indicesByRank[0],
    outputRegion: getOutputRegion(source, review),
    outputSize: computeOutputSize(source, review, keptIndices.length),
    endianFlag: review.byteOrder === 'big' ? 1 : 0,
  };
}
