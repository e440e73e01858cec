import * as RNFS from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { resolvePath } from './paths';

const FALLBACK_FILE_NAME = 'capture.ser';
// keepLocalCopy on Android reports an empty file with this message and no error code.
const EMPTY_FILE_MESSAGE = 'No data was copied to the destination file';
// keepLocalCopy creates a directory named with a UUID for each call.
const LOCAL_COPY_DIRECTORY_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
// iOS copies a picked file to tmp/<bundle id>-Inbox.
const INBOX_DIRECTORY_PATTERN = /-Inbox$/;

async function findDirectories(parentPath, namePattern) {
  const entries = await RNFS.readDir(parentPath);
  return entries.filter(entry => entry.isDirectory() && namePattern.test(entry.name));
}

async function removeLocalCopies() {
  const directories = await findDirectories(
    RNFS.DocumentDirectoryPath,
    LOCAL_COPY_DIRECTORY_PATTERN,
  );
  await Promise.all(directories.map(directory => RNFS.unlink(directory.path)));
}

async function removeInboxCopies() {
  for (const inbox of await findDirectories(RNFS.TemporaryDirectoryPath, INBOX_DIRECTORY_PATTERN)) {
    const entries = await RNFS.readDir(inbox.path);
    await Promise.all(entries.map(entry => RNFS.unlink(entry.path)));
  }
}

/** DocumentPicker over the system's file picker. */
export const documentPicker = {
  /** Resolves to `{ name, sizeBytes, uri }`, or to null when the user cancels. */
  async pickDocument() {
    try {
      // SER has no registered type. In 'open' mode, keepLocalCopy on iOS would move the original.
      const [{ name, size, uri }] = await pick({ mode: 'import', type: [types.allFiles] });
      return { name: name || FALLBACK_FILE_NAME, sizeBytes: size ?? null, uri };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  async copyDocument({ uri }, destinationPath) {
    const absoluteDestinationPath = resolvePath(destinationPath);
    // The system may purge the cache directory during a long copy.
    const [localCopy] = await keepLocalCopy({
      files: [{ uri, fileName: FALLBACK_FILE_NAME }],
      destination: 'documentDirectory',
    });
    if (localCopy.status === 'success') {
      const localCopyPath = decodeURIComponent(localCopy.localUri.replace(/^file:\/\//, ''));
      await RNFS.moveFile(localCopyPath, absoluteDestinationPath);
    } else if (localCopy.copyError === EMPTY_FILE_MESSAGE) {
      await RNFS.writeFile(absoluteDestinationPath, '', 'base64');
    } else {
      throw new Error(`Could not copy the document to ${destinationPath}: ${localCopy.copyError}`);
    }
  },

  /** Removes the picker's complete and partial copies, including those of an earlier process. */
  async removeTemporaryCopies() {
    await removeLocalCopies();
    if (Platform.OS === 'ios') {
      await removeInboxCopies();
    }
  },
};
