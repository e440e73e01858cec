/**
 * Entitlements without an app store. `scenario` is one of:
 * - locked: not owned; a purchase succeeds
 * - unlocked: owned
 * - restorable: owned on another device; only restore() finds it
 * - slow: no call settles
 * - unreachable: every call rejects
 * - pending, cancelled, refused: not owned; purchase() resolves to the scenario's name
 */
export class FakeEntitlements {
  listeners = new Set();

  constructor(scenario = 'locked') {
    this.scenario = scenario;
  }

  async isUnlocked() {
    await this.connectToStore();
    return this.scenario === 'unlocked';
  }

  async getPrice() {
    await this.connectToStore();
    return '$9.99';
  }

  async purchase() {
    await this.connectToStore();
    if (['pending', 'cancelled', 'refused'].includes(this.scenario)) {
      return this.scenario;
    }
    this.scenario = 'unlocked';
    return 'purchased';
  }

  async restore() {
    await this.connectToStore();
    if (this.scenario === 'restorable') {
      this.scenario = 'unlocked';
    }
    return this.scenario === 'unlocked' ? 'purchased' : 'notOwned';
  }

  addChangeListener(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Not part of Entitlements: simulates an approved pending purchase (true) or a refund (false). */
  emitChange(isUnlocked) {
    this.scenario = isUnlocked ? 'unlocked' : 'locked';
    this.listeners.forEach(listener => listener(isUnlocked));
  }

  async connectToStore() {
    if (this.scenario === 'slow') {
      await new Promise(() => {});
    }
    if (this.scenario === 'unreachable') {
      throw new Error('The store is unreachable in scenario=unreachable');
    }
  }
}
