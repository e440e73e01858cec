import { useCallback } from 'react';
import { useServices, useSheetStore } from './useAppState';
import { usePaidFeatures } from './usePaidFeatures';

/** Returns a stable `toggleFrame(frameIndex)`. Fast taps are queued, so each one counts. */
export function useFrameToggle(reviewId) {
  const { reviews } = useServices();
  const { requestDecision } = usePaidFeatures();
  const showError = useSheetStore(state => state.showError);

  return useCallback(
    async frameIndex => {
      if (await requestDecision()) {
        await reviews.toggleFrame(reviewId, frameIndex).catch(showError);
      }
    },
    [reviews, reviewId, requestDecision, showError],
  );
}
