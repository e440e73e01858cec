import { keyValueStore } from '../../src/platform/keyValueStore';

const mockStorage = { getItem: jest.fn(), setItem: jest.fn() };

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: key => mockStorage.getItem(key),
    setItem: (key, value) => mockStorage.setItem(key, value),
  }),
}));

test.each(['value', null])('getItem resolves to the stored %p', async storedValue => {
  mockStorage.getItem.mockResolvedValue(storedValue);
  expect(await keyValueStore.getItem('key')).toBe(storedValue);
  expect(mockStorage.getItem).toHaveBeenLastCalledWith('key');
});

test('getItem rejects on a read failure instead of reporting a missing key', async () => {
  mockStorage.getItem.mockRejectedValue(new Error('SQLITE_CORRUPT'));
  await expect(keyValueStore.getItem('key')).rejects.toThrow('SQLITE_CORRUPT');
});

test('setItem writes the value under its key', async () => {
  await keyValueStore.setItem('key', 'value');
  expect(mockStorage.setItem).toHaveBeenLastCalledWith('key', 'value');
});

test('setItem rejects on a write failure', async () => {
  mockStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(keyValueStore.setItem('key', 'value')).rejects.toThrow('SQLITE_FULL');
});
