import { classifyRegion, isNoiseDominant } from '../../../src/core/scoring/regionQuality';

const createRegion = (w, h) => ({ x: 0, y: 0, w, h });
const NOISY = {
  region: createRegion(128, 128),
  reduceNoise: false,
  hasDetail: true,
  noiseRatio: 0.7,
};

test.each([
  ['noisy', {}],
  ['good', { noiseRatio: 0.699 }],
  ['good', { reduceNoise: true }],
  ['noDetail', { hasDetail: false }],
  ['tooSmall', { region: createRegion(127, 500) }],
  ['tooSmall', { region: createRegion(500, 127), hasDetail: false }],
])('a region is %s with %j', (expectedClass, fields) => {
  expect(classifyRegion({ ...NOISY, ...fields })).toBe(expectedClass);
});

test('noise is never dominant in a region that is too small', () => {
  expect(isNoiseDominant({ ...NOISY, region: createRegion(127, 128), noiseRatio: 1 })).toBe(false);
});
