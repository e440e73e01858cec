import { useState } from 'react';
import { MAX_SIDE } from '../constants/limits';
import { getFullRegion } from '../core/region/region';
import { findPageIndex } from '../core/scoring/paging';
import { findAdjacentFrames } from '../core/scoring/selection';
import { useBrowseStore, useServices } from './useAppState';
import { useLatestResult } from './useLatestResult';
import { usePreview } from './usePreview';

/** Steps through frames in the contact sheet's order and filter, and turns its page along. */
export function useComparison({ review, source, selection, initialIndex }) {
  const { previews } = useServices();
  const { filter, order, setPageIndex } = useBrowseStore(state => state);
  const [position, setPosition] = useState({ chosenIndex: initialIndex, isBackward: false });
  const { chosenIndex, isBackward } = position;
  const adjacent = findAdjacentFrames(selection, { filter, order }, chosenIndex);

  const createRequest = frameIndex => ({
    source,
    byteOrder: review.byteOrder,
    frameIndex,
    region: getFullRegion(source),
    maxSide: MAX_SIDE,
  });
  const chosenPreview = usePreview(createRequest(chosenIndex));
  const bestPreview = usePreview(createRequest(review.bestFrameIndex));

  // Once both panes are shown, the frame ahead is read into the cache.
  const upcomingIndex = isBackward ? adjacent.previousIndex : adjacent.nextIndex;
  const isLoading = chosenPreview.isStale || bestPreview.isStale;
  useLatestResult(isLoading ? null : upcomingIndex, async () => {
    await previews.loadPreviewUri(createRequest(upcomingIndex));
  });

  function stepTo(frameIndex) {
    setPosition({ chosenIndex: frameIndex, isBackward: frameIndex === adjacent.previousIndex });
    setPageIndex(findPageIndex(selection, { filter, order }, frameIndex));
  }

  return { chosenIndex, adjacent, chosenPreview, bestPreview, stepTo };
}
