import pLimit from 'p-limit';
import { EMPTY_LIBRARY } from '../../core/review/library';
import { ROOT_DIRECTORIES, getReferencedEntries } from './paths';
import { parseLibrary } from './records';
import { assertFreeSpace, explainWriteFailure } from './writeFailures';

export const LIBRARY_KEY = 'library';

/**
 * Owns the library record. Every change is one key-value write, with new files written before it
 * and unreferenced files removed after it, so an interruption leaves the old state or the new one.
 */
export function createLibraryStorage({ fileStore, keyValueStore, onCleanupError }) {
  const enqueue = pLimit(1);
  const listeners = new Set();
  let library = null;

  function publishLibrary(nextLibrary) {
    library = nextLibrary;
    listeners.forEach(listener => listener(library));
  }

  // A failed removal does not undo a commit; the next launch removes the entry again.
  async function removeUnreferenced(entryPaths) {
    const referencedEntries = getReferencedEntries(library);
    for (const path of entryPaths.filter(entryPath => !referencedEntries.has(entryPath))) {
      await fileStore.remove(path).catch(onCleanupError);
    }
  }

  async function removeOrphans(directory) {
    await fileStore.makeDirectory(directory);
    const names = await fileStore.listDirectory(directory);
    await removeUnreferenced(names.map(name => `${directory}/${name}`));
  }

  async function loadLibrary() {
    const text = await keyValueStore.getItem(LIBRARY_KEY);
    publishLibrary(text === null ? EMPTY_LIBRARY : parseLibrary(text));
    await Promise.all(
      ROOT_DIRECTORIES.map(directory => removeOrphans(directory).catch(onCleanupError)),
    );
  }

  /** Stores `update(library)`. Commits run one at a time, each on the result of the one before. */
  function commitUpdate(update) {
    return enqueue(async () => {
      if (library === null) {
        throw new Error('commitUpdate requires a loaded library');
      }
      const previousLibrary = library;
      const nextLibrary = update(previousLibrary);
      const text = JSON.stringify(nextLibrary);
      try {
        await keyValueStore.setItem(LIBRARY_KEY, text);
      } catch (error) {
        throw await explainWriteFailure(fileStore, error, text.length);
      }
      publishLibrary(nextLibrary);
      await removeUnreferenced([...getReferencedEntries(previousLibrary)]);
    });
  }

  /** Checks for `byteCount` free bytes and runs `writeAndCommit`; a failure removes the entry. */
  async function createEntry(entryPath, byteCount, writeAndCommit) {
    await assertFreeSpace(fileStore, byteCount);
    try {
      return await writeAndCommit();
    } catch (error) {
      const explainedError = await explainWriteFailure(fileStore, error, byteCount);
      await removeUnreferenced([entryPath]);
      throw explainedError;
    }
  }

  return {
    loadLibrary,
    commitUpdate,
    createEntry,
    getLibrary: () => library,
    addChangeListener: listener => listeners.add(listener),
  };
}
