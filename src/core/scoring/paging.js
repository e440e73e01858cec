import { FRAMES_PER_PAGE } from '../../constants/limits';
import { clamp } from '../../utils/math';
import { findAdjacentFrames, listFrameIndices } from './selection';

/** Returns the page at `requestedIndex`, or the nearest one that exists. */
export function getPage(frameIndices, requestedIndex) {
  const pageCount = Math.max(1, Math.ceil(frameIndices.length / FRAMES_PER_PAGE));
  const pageIndex = clamp(requestedIndex, 0, pageCount - 1);
  const start = pageIndex * FRAMES_PER_PAGE;
  return { pageIndex, pageCount, frameIndices: frameIndices.slice(start, start + FRAMES_PER_PAGE) };
}

/** Returns the page that lists `frameIndex`, or its neighbor's page if the filter hides it. */
export function findPageIndex(selection, view, frameIndex) {
  const frameIndices = listFrameIndices(selection, view);
  const { previousIndex, nextIndex } = findAdjacentFrames(selection, view, frameIndex);
  const listedIndex = frameIndices.includes(frameIndex) ? frameIndex : (nextIndex ?? previousIndex);
  return Math.floor(Math.max(0, frameIndices.indexOf(listedIndex)) / FRAMES_PER_PAGE);
}
