import { getReviewWithSource } from '../../src/core/review/library';
import { createServices } from '../../src/services';
import { buildCapture } from './captureBuilder';
import { createTestAdapters } from './testAdapters';

/** Starts the services as a launch does. Pass another harness's `adapters` to simulate a restart. */
export async function launchServices(adapters = createTestAdapters()) {
  const cleanupErrors = [];
  const services = createServices(adapters, error => cleanupErrors.push(error));
  await services.storage.loadLibrary();

  function importBytes(bytes, documentFields = {}) {
    adapters.documentPicker.nextDocument = { name: 'Moon.ser', bytes, ...documentFields };
    return services.imports.importPickedCapture();
  }

  /** Imports and analyzes `buildCapture(captureOptions)`, and returns the review's id. */
  async function createReadyReview(captureOptions = {}, settings = {}) {
    const reviewId = await importBytes(buildCapture(captureOptions));
    const byteOrder = captureOptions.bitDepth > 8 ? (captureOptions.byteOrder ?? 'little') : null;
    await services.analysis.analyzeReview(reviewId, { byteOrder, ...settings });
    return reviewId;
  }

  const getEntry = reviewId => getReviewWithSource(services.storage.getLibrary(), reviewId);

  return {
    ...services,
    ...adapters,
    adapters,
    cleanupErrors,
    importBytes,
    createReadyReview,
    getReview: reviewId => getEntry(reviewId).review,
    getSource: reviewId => getEntry(reviewId).source,
    listFiles: () => [...adapters.fileStore.files.keys()].sort(),
  };
}
