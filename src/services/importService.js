import uuid from 'react-native-uuid';
import sanitizeFileName from 'sanitize-filename';
import { addReview, assertWithinQuota } from '../core/review/library';
import { createReview } from '../core/review/review';
import { parseCapture, validateFileSize } from '../core/ser/validation';
import { readBinaryHeader } from './captureReader';
import { SAMPLE_FILE_NAME, SAMPLE_SIZE_BYTES, writeSample } from './sampleWriter';
import { getSourceDirectory } from './storage/paths';

const FALLBACK_FILE_NAME = 'Capture.ser';

export function createImportService({ fileStore, documentPicker, storage, onCleanupError }) {
  async function readSource(id, fileName, localPath) {
    const sizeBytes = await fileStore.getFileSize(localPath);
    validateFileSize(sizeBytes);
    const capture = parseCapture(await readBinaryHeader(fileStore, localPath), sizeBytes);
    return { id, fileName, localPath, sizeBytes, refCount: 0, ...capture };
  }

  /** Stores the file that `writeFile(path)` produces, validates it and returns the review's id. */
  async function importSource({ name, sizeBytes, isSample, writeFile }) {
    // Some document providers report an unknown size as null, and others as 0.
    const expectedSize = sizeBytes ?? 0;
    if (expectedSize > 0) {
      validateFileSize(expectedSize);
    }
    assertWithinQuota(storage.getLibrary(), expectedSize);

    const sourceId = uuid.v4();
    const directory = getSourceDirectory(sourceId);
    // The file keeps its name on disk, because the share sheet shows that name.
    const diskName = sanitizeFileName(name, { replacement: '_' }) || FALLBACK_FILE_NAME;
    const localPath = `${directory}/${diskName}`;
    return storage.createEntry(directory, expectedSize, async () => {
      await fileStore.makeDirectory(directory);
      await writeFile(localPath);
      const source = await readSource(sourceId, name.trim() || diskName, localPath);
      const timestamp = new Date().toISOString();
      const review = createReview({ id: uuid.v4(), source, isSample, timestamp });
      await storage.commitUpdate(library => addReview(library, review, source));
      return review.id;
    });
  }

  function removeTemporaryCopies() {
    return documentPicker.removeTemporaryCopies().catch(onCleanupError);
  }

  /** Returns the new review's id, or null if the picker was cancelled. */
  async function importPickedCapture({ onPicked = () => {} } = {}) {
    assertWithinQuota(storage.getLibrary(), 0);
    try {
      const pickedDocument = await documentPicker.pickDocument();
      if (pickedDocument === null) {
        return null;
      }
      const { name, sizeBytes } = pickedDocument;
      onPicked({ name, sizeBytes });
      const writeFile = path => documentPicker.copyDocument(pickedDocument, path);
      return await importSource({ name, sizeBytes, isSample: false, writeFile });
    } finally {
      await removeTemporaryCopies();
    }
  }

  function importSample({ onProgress = () => {} } = {}) {
    return importSource({
      name: SAMPLE_FILE_NAME,
      sizeBytes: SAMPLE_SIZE_BYTES,
      isSample: true,
      writeFile: path => writeSample(fileStore, path, onProgress),
    });
  }

  return { importPickedCapture, importSample, removeTemporaryCopies };
}
