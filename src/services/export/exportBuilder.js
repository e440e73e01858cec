import uuid from 'react-native-uuid';
import { estimateRequiredBytes, estimateTasks } from '../../core/export/estimates';
import { planExport } from '../../core/export/exportPlan';
import { getZipName } from '../../core/export/zipName';
import { attachExport } from '../../core/review/library';
import { AppError, throwIfAborted } from '../../utils/errors';
import { getExportDirectory } from '../storage/paths';
import { writeExportFiles } from './filesWriter';
import { createTaskRunner } from './taskRunner';
import { writeZip } from './zipWriter';

/** The capture waits for the screen's images without a timeout, so an abort must end the wait. */
function captureUnlessAborted(captureContactImage, signal) {
  const aborted = new Promise((_, reject) => {
    signal?.addEventListener('abort', () => reject(new AppError('cancelled')));
  });
  return Promise.race([aborted, captureContactImage()]);
}

/** Writes the files and the ZIP of `review`, then commits their record. A failure removes them. */
export async function runExportBuild(dependencies, request) {
  const { fileStore, storage, scoresFiles } = dependencies;
  const { review, source, captureContactImage, signal, onProgress } = request;
  const ranking = await scoresFiles.loadRanking(review.scoresPath, source.frameCount);
  const createdAt = new Date();
  const plan = planExport({ review, source, ranking, createdAt });
  const runTask = createTaskRunner(estimateTasks(plan), { signal, onProgress });
  const id = uuid.v4();
  const directory = getExportDirectory(id);
  const zipPath = `${directory}/${getZipName(review.name)}`;

  await storage.createEntry(directory, estimateRequiredBytes(plan), async () => {
    // The capture comes first, while the app is still in the foreground and its views are drawn.
    const contactPngBase64 = await runTask('captureContact', () =>
      captureUnlessAborted(captureContactImage, signal),
    );
    await fileStore.makeDirectory(directory);
    const files = await writeExportFiles(dependencies, {
      plan,
      directory,
      contactPngBase64,
      runTask,
    });
    const zipBytes = await runTask('writeArchive', onTaskProgress =>
      writeZip(fileStore, zipPath, { directory, files, date: createdAt }, onTaskProgress),
    );
    const exportRecord = {
      id,
      reviewId: review.id,
      createdAt: createdAt.toISOString(),
      zipPath,
      zipBytes,
      files,
    };
    await storage.commitUpdate(library => {
      throwIfAborted(signal);
      return attachExport(library, exportRecord, review.revision);
    });
  });
}
