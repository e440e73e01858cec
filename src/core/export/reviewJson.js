import { EXPORT_FILES } from '../../constants/exportFiles';
import { exportText } from '../../i18n/exportText';
import { getSettings } from '../review/review';

const FORMAT_VERSION = 1;

const sortAscending = frameIndices => [...frameIndices].sort((first, second) => first - second);

// docs/export.md describes each field.
export function buildReviewJson(plan) {
  const { review, source, outputRegion } = plan;
  const record = {
    application: exportText.appName,
    formatVersion: FORMAT_VERSION,
    notice: exportText.reviewNotice,
    exportedAt: plan.createdAt.toISOString(),
    review: {
      name: review.name,
      notes: review.notes,
      createdAt: review.createdAt,
      updatedAt: review.updatedAt,
      isSample: review.isSample,
    },
    source: {
      fileName: source.fileName,
      sizeBytes: source.sizeBytes,
      width: source.width,
      height: source.height,
      bitDepth: source.bitDepth,
      frameCount: source.frameCount,
      endianFlag: source.endianFlag,
      hasTimestamps: source.hasTimestamps,
      observer: source.observer,
      instrument: source.instrument,
      telescope: source.telescope,
      dateTime: source.dateTime,
      dateTimeUtc: source.dateTimeUtc,
    },
    settings: getSettings(review),
    selection: {
      keptCount: plan.keptIndices.length,
      bestFrameIndex: plan.bestFrameIndex,
      manuallyKept: sortAscending(review.manualDecisions.kept),
      manuallyDropped: sortAscending(review.manualDecisions.dropped),
    },
    output: {
      fileName: EXPORT_FILES.ser.name,
      sizeBytes: plan.outputSize,
      width: outputRegion.w,
      height: outputRegion.h,
      endianFlag: plan.endianFlag,
    },
  };
  return `${JSON.stringify(record, null, 2)}\n`;
}
