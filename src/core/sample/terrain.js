import { addCrater, createProfile } from './crater';
import { FIELD_LENGTH, FIELD_SIDE, computeSmoothStep, createNoiseField } from './field';
import { CRATERLETS, OLD_CRATERS, OLD_POPULATIONS, SHAPES, YOUNG_CRATERS } from './landforms';
import { createRandom } from './random';

const TERRAIN_SEED = 7;
const HIGHLAND_OCTAVES = [0, 0.25, 0.75, 1.6, 2.6, 3.6];
const ROUGHNESS_OCTAVES = [0.2, 0.7, 0.9, 0.6];
const DISTORTION_OCTAVES = [0, 0.35, 1, 1.5, 1.5];
const MARE_ALBEDO = 0.54;

/** Returns craters at random positions. As on the Moon, the count above a radius falls as 1/r². */
function scatterCraters(random, { shape, count, minRadius, maxRadius }) {
  const truncation = 1 - (minRadius / maxRadius) ** 2;
  return Array.from({ length: count }, () => ({
    shape,
    x: random() * FIELD_SIDE,
    y: random() * FIELD_SIDE,
    radius: minRadius / Math.sqrt(1 - truncation * random()),
  }));
}

function* addCraters(terrain, profiles, craters) {
  for (const crater of craters) {
    addCrater(terrain, profiles[crater.shape], crater);
    yield;
  }
}

/** Lowers one row toward a basin at the upper right, and fills what falls below 0 with dark lava. */
function floodRow({ heights, albedos, roughness, distortion }, swells, row) {
  const { abs } = Math;
  for (let column = 0, index = row * FIELD_SIDE; column < FIELD_SIDE; column++, index++) {
    const basinDepth = 9.5 * computeSmoothStep(-70, 130, column - 0.8 * row - 25) - 4.6;
    const height = heights[index] - basinDepth;
    const exposure = computeSmoothStep(-0.5, 0.9, height);
    const swell = swells[index];
    const ridgeHeight = 0.5 * computeSmoothStep(0.3, 0, abs(swell + 0.16 * distortion[index]));
    const mareHeight = ridgeHeight + 0.4 * swell + 0.06 * roughness[index];
    heights[index] = mareHeight + exposure * height;
    const albedo = MARE_ALBEDO + 0.04 * swell + 0.035 * distortion[index];
    albedos[index] = albedo + (albedos[index] - albedo) * exposure + 0.04 * roughness[index];
  }
}

/** Returns the fields `{ heights, albedos }`, with heights in pixels. Yields between steps. */
export function* buildTerrain() {
  const random = createRandom(TERRAIN_SEED);
  const profiles = Object.fromEntries(
    Object.entries(SHAPES).map(([name, shape]) => [name, createProfile(shape)]),
  );
  yield;
  const heights = createNoiseField(random, HIGHLAND_OCTAVES);
  yield;
  const roughness = createNoiseField(random, ROUGHNESS_OCTAVES);
  yield;
  const distortion = createNoiseField(random, DISTORTION_OCTAVES);
  yield;
  const swells = createNoiseField(random, [0, 0, 0, 0, 0.6, 2, 5]);
  yield;
  const albedos = new Float32Array(FIELD_LENGTH).fill(0.9);
  const terrain = { heights, albedos, roughness, distortion };
  const oldCraters = OLD_POPULATIONS.flatMap(population => scatterCraters(random, population));
  yield* addCraters(terrain, profiles, [...OLD_CRATERS, ...oldCraters]);
  for (let row = 0; row < FIELD_SIDE; row++) {
    floodRow(terrain, swells, row);
    yield;
  }
  yield* addCraters(terrain, profiles, [...YOUNG_CRATERS, ...scatterCraters(random, CRATERLETS)]);
  return { heights, albedos };
}
