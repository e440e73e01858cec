import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { documentPicker } from '../../src/platform/documentPicker';
import { fileStore } from '../../src/platform/fileStore';
import * as RNFS from './mocks/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/reactNativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const URI = 'content://documents/document/42';
const UUID = '3f2b8c1e-7a4d-4e9b-b1c6-0d5e8f7a9b21';
const DESTINATION_PATH = 'sources/id/UPPER CASE 100% Mönd #1.SER';

const createError = code => Object.assign(new Error(code), { code });

beforeEach(async () => {
  await RNFS.createContainer();
  await fileStore.makeDirectory('sources/id');
});
afterEach(RNFS.removeContainer);

describe('pickDocument', () => {
  test('offers every file type in import mode and returns the name and size', async () => {
    pick.mockResolvedValue([{ name: 'Moon.ser', size: 178, uri: URI }]);
    const pickedDocument = await documentPicker.pickDocument();
    expect(pick).toHaveBeenLastCalledWith({ mode: 'import', type: ['*/*'] });
    expect(pickedDocument).toEqual({ name: 'Moon.ser', sizeBytes: 178, uri: URI });
  });

  test.each([
    ['null', { name: null, size: null }],
    ['absent', {}],
  ])('supplies a name and a null size when the metadata is %s', async (_description, metadata) => {
    pick.mockResolvedValue([{ ...metadata, uri: URI }]);
    const pickedDocument = await documentPicker.pickDocument();
    expect(pickedDocument).toMatchObject({ name: 'capture.ser', sizeBytes: null });
  });

  test('keeps a size of 0', async () => {
    pick.mockResolvedValue([{ name: 'Moon.ser', size: 0, uri: URI }]);
    expect((await documentPicker.pickDocument()).sizeBytes).toBe(0);
  });

  test('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue(createError('OPERATION_CANCELED'));
    expect(await documentPicker.pickDocument()).toBeNull();
  });

  test('rejects on any other error', async () => {
    pick.mockRejectedValue(createError('NULL_PRESENTER'));
    await expect(documentPicker.pickDocument()).rejects.toThrow('NULL_PRESENTER');
  });
});

describe('copyDocument', () => {
  test('moves the file at the percent-encoded localUri to the destination', async () => {
    const localCopyPath = `${RNFS.DocumentDirectoryPath}/${UUID}/local copy.ser`;
    await RNFS.createFile(localCopyPath, 'frames');
    const localUri = pathToFileURL(localCopyPath).href;
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }]);

    await documentPicker.copyDocument({ uri: URI }, DESTINATION_PATH);

    expect(await fileStore.readBase64(DESTINATION_PATH, 0, 100)).toBe(btoa('frames'));
    expect(await RNFS.exists(localCopyPath)).toBe(false);
  });

  test('copies into the directory that removeTemporaryCopies cleans', async () => {
    keepLocalCopy.mockRejectedValue(new Error('Interrupted'));
    await expect(documentPicker.copyDocument({ uri: URI }, DESTINATION_PATH)).rejects.toThrow();
    expect(keepLocalCopy).toHaveBeenLastCalledWith({
      files: [{ uri: URI, fileName: 'capture.ser' }],
      destination: 'documentDirectory',
    });
  });

  test('writes an empty file when Android reports that the document has no data', async () => {
    const copyError = 'No data was copied to the destination file';
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);
    await documentPicker.copyDocument({ uri: URI }, DESTINATION_PATH);
    expect(await fileStore.getFileSize(DESTINATION_PATH)).toBe(0);
  });

  test('rejects when keepLocalCopy resolves with any other error', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'write failed: ENOSPC' }]);
    const copy = documentPicker.copyDocument({ uri: URI }, DESTINATION_PATH);
    await expect(copy).rejects.toThrow('ENOSPC');
    expect(await fileStore.exists(DESTINATION_PATH)).toBe(false);
  });
});

describe('removeTemporaryCopies', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['android', UUID],
    ['ios', UUID.toUpperCase()],
  ])('removes a partial local copy on %s', async (platformName, directoryName) => {
    jest.replaceProperty(Platform, 'OS', platformName);
    await RNFS.createFile(`${RNFS.DocumentDirectoryPath}/${directoryName}/capture.ser`, 'fra');
    await documentPicker.removeTemporaryCopies();
    expect(await RNFS.readdir(RNFS.DocumentDirectoryPath)).toEqual(['sources']);
  });

  test('empties the iOS inbox', async () => {
    const inboxPath = `${RNFS.TemporaryDirectoryPath}com.craterlet.app-Inbox`;
    await RNFS.createFile(`${inboxPath}/Moon.ser`, 'frames');
    await documentPicker.removeTemporaryCopies();
    expect(await RNFS.readdir(inboxPath)).toEqual([]);
  });

  test.each([
    ['a source', `${RNFS.DocumentDirectoryPath}/sources/${UUID}/Moon.ser`],
    ['an export', `${RNFS.CachesDirectoryPath}/exports/${UUID}/Selected.ser`],
    ["another library's temporary file", `${RNFS.TemporaryDirectoryPath}${UUID}/file`],
  ])('keeps %s', async (_description, path) => {
    await RNFS.createFile(path, 'content');
    await documentPicker.removeTemporaryCopies();
    expect(await RNFS.exists(path)).toBe(true);
  });
});
