import { createEntitlementStore } from '../../src/stores/entitlementStore';
import { createTestAdapters } from '../support/testAdapters';

function createLockedStore(onCacheError = () => {}) {
  const adapters = createTestAdapters({ purchase: 'locked' });
  return { ...adapters, store: createEntitlementStore(adapters, onCacheError) };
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
