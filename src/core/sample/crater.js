import { clamp } from '../../utils/math';
import { FIELD_SIDE, computeSmoothStep } from './field';

// A profile is sampled by distance from the crater's center. Distances and heights are in radii.
const SAMPLES_PER_RADIUS = 128;
/** Away from the center of the Moon's disc, a circular crater appears as an ellipse. */
const VERTICAL_FORESHORTENING = 0.88;
const TERRACE_STRENGTH = 0.85;
const WALL_EXPONENT = 1.7;
const EJECTA_EXPONENT = 3.5;
const FRESH_ROCK_ALBEDO = 1.1;

function computeWallHeight({ depth, rimHeight, floorRadius, terraceCount }, distance) {
  const fraction = clamp((distance - floorRadius) / (1 - floorRadius), 0, 1);
  const terraceAngle = 2 * Math.PI * terraceCount;
  const terraceOffset =
    terraceCount > 0 ? (TERRACE_STRENGTH * Math.sin(terraceAngle * fraction)) / terraceAngle : 0;
  return rimHeight - depth * (1 - (fraction + terraceOffset) ** WALL_EXPONENT);
}

function computeEjectaHeight({ rimHeight, ejectaRadius }, distance) {
  return (rimHeight / distance ** EJECTA_EXPONENT) * computeSmoothStep(ejectaRadius, 1, distance);
}

/** Tabulates a crater shape, so that addCrater costs only table lookups per pixel. */
export function createProfile(shape) {
  const { ejectaRadius, floorRadius, ruggedness, brightening } = shape;
  const tabulate = computeValue =>
    Float32Array.from({ length: Math.ceil(ejectaRadius * SAMPLES_PER_RADIUS) + 1 }, (_, index) =>
      computeValue(index / SAMPLES_PER_RADIUS),
    );
  const computeCoverage = distance => computeSmoothStep(ejectaRadius, 0.9, distance);
  return {
    shape,
    heights: tabulate(distance =>
      distance < 1 ? computeWallHeight(shape, distance) : computeEjectaHeight(shape, distance),
    ),
    erasures: tabulate(distance => shape.erasure * computeSmoothStep(1.3, 0.7, distance)),
    roughnesses: tabulate(
      distance =>
        ruggedness *
        computeCoverage(distance) *
        (0.25 + 0.75 * computeSmoothStep(floorRadius - 0.1, floorRadius + 0.1, distance)),
    ),
    brightenings: tabulate(distance => brightening * computeCoverage(distance)),
  };
}

/** Excavates a crater in `terrain`, in place. `x`, `y` and `radius` are in pixels. */
export function addCrater(terrain, profile, { x, y, radius }) {
  const { heights, albedos, roughness, distortion } = terrain;
  const { heights: profileHeights, erasures, roughnesses, brightenings, shape } = profile;
  const { sqrt } = Math;
  const clampToField = position => clamp(Math.round(position), 0, FIELD_SIDE - 1);
  const baseHeight = heights[clampToField(y) * FIELD_SIDE + clampToField(x)];
  const extent = radius * shape.ejectaRadius;
  const firstColumn = clampToField(x - extent);
  const lastColumn = clampToField(x + extent);
  const lastRow = clampToField(y + extent * VERTICAL_FORESHORTENING);
  const samplesPerPixel = SAMPLES_PER_RADIUS / radius;
  const { irregularity } = shape;
  const sampleCount = profileHeights.length;

  for (let row = clampToField(y - extent * VERTICAL_FORESHORTENING); row <= lastRow; row++) {
    const offsetY = (row - y) / VERTICAL_FORESHORTENING;
    let index = row * FIELD_SIDE + firstColumn;
    for (let column = firstColumn; column <= lastColumn; column++, index++) {
      const offsetX = column - x;
      const distance =
        sqrt(offsetX * offsetX + offsetY * offsetY) * (1 + irregularity * distortion[index]);
      const sampleIndex = (distance * samplesPerPixel) | 0;
      if (sampleIndex < sampleCount) {
        heights[index] +=
          (baseHeight - heights[index]) * erasures[sampleIndex] +
          radius * profileHeights[sampleIndex] +
          roughness[index] * roughnesses[sampleIndex];
        albedos[index] += (FRESH_ROCK_ALBEDO - albedos[index]) * brightenings[sampleIndex];
      }
    }
  }
}
