import { Platform } from 'react-native';
import { fileStore } from '../../src/platform/fileStore';
import * as RNFS from './mocks/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/reactNativeFs'));

beforeEach(RNFS.createContainer);
afterEach(RNFS.removeContainer);
afterEach(() => jest.restoreAllMocks());

test.each(['sources', 'scores'])('%s is durable and excluded from iCloud', async root => {
  await fileStore.makeDirectory(root);
  expect(RNFS.mkdir).toHaveBeenLastCalledWith(`${RNFS.DocumentDirectoryPath}/${root}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('exports is in the cache directory', async () => {
  await fileStore.makeDirectory('exports');
  expect(RNFS.mkdir.mock.lastCall[0]).toBe(`${RNFS.CachesDirectoryPath}/exports`);
});

test('getFreeBytes returns the free space of internal storage', async () => {
  expect(await fileStore.getFreeBytes()).toBe(5e9);
});

test('readFontBase64 reads the app bundle on iOS', async () => {
  await RNFS.createFile(`${RNFS.MainBundlePath}/Inter-Regular.ttf`, 'font');
  expect(await fileStore.readFontBase64('Inter-Regular.ttf')).toBe(btoa('font'));
});

test('readFontBase64 reads the fonts asset directory on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await RNFS.createAndroidAsset('fonts/Inter-Regular.ttf', 'font');
  expect(await fileStore.readFontBase64('Inter-Regular.ttf')).toBe(btoa('font'));
});
