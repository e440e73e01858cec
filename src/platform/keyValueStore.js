import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// AppDelegate.swift and AndroidManifest.xml exclude this database from backups.
const storage = createAsyncStorage('craterlet');

/** KeyValueStore over AsyncStorage. Android cannot read back a value of more than 2 MB. */
export const keyValueStore = {
  getItem: key => storage.getItem(key),
  setItem: (key, value) => storage.setItem(key, value),
};
