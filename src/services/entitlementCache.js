import { SCHEMA_VERSION } from '../core/review/library';

const ENTITLEMENT_KEY = 'entitlement';

export async function readCachedUnlock(keyValueStore) {
  return JSON.parse(await keyValueStore.getItem(ENTITLEMENT_KEY))?.isUnlocked === true;
}

export function writeCachedUnlock(keyValueStore, isUnlocked) {
  const record = { schemaVersion: SCHEMA_VERSION, isUnlocked };
  return keyValueStore.setItem(ENTITLEMENT_KEY, JSON.stringify(record));
}
