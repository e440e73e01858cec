import { MAX_KEEP_PERCENT, MAX_OUTPUT_BYTES, MIN_KEEP_PERCENT } from '../../constants/limits';
import { getFullRegion } from '../region/region';
import { computeKeepCount } from '../scoring/selection';
import { computeFileSize } from '../ser/layout';

export function getOutputRegion(source, { cropExport, region }) {
  return cropExport ? region : getFullRegion(source);
}

/** Returns the exact size of Selected.ser in bytes. */
export function computeOutputSize(source, settings, keptCount) {
  const { w, h } = getOutputRegion(source, settings);
  return computeFileSize({
    width: w,
    height: h,
    bitDepth: source.bitDepth,
    frameCount: keptCount,
    hasTimestamps: settings.includeTimestamps,
  });
}

export function isOutputTooLarge(outputSize) {
  return outputSize > MAX_OUTPUT_BYTES;
}

export function findHighestKeepPercent(source, settings) {
  const computeSize = keepPercent =>
    computeOutputSize(source, settings, computeKeepCount(source.frameCount, keepPercent));
  let keepPercent = MAX_KEEP_PERCENT;
  while (keepPercent > MIN_KEEP_PERCENT && isOutputTooLarge(computeSize(keepPercent))) {
    keepPercent--;
  }
  return keepPercent;
}

/** Returns 'noKeptFrames', 'outputTooLarge', or null when the review can be exported. */
export function findExportBlocker(source, review) {
  if (review.keptCount === 0) {
    return 'noKeptFrames';
  }
  const outputSize = computeOutputSize(source, review, review.keptCount);
  return isOutputTooLarge(outputSize) ? 'outputTooLarge' : null;
}
