import { createAnalysisService } from './analysisService';
import { createExportService } from './export/exportService';
import { createFrameAnalysis } from './frameAnalysis';
import { createImportService } from './importService';
import { createPreviewService } from './previewService';
import { createReviewService } from './reviewService';
import { createLibraryStorage } from './storage/libraryStorage';
import { createScoresFiles } from './storage/scoresFile';

/** `onCleanupError` receives failures to remove files that are no longer needed. */
export function createServices(adapters, onCleanupError) {
  const storage = createLibraryStorage({ ...adapters, onCleanupError });
  const frameAnalysis = createFrameAnalysis(adapters.fileStore);
  const previews = createPreviewService(adapters.fileStore);
  const dependencies = {
    ...adapters,
    storage,
    frameAnalysis,
    previews,
    scoresFiles: createScoresFiles(adapters.fileStore),
    onCleanupError,
  };
  return {
    storage,
    frameAnalysis,
    previews,
    imports: createImportService(dependencies),
    analysis: createAnalysisService(dependencies),
    reviews: createReviewService(dependencies),
    exports: createExportService(dependencies),
  };
}
