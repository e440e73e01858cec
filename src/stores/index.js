import { text } from '../i18n';
import { createServices } from '../services';
import { createBrowseStore } from './browseStore';
import { createEntitlementStore } from './entitlementStore';
import { createReviewsStore } from './reviewsStore';
import { createSheetStore } from './sheetStore';
import { createToastStore } from './toastStore';

/** Builds the services and stores of one running app from its adapters. */
export function createAppState(adapters) {
  const toastStore = createToastStore();
  const warn = message => toastStore.getState().showToast(message, 'danger');
  const services = createServices(adapters, () => warn(text.common.cleanupFailed));
  return {
    adapters,
    services,
    toastStore,
    sheetStore: createSheetStore(),
    browseStore: createBrowseStore(),
    reviewsStore: createReviewsStore(services),
    entitlementStore: createEntitlementStore(adapters, () => warn(text.purchase.cacheFailed)),
  };
}
