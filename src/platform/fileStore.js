import * as RNFS from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { resolvePath } from './paths';

/** FileStore over react-native-fs. Paths are relative; see resolvePath. */
export const fileStore = {
  async makeDirectory(path) {
    // The option applies to iOS. Android's manifest turns backups off.
    await RNFS.mkdir(resolvePath(path), { NSURLIsExcludedFromBackupKey: true });
  },

  async listDirectory(path) {
    return RNFS.readdir(resolvePath(path));
  },

  async exists(path) {
    return RNFS.exists(resolvePath(path));
  },

  async getFileSize(path) {
    const { size } = await RNFS.stat(resolvePath(path));
    return size;
  },

  /** May return fewer than `length` bytes, also before the end of the file. */
  async readBase64(path, position, length) {
    // For length 0, iOS reads to the end of the file and Android reads nothing.
    if (length < 1) {
      throw new RangeError(`length must be at least 1, found ${length}`);
    }
    return RNFS.read(resolvePath(path), length, position, 'base64');
  },

  async writeBase64(path, base64) {
    await RNFS.writeFile(resolvePath(path), base64, 'base64');
  },

  async appendBase64(path, base64) {
    const absolutePath = resolvePath(path);
    // appendFile creates a missing file, which would hide a cache purge during an export.
    if (!(await RNFS.exists(absolutePath))) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    await RNFS.appendFile(absolutePath, base64, 'base64');
  },

  async remove(path) {
    const absolutePath = resolvePath(path);
    if (await RNFS.exists(absolutePath)) {
      await RNFS.unlink(absolutePath);
    }
  },

  async hashFile(path) {
    return RNFS.hash(resolvePath(path), 'sha256');
  },

  async getFreeBytes() {
    const { freeSpace } = await RNFS.getFSInfo();
    return freeSpace;
  },

  async readFontBase64(fileName) {
    return Platform.OS === 'android'
      ? RNFS.readFileAssets(`fonts/${fileName}`, 'base64')
      : RNFS.readFile(`${RNFS.MainBundlePath}/${fileName}`, 'base64');
  },
};
