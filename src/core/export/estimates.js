import { CONTACT_IMAGE_SIZE } from '../../constants/exportFiles';
import { KIB, MIB } from '../../constants/limits';
import { computePreviewSize } from '../imaging/preview';
import { isFullRegion } from '../region/region';

/** The report's copy of the best frame is scaled down to this side length. */
export const REPORT_IMAGE_MAX_SIDE = 800;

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
    ? scaleBySize(5, outputSize)
    : scaleBySize(10, outputSize) + 0.0015 * keptIndices.length * outputRegion.h;
  return [
    ['captureContact', 'frames', 300],
    ['copyFrames', 'frames', copyDuration],
    ['readBestFrame', 'previews', scaleBySize(200, bestFrameSize)],
    ['encodeBestFrame', 'previews', scaleBySize(170, bestFrameSize)],
    ['writeBestFrame', 'previews', scaleBySize(20, bestFrameSize)],
    ['decodeContact', 'previews', scaleBySize(1250, contactSize)],
    ['convertContact', 'previews', scaleBySize(100, contactSize)],
    ['writeContact', 'previews', scaleBySize(190, contactSize)],
    ['writeReport', 'report', 450 + scaleBySize(150, reportSize)],
    ['writeText', 'report', 20 + 0.05 * source.frameCount],
    ['writeManifest', 'checksums', scaleBySize(4, outputSize)],
    ['writeArchive', 'archive', scaleBySize(70, estimateTotalFileSize(plan))],
  ].map(([name, step, duration]) => ({ name, step, duration }));
}
