import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useEntitlementStore, useReviewsStore } from './useAppState';

/** Loads stored data and keeps the purchase state current. Nothing waits for the app store. */
export function useLaunch() {
  const loadReviews = useReviewsStore(state => state.loadReviews);
  const loadCachedState = useEntitlementStore(state => state.loadCachedState);
  const refreshState = useEntitlementStore(state => state.refreshState);
  const subscribeToChanges = useEntitlementStore(state => state.subscribeToChanges);

  useEffect(() => {
    loadCachedState().then(() => Promise.all([loadReviews(), refreshState()]));
  }, [loadCachedState, loadReviews, refreshState]);

  useEffect(subscribeToChanges, [subscribeToChanges]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshState();
      }
    });
    return () => subscription.remove();
  }, [refreshState]);
}
