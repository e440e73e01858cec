import { createStore } from 'zustand';
import { readCachedUnlock, writeCachedUnlock } from '../services/entitlementCache';

const TRANSACTION_STATUSES = ['purchasing', 'restoring'];

export function createEntitlementStore({ entitlements, keyValueStore }, onCacheError) {
  // Counts the store's answers, so that a slow check cannot overwrite a later purchase or refund.
  let answerCount = 0;

  return createStore((set, get) => {
    function applyAnswer(isUnlocked) {
      answerCount++;
      if (isUnlocked !== get().isUnlocked) {
        set({ isUnlocked, status: 'idle' });
        writeCachedUnlock(keyValueStore, isUnlocked).catch(onCacheError);
      }
    }

    async function runTransaction(status, requestOutcome) {
      if (TRANSACTION_STATUSES.includes(get().status)) {
        return;
      }
      set({ status });
      const outcome = await requestOutcome().catch(() => 'unavailable');
      set({ status: outcome === 'purchased' ? 'idle' : outcome });
      if (outcome === 'purchased' || outcome === 'notOwned') {
        applyAnswer(outcome === 'purchased');
      }
    }

    return {
      isUnlocked: false,
      price: null,
      /**
       * 'idle'; in progress: 'loadingPrice', 'purchasing', 'restoring'; or the last outcome:
       * 'pending', 'cancelled', 'refused', 'notOwned', 'unavailable'.
       */
      status: 'idle',

      /** An unreadable cache counts as locked until the store answers. */
      async loadCachedState() {
        const isCachedUnlocked = await readCachedUnlock(keyValueStore).catch(() => false);
        if (answerCount === 0) {
          set({ isUnlocked: isCachedUnlocked });
        }
      },

      /** An unreachable store leaves the state as it is. */
      async refreshState() {
        const answerCountAtStart = answerCount;
        const [answer] = await Promise.allSettled([entitlements.isUnlocked()]);
        if (answer.status === 'fulfilled' && answerCount === answerCountAtStart) {
          applyAnswer(answer.value);
        }
      },

      subscribeToChanges: () => entitlements.addChangeListener(applyAnswer),

      async loadPrice() {
        const isUndecided = [...TRANSACTION_STATUSES, 'pending'].includes(get().status);
        if (!isUndecided) {
          set({ status: 'loadingPrice' });
        }
        const price = await entitlements.getPrice().catch(() => null);
        const loadedStatus = price === null ? 'unavailable' : 'idle';
        set(({ status }) => ({ price, status: status === 'loadingPrice' ? loadedStatus : status }));
      },

      purchase: () => runTransaction('purchasing', () => entitlements.purchase()),
      restore: () => runTransaction('restoring', () => entitlements.restore()),
    };
  });
}
