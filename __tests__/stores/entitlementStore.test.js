import { createEntitlementStore } from '../../src/stores/entitlementStore';
import { createTestAdapters } from '../support/testAdapters';

function createLockedStore(onCacheError = () => {}) {
  const adapters = createTestAdapters({ purchase: 'locked' });
  return {
    ...adapters,
    store: createEntitlementStore(adapters, { onUnlock: () => {}, onCacheError }),
  };
}

test('a check that started before a purchase does not relock after it', async () => {
  const { store, entitlements } = createLockedStore();
  let answerCheck;
  entitlements.isUnlocked = () => new Promise(resolve => (answerCheck = resolve));
  const refresh = store.getState().refreshState();
  await store.getState().purchase();
  answerCheck(false);
  await refresh;
  expect(store.getState().isUnlocked).toBe(true);
});

test('a double tap starts one purchase', async () => {
  const { store, entitlements } = createLockedStore();
  const purchase = jest.spyOn(entitlements, 'purchase');
  await Promise.all([store.getState().purchase(), store.getState().purchase()]);
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('an unreadable cache starts locked', async () => {
  const { store, keyValueStore } = createLockedStore();
  keyValueStore.items.set('entitlement', '{');
  await store.getState().loadCachedState();
  expect(store.getState().isUnlocked).toBe(false);
});

test('a purchase that cannot be cached is reported and still unlocks', async () => {
  let reportError;
  const reportedError = new Promise(resolve => (reportError = resolve));
  const { store, keyValueStore } = createLockedStore(reportError);
  keyValueStore.setItem = () => Promise.reject(new Error('EIO'));
  await store.getState().purchase();
  expect((await reportedError).message).toBe('EIO');
  expect(store.getState().isUnlocked).toBe(true);
});

test('a failed cache write is repeated at the store’s next answer', async () => {
  const { store, keyValueStore } = createLockedStore();
  const setItem = jest.spyOn(keyValueStore, 'setItem').mockRejectedValueOnce(new Error('EIO'));
  await store.getState().purchase();
  await store.getState().refreshState();
  await setItem.mock.results[1].value;
  expect(JSON.parse(keyValueStore.items.get('entitlement')).isUnlocked).toBe(true);
});

test('a retry after an unreachable restore restores again', async () => {
  const { store, entitlements } = createLockedStore();
  entitlements.scenario = 'unreachable';
  await store.getState().restore();
  entitlements.scenario = 'restorable';
  await store.getState().retryRequest();
  expect(store.getState().isUnlocked).toBe(true);
});

test('a restore that finds nothing leaves a pending purchase pending', async () => {
  const { store, entitlements } = createLockedStore();
  entitlements.scenario = 'pending';
  await store.getState().purchase();
  await store.getState().restore();
  expect(store.getState().status).toBe('pending');
});

test('an abandoned restore does not block a purchase', async () => {
  const { store, entitlements } = createLockedStore();
  entitlements.restore = () => new Promise(() => {});
  store.getState().restore();
  store.getState().stopWaitingForRestore();
  await store.getState().purchase();
  expect(store.getState().isUnlocked).toBe(true);
});
