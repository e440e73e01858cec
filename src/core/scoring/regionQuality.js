import { MIN_USEFUL_REGION_SIDE } from '../../constants/limits';
import { sampleGrid } from '../ser/pixels';
import { computeLaplacianVariance, computeScoringOffsets } from './score';

/** At this noiseRatio or above, the specified score measures mostly noise. */
const NOISE_RATIO_THRESHOLD = 0.7;

/** White noise of variance v has a Laplacian variance of 20 v. */
const LAPLACIAN_NOISE_GAIN = 20;
/** Pixel values that vary less than this multiple of the noise's variance show nothing but noise. */
const MIN_VARIANCE_TO_NOISE = 2;

function computeValueVariance({ values }) {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length;
}

/** Replaces each interior offset with itself and its two adjacent pixels. */
const expandToNeighbors = offsets =>
  offsets.slice(1, -1).flatMap(offset => [offset - 1, offset, offset + 1]);

/**
 * Returns `{ hasDetail, isOnlyNoise, noiseRatio }` for one frame; `rows` are all of the region's rows.
 * Noise varies as much between adjacent pixels as between grid samples, and detail does not, so
 * the ratio of the two Laplacian variances tends to 1 when noise dominates.
 */
export function measureRegion(rows, pixelFormat, region) {
  const { columnOffsets, rowOffsets } = computeScoringOffsets(region, false);
  const selectRows = offsets => offsets.map(offset => rows[offset]);
  const grid = sampleGrid(selectRows(rowOffsets), pixelFormat, columnOffsets);
  const gridVariance = computeLaplacianVariance(grid);
  const neighborhoods = sampleGrid(
    selectRows(expandToNeighbors(rowOffsets)),
    pixelFormat,
    expandToNeighbors(columnOffsets),
  );
  const adjacentVariance = computeLaplacianVariance(neighborhoods, 3);
  const noiseVariance = adjacentVariance / LAPLACIAN_NOISE_GAIN;
  const hasDetail = gridVariance > 0;
  return {
    hasDetail,
    isOnlyNoise: computeValueVariance(grid) < MIN_VARIANCE_TO_NOISE * noiseVariance,
    noiseRatio: hasDetail ? adjacentVariance / gridVariance : 0,
  };
}

export function isRegionTooSmall(region) {
  return Math.min(region.w, region.h) < MIN_USEFUL_REGION_SIDE;
}

/** In a small region the samples are nearly adjacent, so noiseRatio tends to 1 for any frame. */
export function isNoiseDominant({ region, reduceNoise, noiseRatio }) {
  return !reduceNoise && !isRegionTooSmall(region) && noiseRatio >= NOISE_RATIO_THRESHOLD;
}

/** Returns 'tooSmall', 'noDetail', 'noisy' or 'good', in that order of precedence. */
export function classifyRegion({ region, reduceNoise, hasDetail, isOnlyNoise, noiseRatio }) {
  if (isRegionTooSmall(region)) {
    return 'tooSmall';
  }
  if (!hasDetail || (reduceNoise && isOnlyNoise)) {
    return 'noDetail';
  }
  return isNoiseDominant({ region, reduceNoise, noiseRatio }) ? 'noisy' : 'good';
}
