import { text } from '../i18n';
import { createServices } from '../services';
import { createBrowseStore } from './browseStore';
import { createEntitlementStore } from './entitlementStore';
import { createReviewsStore } from './reviewsStore';
import { createSheetStore } from './sheetStore';
import { createTapStore } from './tapStore';
import { createToastStore } from './toastStore';

/** Builds the services and stores of one running app from its adapters. */
export function createAppState(adapters) {
  const toastStore = createToastStore();
  const { showToast, hideToast } = toastStore.getState();
  // A toast from before would cover a new sheet's text.
  const sheetStore = createSheetStore({ onOpen: hideToast });
  const services = createServices(adapters, () => showToast(text.common.cleanupFailed, 'danger'));
  const entitlementStore = createEntitlementStore(adapters, {
    onUnlock: () =>
      sheetStore.getState().sheet?.name === 'unlock' || showToast(text.purchase.unlockedTitle),
    onCacheError: () => showToast(text.purchase.cacheFailed, 'danger'),
  });
  return {
    adapters,
    services,
    toastStore,
    sheetStore,
    entitlementStore,
    tapStore: createTapStore(),
    browseStore: createBrowseStore(),
    reviewsStore: createReviewsStore(services),
  };
}
