import { createStore } from 'zustand';
import { readCachedUnlock, writeCachedUnlock } from '../services/entitlementCache';

const TRANSACTION_STATUSES = ['purchasing', 'restoring'];

export function createEntitlementStore(
  { entitlements, keyValueStore },
  { onUnlock, onCacheError },
) {
  // Counts the store's answers, so that a slow check cannot overwrite a later purchase or refund.
  let answerCount = 0;
  let cachedValue = false;
  let hasRestoreFailed = false;

  function updateCache(isUnlocked) {
    if (isUnlocked !== cachedValue) {
      cachedValue = isUnlocked;
      writeCachedUnlock(keyValueStore, isUnlocked).catch(error => {
        // The stored value is unknown now, so the store's next answer is written again.
        cachedValue = null;
        onCacheError(error);
      });
    }
  }

  return createStore((set, get) => {
    function applyAnswer(isUnlocked) {
      answerCount++;
      set(isUnlocked ? { isUnlocked, status: 'idle' } : { isUnlocked });
      updateCache(isUnlocked);
    }

    function applyChange(isUnlocked) {
      const isNewlyUnlocked = isUnlocked && !get().isUnlocked;
      applyAnswer(isUnlocked);
      if (isNewlyUnlocked) {
        onUnlock();
      }
    }

    async function runTransaction(status, requestOutcome) {
      const previousStatus = get().status;
      if (TRANSACTION_STATUSES.includes(previousStatus)) {
        return;
      }
      set({ status });
      const outcome = await requestOutcome().catch(() => 'unavailable');
      hasRestoreFailed = status === 'restoring' && outcome === 'unavailable';
      if (outcome === 'purchased') {
        applyChange(true);
      } else if (get().status === status) {
        // The App Store does not list a purchase that awaits approval.
        const isStillPending = previousStatus === 'pending' && outcome === 'notOwned';
        set({ status: isStillPending ? 'pending' : outcome });
        if (outcome === 'notOwned') {
          applyChange(false);
        }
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
          cachedValue = isCachedUnlocked;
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

      subscribeToChanges: () => entitlements.addChangeListener(applyChange),

      async loadPrice() {
        if (![...TRANSACTION_STATUSES, 'pending'].includes(get().status)) {
          hasRestoreFailed = false;
          set({ status: 'loadingPrice' });
        }
        const price = await entitlements.getPrice().catch(() => null);
        const loadedStatus = price === null ? 'unavailable' : 'idle';
        set(({ status }) => ({ price, status: status === 'loadingPrice' ? loadedStatus : status }));
      },

      purchase: () => runTransaction('purchasing', () => entitlements.purchase()),
      restore: () => runTransaction('restoring', () => entitlements.restore()),

      /** Repeats a restore that could not reach the store, and asks for the price again. */
      retryRequest: () => Promise.all([hasRestoreFailed && get().restore(), get().loadPrice()]),

      /** Lets a new transaction start. The restore still unlocks the app if it finds a purchase. */
      stopWaitingForRestore: () =>
        set(({ status }) => ({ status: status === 'restoring' ? 'idle' : status })),
    };
  });
}
