import { waitForNextTask } from './waitForNextTask';

/** KeyValueStore in memory. A write is atomic, as it is in AsyncStorage. */
export class MemoryKeyValueStore {
  items = new Map();
  /** Called with `{ name, path, isWrite }` before each operation; throw to fail the operation. */
  onOperation = () => {};

  async getItem(key) {
    await waitForNextTask();
    this.onOperation({ name: 'getItem', path: key, isWrite: false });
    return this.items.get(key) ?? null;
  }

  async setItem(key, value) {
    await waitForNextTask();
    this.onOperation({ name: 'setItem', path: key, isWrite: true });
    this.items.set(key, value);
  }
}
