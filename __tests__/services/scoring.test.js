import { getFullRegion } from '../../src/core/region/region';
import { hashToUnit } from '../support/captureBuilder';
import {
  computeNaiveNoiseRatio,
  computeNaiveReducedNoiseScore,
  computeNaiveScore,
} from '../support/naiveScore';
import { launchServices } from '../support/serviceHarness';

/** Returns the score and noiseRatio of the capture's only frame. */
async function scoreFrame(captureOptions, settings) {
  const app = await launchServices();
  const reviewId = await app.createReadyReview({ ...captureOptions, frameCount: 1 }, settings);
  const { bestScore } = await app.reviews.loadRanking(reviewId);
  return { score: bestScore, noiseRatio: app.getReview(reviewId).noiseRatio };
}

const getPointPixel = ({ x, y, fullScale }) => (x === 3 && y === 3 ? fullScale : 0);
const getCheckerPixel = ({ x, y, fullScale }) => ((x + y) % 2) * fullScale;

describe('values computed by hand', () => {
  test.each([1, 6, 8, 12, 16])('one bright pixel in 8×8 scores 20/36 at depth %i', async depth => {
    // Of 36 interior Laplacians, one is 4 and four are -1.
    const { score } = await scoreFrame({
      width: 8,
      height: 8,
      bitDepth: depth,
      getPixel: getPointPixel,
    });
    expect(score).toBeCloseTo(20 / 36, 14);
  });

  test('a checkerboard has Laplacians of ±4 and scores 16', async () => {
    const capture = { width: 96, height: 96, bitDepth: 16, getPixel: getCheckerPixel };
    expect(await scoreFrame(capture)).toEqual({ score: 16, noiseRatio: 1 });
  });

  test('reduceNoise averages a one-pixel checkerboard away', async () => {
    const capture = { width: 192, height: 192, getPixel: getCheckerPixel };
    expect((await scoreFrame(capture, { reduceNoise: true })).score).toBe(0);
  });

  test('a parabola has a constant Laplacian and scores 0', async () => {
    const capture = { width: 96, height: 96, bitDepth: 16, getPixel: ({ x }) => 7 * x * x };
    expect((await scoreFrame(capture)).score).toBe(0);
  });

  test('stripes 3 px wide, sampled at their centers, have a noiseRatio of 0', async () => {
    const getPixel = ({ x }) => (Math.floor(x / 3) % 2) * 255;
    expect(await scoreFrame({ width: 288, height: 8, getPixel })).toEqual({
      score: 4,
      noiseRatio: 0,
    });
  });
});

const FRAME = { width: 301, height: 211 };

describe.each([
  ['the full frame', { ...FRAME, bitDepth: 8 }, getFullRegion(FRAME)],
  ['an odd region', { ...FRAME, bitDepth: 12 }, { x: 13, y: 7, w: 131, h: 97 }],
  ['a thin row', { ...FRAME, bitDepth: 16, byteOrder: 'big' }, { x: 1, y: 100, w: 300, h: 8 }],
  ['a thin column', { ...FRAME, bitDepth: 6 }, { x: 151, y: 0, w: 9, h: 211 }],
  ['the last 8×8 pixels', { ...FRAME, bitDepth: 16 }, { x: 293, y: 203, w: 8, h: 8 }],
  [
    'a region that takes several reads',
    { width: 2047, height: 400, bitDepth: 16 },
    { x: 2000, y: 1, w: 47, h: 399 },
  ],
])('in %s', (_, captureOptions, region) => {
  const fullScale = 2 ** captureOptions.bitDepth - 1;
  const getPixel = ({ x, y }) =>
    Math.round(fullScale * (0.4 + 0.4 * Math.sin(x / 3 + y / 5) + 0.2 * hashToUnit(x, y)));
  const getValue = (x, y) => getPixel({ x, y }) / fullScale;
  const capture = { ...captureOptions, getPixel };

  test('the score and noiseRatio equal the naive formulas', async () => {
    const { score, noiseRatio } = await scoreFrame(capture, { region });
    expect(score / computeNaiveScore(getValue, region)).toBeCloseTo(1, 10);
    expect(noiseRatio).toBeCloseTo(computeNaiveNoiseRatio(getValue, region), 10);
  });

  test('the reduceNoise score equals the naive formula', async () => {
    const { score } = await scoreFrame(capture, { region, reduceNoise: true });
    expect(score / computeNaiveReducedNoiseScore(getValue, region)).toBeCloseTo(1, 10);
  });
});
