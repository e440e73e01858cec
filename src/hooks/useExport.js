import { useEffect, useState } from 'react';
import { findExport } from '../core/review/library';
import { text } from '../i18n';
import { useReviewsStore, useServices, useSheetStore } from './useAppState';
import { useCancellableTask } from './useCancellableTask';
import { useLeaveGuard } from './useLeaveGuard';
import { usePaidFeatures } from './usePaidFeatures';

/**
 * Builds a review's export. While `captureRequest` is set, the screen renders the contact grid and
 * settles the request's `resolve` or `reject` with the captured PNG.
 */
export function useExport(reviewId) {
  const openSheet = useSheetStore(state => state.openSheet);
  const dismissSheet = useSheetStore(state => state.dismissSheet);
  const { exports } = useServices();
  const { requestExport } = usePaidFeatures();
  const showError = useSheetStore(state => state.showError);
  const exportRecord = useReviewsStore(state => findExport(state.library, reviewId));
  const { startTask, ...task } = useCancellableTask();
  const [captureRequest, setCaptureRequest] = useState(null);

  useEffect(() => {
    exports.verifyExport(reviewId).catch(showError);
  }, [exports, reviewId, showError]);

  useLeaveGuard(task.isRunning, () =>
    openSheet('stopExport', {
      icon: 'stop-circle-outline',
      tone: 'danger',
      title: text.export.stopTitle,
      message: text.export.stopMessage,
      confirmLabel: text.export.stop,
      cancelLabel: text.export.keepBuilding,
    }),
  );

  const captureContactImage = () =>
    new Promise((resolve, reject) => setCaptureRequest({ resolve, reject }));

  function endBuild() {
    setCaptureRequest(null);
    dismissSheet('stopExport');
  }

  async function buildExport() {
    if (await requestExport()) {
      await startTask(options =>
        exports.buildExport(reviewId, { ...options, captureContactImage }).finally(endBuild),
      );
    }
  }

  return { ...task, exportRecord, captureRequest, buildExport };
}
