import { CONTACT_IMAGE_SIZE } from '../../constants/exportFiles';
import { KIB, MIB } from '../../constants/limits';
import { computePreviewSize } from '../imaging/preview';
import { isFullRegion } from '../region/region';

/** The report's copy of the best frame is scaled down to this side length. */
export const REPORT_IMAGE_MAX_SIDE = 1024;

const MAX_CSV_ROW_SIZE = 96;
/** Covers the fonts, the text files, and the PNG, PDF and ZIP structures. */
const MAX_OVERHEAD_SIZE = 256 * KIB;

const countPixels = ({ width, height }) => width * height;

/** Images are stored uncompressed at one byte per pixel, so these are also pixel counts. */
function estimateImageSizes({ outputRegion }) {
  const contactSize = countPixels(CONTACT_IMAGE_SIZE);
  return {
    bestFrameSize: outputRegion.w * outputRegion.h,
    contactSize,
    reportSize: contactSize + countPixels(computePreviewSize(outputRegion, REPORT_IMAGE_MAX_SIDE)),
  };
}

function estimateTotalFileSize(plan) {
  const { bestFrameSize, contactSize, reportSize } = estimateImageSizes(plan);
  const csvSize = plan.source.frameCount * MAX_CSV_ROW_SIZE;
  return plan.outputSize + bestFrameSize + contactSize + reportSize + csvSize + MAX_OVERHEAD_SIZE;
}

/** Returns an upper bound for the eight files together with the ZIP, which holds them again. */
export function estimateRequiredBytes(plan) {
  return 2 * estimateTotalFileSize(plan);
}

/**
 * Returns the tasks of a build in order, as `{ name, step, duration }`. Durations are milliseconds
 * on Hermes; only their ratios matter.
 */
export function estimateTasks(plan) {
  const { source, outputRegion, outputSize, keptIndices } = plan;
  const { bestFrameSize, contactSize, reportSize } = estimateImageSizes(plan);
  const scaleBySize = (durationPerMib, byteCount) => (durationPerMib * byteCount) / MIB;
  const copyDuration = isFullRegion(outputRegion, source)
    ? scaleBySize(10, outputSize)
    : scaleBySize(20, outputSize) + 0.001 * keptIndices.length * outputRegion.h;
  return [
    ['captureContact', 'frames', 300],
    ['copyFrames', 'frames', copyDuration],
    ['readBestFrame', 'previews', scaleBySize(200, bestFrameSize)],
    ['encodeBestFrame', 'previews', scaleBySize(300, bestFrameSize)],
    ['writeBestFrame', 'previews', scaleBySize(400, bestFrameSize)],
    ['decodeContact', 'previews', scaleBySize(2000, contactSize)],
    ['writeContact', 'previews', scaleBySize(700, contactSize)],
    ['drawReport', 'report', 600],
    ['writeReport', 'report', scaleBySize(400, reportSize)],
    ['writeText', 'report', 20 + 0.04 * source.frameCount],
    ['writeManifest', 'checksums', scaleBySize(4, outputSize)],
    ['writeArchive', 'archive', scaleBySize(80, estimateTotalFileSize(plan))],
  ].map(([name, step, duration]) => ({ name, step, duration }));
}
