import { createEntitlements } from '../../src/platform/entitlements';

const PRODUCT_ID = 'com.craterlet.app.unlock';
const METHOD_NAMES = ['isUnlocked', 'getPrice', 'purchase', 'restore'];

let nativeListeners;
let billingModule;
let entitlements;

beforeEach(() => {
  nativeListeners = new Set();
  const rejectRequest = () => Promise.reject(new Error('STORE_UNAVAILABLE'));
  billingModule = {
    getOwnership: jest.fn(rejectRequest),
    getPrice: jest.fn(rejectRequest),
    purchase: jest.fn(rejectRequest),
    restore: jest.fn(rejectRequest),
    onOwnershipChange(listener) {
      nativeListeners.add(listener);
      return { remove: () => nativeListeners.delete(listener) };
    },
  };
  entitlements = createEntitlements(billingModule);
});

function emitOwnershipChange(ownership, productId = PRODUCT_ID) {
  nativeListeners.forEach(listener => listener({ productId, ownership }));
}

describe('isUnlocked', () => {
  test('is true for a cached purchase while the store is unreachable', async () => {
    billingModule.getOwnership.mockResolvedValue('purchased');
    expect(await entitlements.isUnlocked()).toBe(true);
    expect(billingModule.getOwnership).toHaveBeenCalledWith(PRODUCT_ID);
  });

  test.each(['notOwned', 'pending'])('is false for %s when the store answers', async ownership => {
    billingModule.getOwnership.mockResolvedValue(ownership);
    billingModule.getPrice.mockResolvedValue('9,99 €');
    expect(await entitlements.isUnlocked()).toBe(false);
  });

  test('rejects for an empty cache while the store is unreachable', async () => {
    billingModule.getOwnership.mockResolvedValue('notOwned');
    await expect(entitlements.isUnlocked()).rejects.toThrow('STORE_UNAVAILABLE');
  });

  test('is true when a purchase completes while it waits for the store', async () => {
    billingModule.getOwnership.mockResolvedValueOnce('notOwned').mockResolvedValue('purchased');
    billingModule.getPrice.mockResolvedValue('9,99 €');
    expect(await entitlements.isUnlocked()).toBe(true);
  });
});

test.each([
  ['getPrice', '9,99 €'],
  ['purchase', 'purchased'],
  ['purchase', 'pending'],
  ['purchase', 'cancelled'],
  ['purchase', 'refused'],
  ['restore', 'purchased'],
  ['restore', 'pending'],
  ['restore', 'notOwned'],
  ['restore', 'cancelled'],
])('%s resolves to the native result %p for the unlock product', async (methodName, result) => {
  billingModule[methodName].mockResolvedValue(result);
  expect(await entitlements[methodName]()).toBe(result);
  expect(billingModule[methodName]).toHaveBeenCalledWith(PRODUCT_ID);
});

test.each(METHOD_NAMES)('%s rejects when the store is unreachable', async methodName => {
  await expect(entitlements[methodName]()).rejects.toThrow('STORE_UNAVAILABLE');
});

describe('addChangeListener', () => {
  test.each([
    ['an approved purchase', 'purchased', true],
    ['a refund', 'notOwned', false],
  ])('reports %s', (_description, ownership, expectedIsUnlocked) => {
    const listener = jest.fn();
    entitlements.addChangeListener(listener);
    emitOwnershipChange(ownership);
    expect(listener.mock.calls).toEqual([[expectedIsUnlocked]]);
  });

  test.each([
    ['a pending purchase', 'pending', PRODUCT_ID],
    ['another product', 'purchased', 'com.craterlet.app.other'],
  ])('ignores %s', (_description, ownership, productId) => {
    const listener = jest.fn();
    entitlements.addChangeListener(listener);
    emitOwnershipChange(ownership, productId);
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = entitlements.addChangeListener(listener);
    unsubscribe();
    emitOwnershipChange('purchased');
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('without the native module', () => {
  test.each(METHOD_NAMES)('%s rejects', async methodName => {
    await expect(createEntitlements(null)[methodName]()).rejects.toThrow('not registered');
  });

  test('addChangeListener returns an unsubscribe function that does nothing', () => {
    const unsubscribe = createEntitlements(null).addChangeListener(jest.fn());
    expect(unsubscribe).not.toThrow();
  });
});
