const UNLOCK_PRODUCT_ID = 'com.craterlet.app.unlock';

/**
 * Creates Entitlements over the billing Turbo Module (specs/NativeBilling.js). `billingModule` is
 * null when the binary lacks the module, which behaves like an unreachable store.
 */
export function createEntitlements(billingModule) {
  function getBillingModule() {
    if (!billingModule) {
      throw new Error('The NativeBilling module is not registered in this binary');
    }
    return billingModule;
  }

  async function hasPurchase() {
    return (await getBillingModule().getOwnership(UNLOCK_PRODUCT_ID)) === 'purchased';
  }

  async function getPrice() {
    return getBillingModule().getPrice(UNLOCK_PRODUCT_ID);
  }

  return {
    getPrice,

    async isUnlocked() {
      if (await hasPurchase()) {
        return true;
      }
      // Ownership comes from a cache that can be empty offline, so "not owned" counts only when
      // the store answers a request. The second read sees a purchase completed during that request.
      await getPrice();
      return hasPurchase();
    },

    async purchase() {
      return getBillingModule().purchase(UNLOCK_PRODUCT_ID);
    },

    async restore() {
      return getBillingModule().restore(UNLOCK_PRODUCT_ID);
    },

    addChangeListener(listener) {
      const subscription = billingModule?.onOwnershipChange(({ productId, ownership }) => {
        if (productId === UNLOCK_PRODUCT_ID && ownership !== 'pending') {
          listener(ownership === 'purchased');
        }
      });
      return () => subscription?.remove();
    },
  };
}
