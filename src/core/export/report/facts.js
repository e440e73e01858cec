import { exportText } from '../../../i18n/exportText';
import {
  formatBytes,
  formatCaptureTime,
  formatCount,
  formatPercent,
  formatPixelSize,
} from '../../../utils/format';
import { isFullRegion } from '../../region/region';
import { countManualDecisions } from '../../review/review';
import { getRelativeDetail } from '../../scoring/ranking';
import { getCaptureTime } from '../../ser/timestamps';

// Each function returns a list of `[label, value]` texts.

const text = exportText.report;

export function listStatistics({ review, source, selection, keptIndices, outputSize }) {
  const lowestKeptIndex = selection.indicesByRank.findLast(index => selection.keepFlags[index]);
  return [
    [text.formatKeptLabel(source.frameCount), formatCount(keptIndices.length)],
    [text.manualDecisions, formatCount(countManualDecisions(review))],
    [text.lowestKeptDetail, formatPercent(getRelativeDetail(selection, lowestKeptIndex))],
    [text.outputSize, formatBytes(outputSize)],
  ];
}

export function listCaptureFacts({ source }) {
  const captureTime = getCaptureTime(source);
  return [
    [text.captureTime, captureTime ? formatCaptureTime(captureTime) : text.notRecorded],
    [text.frameFormat, text.formatFrameFormat(source)],
    [text.sourceSize, text.formatSourceSize(source)],
    [text.telescope, source.telescope || text.notRecorded],
    [text.instrument, source.instrument || text.notRecorded],
    [text.observer, source.observer || text.notRecorded],
  ];
}

function describeTimestamps({ review, source }) {
  if (!source.hasTimestamps) {
    return text.notRecorded;
  }
  return review.includeTimestamps ? text.included : text.omitted;
}

export function listSettings(plan) {
  const { review, source, outputRegion } = plan;
  const { region } = review;
  return [
    [text.keepPercent, text.formatKeepPercent(review.keepPercent)],
    [text.region, isFullRegion(region, source) ? text.fullFrame : text.formatRegion(region)],
    [text.reduceNoise, review.reduceNoise ? text.on : text.off],
    [text.crop, review.cropExport ? formatPixelSize(outputRegion.w, outputRegion.h) : text.off],
    [text.timestamps, describeTimestamps(plan)],
    [text.byteOrder, exportText.byteOrders[review.byteOrder] ?? text.noByteOrder],
  ];
}
