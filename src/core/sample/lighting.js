import { FIELD_LENGTH, FIELD_SIDE, computeSmoothStep } from './field';

// The Sun is to the right and slightly above. Its elevation falls toward the left edge.
/** Rows that a ray descends in the picture for each column that it travels to the left. */
const RAY_ROW_STEP = 0.3;
const RAY_STEP_LENGTH = Math.hypot(1, RAY_ROW_STEP);
/** The tangents of the Sun's elevation at the left and right edges. */
const MIN_SUN_SLOPE = 0.22;
const MAX_SUN_SLOPE = 0.3;
/** The height, in pixels, over which a shadow's edge fades. */
const PENUMBRA_HEIGHT = 0.3;
const EXPOSURE = 2.05;
const BLACK_LEVEL = 0.025;
const WHITE_LEVEL = 0.97;

/** Shades one column into `image`, and advances `shadowHeights` (one per row) to that column. */
function shadeColumn({ heights, albedos }, shadowHeights, column, image) {
  const { sqrt, tanh } = Math;
  const sunSlope = MIN_SUN_SLOPE + ((MAX_SUN_SLOPE - MIN_SUN_SLOPE) * column) / FIELD_SIDE;
  for (let row = FIELD_SIDE - 2; row > 0; row--) {
    const index = row * FIELD_SIDE + column;
    const height = heights[index];
    const shadowHeight =
      shadowHeights[row] * (1 - RAY_ROW_STEP) +
      shadowHeights[row - 1] * RAY_ROW_STEP -
      sunSlope * RAY_STEP_LENGTH;
    shadowHeights[row] = height > shadowHeight ? height : shadowHeight;

    const slopeX = heights[index + 1] - height;
    const slopeY = height - heights[index - FIELD_SIDE];
    const sunwardSlope = (slopeX - RAY_ROW_STEP * slopeY) / RAY_STEP_LENGTH;
    const incidence = (sunSlope - sunwardSlope) / sqrt(1 + slopeX * slopeX + slopeY * slopeY);
    const visibility = computeSmoothStep(-PENUMBRA_HEIGHT, 0, height - shadowHeight);
    const radiance = incidence > 0 ? albedos[index] * incidence * visibility : 0;
    // tanh compresses sunward walls instead of clipping them.
    image[index] = BLACK_LEVEL + (WHITE_LEVEL - BLACK_LEVEL) * tanh(EXPOSURE * radiance);
  }
}

/** Returns the sunlit terrain as a field of brightness from 0 to 1. Yields between columns. */
export function* shadeTerrain(terrain) {
  const image = new Float32Array(FIELD_LENGTH);
  const shadowHeights = new Float32Array(FIELD_SIDE).fill(-Infinity);
  for (let column = FIELD_SIDE - 2; column >= 0; column--) {
    shadeColumn(terrain, shadowHeights, column, image);
    yield;
  }
  return image;
}
