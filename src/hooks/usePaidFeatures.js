import { useContext, useMemo } from 'react';
import { areRegionsEqual, isFullRegion } from '../core/region/region';
import { AppStateContext, useEntitlementStore } from './useAppState';

/** Only a new region is paid: a saved one can be rescored, for example with reduceNoise. */
export function isPaidRegionChange(review, source, region) {
  return !areRegionsEqual(region, review.region) && !isFullRegion(region, source);
}

/**
 * The gate for the four paid features. Each `request` function resolves to whether the action may
 * go ahead, after showing the unlock sheet to a locked user.
 */
export function usePaidFeatures() {
  const { entitlementStore, sheetStore } = useContext(AppStateContext);
  const isLocked = useEntitlementStore(state => !state.isUnlocked);

  return useMemo(() => {
    async function requestFeature(feature) {
      if (!entitlementStore.getState().isUnlocked) {
        await sheetStore.getState().openSheet('unlock', { feature });
      }
      return entitlementStore.getState().isUnlocked;
    }

    return {
      isLocked,
      requestCompare: () => requestFeature('compare'),
      requestDecision: () => requestFeature('decisions'),
      requestExport: () => requestFeature('export'),
      requestRegion: async (review, source, region) =>
        !isPaidRegionChange(review, source, region) || requestFeature('region'),
    };
  }, [isLocked, entitlementStore, sheetStore]);
}
