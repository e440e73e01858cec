import { useEffect, useState } from 'react';
import { findExport } from '../core/review/library';
import { AppError } from '../utils/errors';
import { useReviewsStore, useServices, useSheetStore } from './useAppState';
import { useCancellableTask } from './useCancellableTask';
import { usePaidFeatures } from './usePaidFeatures';

/**
 * Builds a review's export. While `captureRequest` is set, the screen renders the contact grid and
 * settles the request's `resolve` or `reject` with the captured PNG.
 */
export function useExport(reviewId) {
  const { exports } = useServices();
  const { requestExport } = usePaidFeatures();
  const showError = useSheetStore(state => state.showError);
  const exportRecord = useReviewsStore(state => findExport(state.library, reviewId));
  const { startTask, ...task } = useCancellableTask();
  const [captureRequest, setCaptureRequest] = useState(null);

  useEffect(() => {
    exports.verifyExport(reviewId).catch(showError);
  }, [exports, reviewId, showError]);

  function captureContactImage(signal) {
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new AppError('cancelled')));
      setCaptureRequest({ resolve, reject });
    }).finally(() => setCaptureRequest(null));
  }

  async function buildExport() {
    if (await requestExport()) {
      await startTask(({ signal, onProgress }) =>
        exports.buildExport(reviewId, {
          signal,
          onProgress,
          captureContactImage: () => captureContactImage(signal),
        }),
      );
    }
  }

  return { ...task, exportRecord, captureRequest, buildExport };
}
