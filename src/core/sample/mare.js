import { FIELD_SIDE, computeSmoothStep } from './field';

// Heights are in pixels, relative to the lava's surface.
const HIGHLAND_ELEVATION = 4.6;
const BASIN_ELEVATION = -4.9;
const RIDGE_HEIGHT = 0.5;
const MARE_ALBEDO = 0.54;

/** The ground descends from highlands at the lower left to a basin at the upper right. */
function computeElevation(column, row) {
  const basinFraction = computeSmoothStep(-45, 155, column - 0.8 * row);
  return HIGHLAND_ELEVATION + (BASIN_ELEVATION - HIGHLAND_ELEVATION) * basinFraction;
}

function floodRow({ heights, albedos, roughness, distortion, undulation }, row) {
  const { abs } = Math;
  for (let column = 0, index = row * FIELD_SIDE; column < FIELD_SIDE; column++, index++) {
    const groundHeight = heights[index] + computeElevation(column, row);
    const groundFraction = computeSmoothStep(-0.5, 0.9, groundHeight);
    // Wrinkle ridges follow the zero contours of the undulation.
    const contourDistance = abs(undulation[index] + 0.16 * distortion[index]);
    const ridgeHeight = RIDGE_HEIGHT * computeSmoothStep(0.3, 0, contourDistance);
    const lavaHeight = ridgeHeight + 0.4 * undulation[index] + 0.06 * roughness[index];
    const lavaAlbedo = MARE_ALBEDO + 0.04 * undulation[index] + 0.035 * distortion[index];
    heights[index] = lavaHeight + groundFraction * groundHeight;
    albedos[index] =
      lavaAlbedo + groundFraction * (albedos[index] - lavaAlbedo) + 0.04 * roughness[index];
  }
}

/** Covers the low ground of `terrain` with smooth, dark lava, in place. Yields between rows. */
export function* addMare(terrain) {
  for (let row = 0; row < FIELD_SIDE; row++) {
    floodRow(terrain, row);
    yield;
  }
}
