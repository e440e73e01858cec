import { EXPORT_FILES } from '../../constants/exportFiles';
import { findExport, getReviewWithSource } from '../../core/review/library';
import { findExportBlocker } from '../../core/review/output';
import { AppError } from '../../utils/errors';
import { getExportDirectory } from '../storage/paths';

const ZIP_MIME_TYPE = 'application/zip';

const getFilePath = (exportRecord, fileName) =>
  `${getExportDirectory(exportRecord.id)}/${fileName}`;

export function createExportService(dependencies) {
  const { fileStore, sharer, storage } = dependencies;

  /** Removes the record and its files, unless another export has replaced it in the meantime. */
  function discardExport(exportRecord) {
    return storage.commitUpdate(library =>
      library.latestExport?.id === exportRecord.id ? { ...library, latestExport: null } : library,
    );
  }

  /**
   * Replaces the latest export with one of this review. `captureContactImage()` resolves to the
   * base64 PNG of the contact grid, and `onProgress` receives `{ step, fraction }`.
   */
  async function buildExport(reviewId, { captureContactImage, signal, onProgress = () => {} }) {
    const library = storage.getLibrary();
    const { review, source } = getReviewWithSource(library, reviewId);
    const blocker = findExportBlocker(source, review);
    if (blocker) {
      throw new AppError(blocker);
    }
    if (library.latestExport) {
      await discardExport(library.latestExport);
    }
    // The PDF, PNG and ZIP libraries are slow to load, so launching the app does not load them.
    const { runExportBuild } = await import('./exportBuilder');
    await runExportBuild(dependencies, { review, source, captureContactImage, signal, onProgress });
  }

  async function hasAllFiles(exportRecord) {
    const paths = [
      exportRecord.zipPath,
      ...exportRecord.files.map(file => getFilePath(exportRecord, file.name)),
    ];
    return (await Promise.all(paths.map(path => fileStore.exists(path)))).every(Boolean);
  }

  /** Returns the review's export record, or null. The system can purge its files at any time. */
  async function findCompleteExport(reviewId) {
    const exportRecord = findExport(storage.getLibrary(), reviewId);
    if (exportRecord && !(await hasAllFiles(exportRecord))) {
      await discardExport(exportRecord);
    }
    // The review may also have changed while the files were checked.
    return findExport(storage.getLibrary(), reviewId);
  }

  async function getCompleteExport(reviewId) {
    const exportRecord = await findCompleteExport(reviewId);
    if (!exportRecord) {
      throw new AppError('exportStale');
    }
    return exportRecord;
  }

  async function verifyExport(reviewId) {
    return (await findCompleteExport(reviewId)) !== null;
  }

  async function shareZip(reviewId, anchor) {
    const { zipPath } = await getCompleteExport(reviewId);
    await sharer.shareFile({ path: zipPath, mimeType: ZIP_MIME_TYPE, anchor });
  }

  async function shareExportFile(reviewId, fileName, anchor) {
    const { mimeType } = Object.values(EXPORT_FILES).find(file => file.name === fileName);
    const path = getFilePath(await getCompleteExport(reviewId), fileName);
    await sharer.shareFile({ path, mimeType, anchor });
  }

  async function getReportPath(reviewId) {
    return getFilePath(await getCompleteExport(reviewId), EXPORT_FILES.report.name);
  }

  return { buildExport, verifyExport, shareZip, shareExportFile, getReportPath };
}
