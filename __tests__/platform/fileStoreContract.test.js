import { MemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import { fileStore } from '../../src/platform/fileStore';
import { createContainer, removeContainer } from './mocks/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/reactNativeFs'));

const DIRECTORY_PATH = 'sources/id';
const FILE_NAME = 'UPPER CASE 100% Mönd #1.SER';
const FILE_PATH = `${DIRECTORY_PATH}/${FILE_NAME}`;

beforeEach(createContainer);
afterEach(removeContainer);

describe.each([
  ['MemoryFileStore', () => new MemoryFileStore()],
  ['the react-native-fs adapter', () => fileStore],
])('%s', (_storeName, createStore) => {
  let store;

  beforeEach(async () => {
    store = createStore();
    await store.makeDirectory(DIRECTORY_PATH);
  });

  test('makeDirectory creates missing parents', async () => {
    await store.makeDirectory('exports/id');
    expect(await store.listDirectory('exports')).toEqual(['id']);
  });

  test('makeDirectory keeps the content of an existing directory', async () => {
    await store.writeBase64(FILE_PATH, '');
    await store.makeDirectory(DIRECTORY_PATH);
    expect(await store.listDirectory(DIRECTORY_PATH)).toEqual([FILE_NAME]);
  });

  test('makeDirectory rejects the path of a file', async () => {
    await store.writeBase64(FILE_PATH, '');
    await expect(store.makeDirectory(FILE_PATH)).rejects.toThrow();
  });

  test('listDirectory returns the names of direct children only', async () => {
    await store.writeBase64(FILE_PATH, '');
    await store.writeBase64('sources/file', '');
    expect((await store.listDirectory('sources')).sort()).toEqual(['file', 'id']);
  });

  test('exists distinguishes files and directories from missing paths', async () => {
    await store.writeBase64(FILE_PATH, '');
    const results = [FILE_PATH, DIRECTORY_PATH, 'sources/missing'].map(path => store.exists(path));
    expect(await Promise.all(results)).toEqual([true, true, false]);
  });

  test('every byte value survives a write and a read', async () => {
    const base64 = Buffer.from([...Array(256).keys()]).toString('base64');
    await store.writeBase64(FILE_PATH, base64);
    expect(await store.readBase64(FILE_PATH, 0, 256)).toBe(base64);
  });

  test('concurrent reads each return their own range', async () => {
    await store.writeBase64(FILE_PATH, btoa('0123456789'));
    const reads = [1, 3, 5, 7].map(position => store.readBase64(FILE_PATH, position, 2));
    expect((await Promise.all(reads)).map(base64 => atob(base64))).toEqual([
      '12',
      '34',
      '56',
      '78',
    ]);
  });

  test('readBase64 stops at the end of the file', async () => {
    await store.writeBase64(FILE_PATH, btoa('0123'));
    expect(await store.readBase64(FILE_PATH, 2, 100)).toBe(btoa('23'));
  });

  test('readBase64 rejects length 0', async () => {
    await store.writeBase64(FILE_PATH, btoa('0123'));
    await expect(store.readBase64(FILE_PATH, 0, 0)).rejects.toThrow('length must be at least 1');
  });

  test('writeBase64 with an empty string truncates the file', async () => {
    await store.writeBase64(FILE_PATH, btoa('0123'));
    await store.writeBase64(FILE_PATH, '');
    expect(await store.getFileSize(FILE_PATH)).toBe(0);
  });

  test.each([
    ['a missing parent directory', 'sources/missing/file', 'ENOENT'],
    ['the path of a directory', DIRECTORY_PATH, 'EISDIR'],
    ['a colon in the name', 'sources/22:30.ser', 'ENOENT'],
    ['a name of more than 255 bytes', `sources/${'ö'.repeat(128)}`, 'ENAMETOOLONG'],
    ['an unknown root', 'other/file', 'path must start with one of sources, scores, exports'],
  ])('writeBase64 rejects %s', async (_description, path, expectedMessage) => {
    await expect(store.writeBase64(path, '')).rejects.toThrow(expectedMessage);
  });

  test('appendBase64 joins padded chunks without gaps', async () => {
    await store.writeBase64(FILE_PATH, btoa('a'));
    await store.appendBase64(FILE_PATH, btoa('bc'));
    expect(await store.readBase64(FILE_PATH, 0, 10)).toBe(btoa('abc'));
  });

  test('getFileSize returns the byte count', async () => {
    await store.writeBase64(FILE_PATH, btoa('01234'));
    expect(await store.getFileSize(FILE_PATH)).toBe(5);
  });

  test('hashFile returns the SHA-256 digest in lowercase hex', async () => {
    await store.writeBase64(FILE_PATH, btoa('abc'));
    expect(await store.hashFile(FILE_PATH)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('remove deletes a directory with its content and keeps a sibling with the same prefix', async () => {
    await store.writeBase64(FILE_PATH, '');
    await store.makeDirectory('sources/id2');
    await store.remove(DIRECTORY_PATH);
    expect(await store.listDirectory('sources')).toEqual(['id2']);
    expect(await store.exists(FILE_PATH)).toBe(false);
  });

  test('remove accepts a missing path', async () => {
    await expect(store.remove('sources/missing')).resolves.toBeUndefined();
  });

  test.each([
    ['listDirectory', []],
    ['getFileSize', []],
    ['readBase64', [0, 1]],
    ['appendBase64', ['AA==']],
    ['hashFile', []],
  ])('%s rejects a missing path', async (methodName, otherArguments) => {
    await expect(store[methodName]('sources/missing', ...otherArguments)).rejects.toThrow('ENOENT');
  });
});
