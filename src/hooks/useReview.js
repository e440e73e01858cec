import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { findReview, findSource } from '../core/review/library';
import { selectFrames } from '../core/scoring/selection';
import { useReviewsStore, useServices } from './useAppState';
import { useLatestResult } from './useLatestResult';

/** Returns `{ review, source, isSourceMissing }`, kept after a delete while the screen closes. */
export function useReview(reviewId) {
  const entry = useReviewsStore(
    useShallow(({ library, missingSourceIds }) => {
      const review = findReview(library, reviewId);
      return (
        review && {
          review,
          source: findSource(library, review),
          isSourceMissing: missingSourceIds.includes(review.sourceId),
        }
      );
    }),
  );
  const [lastEntry, setLastEntry] = useState(entry);
  if (entry && entry !== lastEntry) {
    setLastEntry(entry);
  }
  return entry ?? lastEntry;
}

/** Returns `{ selection, error }` for an analyzed review; `selection` is null while scores load. */
export function useSelection(review) {
  const { reviews } = useServices();
  const loaded = useLatestResult(review.scoresPath, () => reviews.loadRanking(review.id));
  const ranking = loaded.isStale ? reviews.getCachedRanking(review) : loaded.value;
  const { keepPercent, manualDecisions } = review;
  const selection = useMemo(
    () => (ranking ? selectFrames(ranking, { keepPercent, manualDecisions }) : null),
    [ranking, keepPercent, manualDecisions],
  );
  return { selection, error: loaded.error };
}
