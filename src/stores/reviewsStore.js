import { createStore } from 'zustand';
import { EMPTY_LIBRARY } from '../core/review/library';
import { AppError } from '../utils/errors';

/** Mirrors the stored library. Changes go through the services and arrive here once committed. */
export function createReviewsStore({ storage, reviews, imports }) {
  const store = createStore((set, get) => ({
    /** 'idle', 'loading', 'ready' or 'failed'. */
    status: 'idle',
    loadError: null,
    library: EMPTY_LIBRARY,
    missingSourceIds: [],

    async loadReviews() {
      if (get().status === 'loading') {
        return;
      }
      set({ status: 'loading' });
      try {
        await Promise.all([storage.loadLibrary(), imports.removeTemporaryCopies()]);
        set({ status: 'ready', missingSourceIds: await reviews.findMissingSourceIds() });
      } catch (error) {
        const loadError =
          error instanceof AppError ? error : new AppError('libraryUnreadable', {}, error);
        set({ status: 'failed', loadError });
      }
    },
  }));
  storage.addChangeListener(library => store.setState({ library }));
  return store;
}
