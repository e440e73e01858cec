import { addCrater, createProfile } from './crater';
import { FIELD_LENGTH, FIELD_SIDE, createNoiseField } from './field';
import {
  CRATERLETS,
  OLDEST_POPULATION,
  OLD_CRATERS,
  OLD_POPULATIONS,
  SHAPES,
  YOUNG_CRATERS,
} from './landforms';
import { addMare } from './mare';
import { createRandom } from './random';

const TERRAIN_SEED = 7;
const HIGHLAND_OCTAVES = [0, 0.25, 0.75, 1.6, 2.6, 3.6];
const ROUGHNESS_OCTAVES = [0.2, 0.7, 0.9, 0.6];
const DISTORTION_OCTAVES = [0, 0.35, 1, 1.5, 1.5];
const UNDULATION_OCTAVES = [0, 0, 0, 0, 0.6, 2, 5];
const HIGHLAND_ALBEDO = 0.9;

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
  const undulation = createNoiseField(random, UNDULATION_OCTAVES);
  yield;
  const albedos = new Float32Array(FIELD_LENGTH).fill(HIGHLAND_ALBEDO);
  const terrain = { heights, albedos, roughness, distortion, undulation };
  yield* addCraters(terrain, profiles, [
    ...scatterCraters(random, OLDEST_POPULATION),
    ...OLD_CRATERS,
    ...OLD_POPULATIONS.flatMap(population => scatterCraters(random, population)),
  ]);
  yield* addMare(terrain);
  yield* addCraters(terrain, profiles, [...YOUNG_CRATERS, ...scatterCraters(random, CRATERLETS)]);
  return { heights, albedos };
}
