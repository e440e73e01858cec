import { buildCapture, hashToUnit } from '../support/captureBuilder';
import { launchServices } from '../support/serviceHarness';

const PLANET = { x: 250, y: 200, radius: 100 };
const PLANET_REGION = { x: 130, y: 80, w: 240, h: 240 };

const isInsideDisc = ({ x, y }, disc) => (x - disc.x) ** 2 + (y - disc.y) ** 2 < disc.radius ** 2;
const drawDisc = (pixel, disc, level = 0.6) => (isInsideDisc(pixel, disc) ? level : 0);

/** `getLevel(pixel)` is the brightness from 0 to 1, to which noise of `noiseLevel` is added. */
async function fitTarget(getLevel, { noiseLevel = 0.04, ...captureOptions } = {}) {
  const getPixel = pixel => {
    const noise = noiseLevel * hashToUnit(pixel.x, pixel.y, pixel.frameIndex);
    const level = getLevel(pixel) + noise;
    return level < 1 ? level * pixel.fullScale : pixel.fullScale;
  };
  const options = { width: 512, height: 384, frameCount: 1, getPixel, ...captureOptions };
  const app = await launchServices();
  const source = app.getSource(await app.importBytes(buildCapture(options)));
  return app.frameAnalysis.findTargetRegion(source, { byteOrder: options.byteOrder });
}

/** The search samples every few pixels, so each edge may be off by that much. */
function expectRegionNear(result, expectedRegion, tolerance = 5) {
  expect(result.outcome).toBe('found');
  const listEdges = ({ x, y, w, h }) => [x, y, x + w, y + h];
  const errors = listEdges(result.region).map((edge, index) =>
    Math.abs(edge - listEdges(expectedRegion)[index]),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(tolerance);
}

test.each([
  ['a dark sky', () => 0],
  ['a raised background', () => 0.35],
  ['a sky that brightens to one side', ({ x }) => 0.1 + (0.2 * x) / 512],
  ['a sky that brightens to a corner', ({ x, y }) => (0.3 * (x + y)) / 896],
  ['hot pixels', ({ x, y }) => Number(hashToUnit(x, y) < 0.005)],
  ['a hot column', ({ x }) => Number(x === 451)],
  ['a hot row', ({ y }) => Number(y === 21)],
  ['a moon beside it', pixel => drawDisc(pixel, { x: 470, y: 200, radius: 8 })],
  ['a moon above it', pixel => drawDisc(pixel, { x: 250, y: 30, radius: 8 })],
  ['a moon off its corner', pixel => drawDisc(pixel, { x: 360, y: 40, radius: 14 })],
])('a planet with %s gets its bounds and a 10 percent margin', async (_, getSkyLevel) => {
  const result = await fitTarget(pixel => drawDisc(pixel, PLANET) + getSkyLevel(pixel));
  expectRegionNear(result, PLANET_REGION);
});

test('a dim planet is preferred to a much brighter moon', async () => {
  const moon = { x: 470, y: 200, radius: 4 };
  const getLevel = pixel => drawDisc(pixel, PLANET, 0.15) + drawDisc(pixel, moon, 1);
  expectRegionNear(await fitTarget(getLevel), PLANET_REGION);
});

test('a dim planet is found in big-endian 16-bit pixels', async () => {
  const options = { bitDepth: 16, byteOrder: 'big', noiseLevel: 0.002 };
  expectRegionNear(await fitTarget(pixel => drawDisc(pixel, PLANET, 0.02), options), PLANET_REGION);
});

test.each([
  ['nothing', () => 0],
  ['only a bright moon', pixel => drawDisc(pixel, { x: 470, y: 40, radius: 6 }, 0.9)],
  ['a faint glow elsewhere', pixel => drawDisc(pixel, { x: 450, y: 60, radius: 40 }, 0.12)],
])('frames that show %s are ignored', async (_, getEmptyLevel) => {
  const getLevel = pixel =>
    pixel.frameIndex === 1 ? drawDisc(pixel, PLANET) : getEmptyLevel(pixel);
  expectRegionNear(await fitTarget(getLevel, { frameCount: 3 }), PLANET_REGION);
});

test('the region holds a drifting disc in every frame', async () => {
  const getLevel = pixel => drawDisc(pixel, { ...PLANET, x: 200 + 50 * pixel.frameIndex });
  const expectedRegion = { ...PLANET_REGION, x: 70, w: 360 };
  expectRegionNear(await fitTarget(getLevel, { frameCount: 3 }), expectedRegion);
});

test('a small planet in a corner gets 192 px a side, inside the frame', async () => {
  const result = await fitTarget(pixel => drawDisc(pixel, { x: 495, y: 20, radius: 10 }));
  expect(result).toEqual({ outcome: 'found', region: { x: 320, y: 0, w: 192, h: 192 } });
});

test('at most 32 frames are read, from the first to the last', async () => {
  const app = await launchServices();
  const bytes = buildCapture({ width: 10, height: 10, frameCount: 500 });
  const source = app.getSource(await app.importBytes(bytes));
  const readBase64 = jest.spyOn(app.fileStore, 'readBase64');
  await app.frameAnalysis.findTargetRegion(source, {});
  const frameIndices = readBase64.mock.calls.map(([, position]) => (position - 178) / 100);
  expect([frameIndices.length, frameIndices[0], frameIndices.at(-1)]).toEqual([32, 0, 499]);
});

test.each([
  ['a surface with relief', ({ x, y }) => 0.5 + 0.3 * Math.sin(x / 9) * Math.sin(y / 7)],
  ['a disc that touches every edge', pixel => drawDisc(pixel, { x: 256, y: 192, radius: 256 })],
])('%s fills the frame', async (_, getLevel) => {
  expect(await fitTarget(getLevel)).toEqual({ outcome: 'fillsFrame' });
});

test.each([
  ['a black frame', () => 0, { noiseLevel: 0 }],
  ['noise', () => 0.2, { noiseLevel: 0.5 }],
  ['hot pixels alone', ({ x, y }) => Number(hashToUnit(x, y) < 0.005), {}],
  ['8×8 pixels of noise', () => 0.2, { width: 8, height: 8 }],
])('%s has no target', async (_, getLevel, options) => {
  expect(await fitTarget(getLevel, options)).toEqual({ outcome: 'noTarget' });
});

test('a target in an 8×8 frame gets the whole frame', async () => {
  const getLevel = pixel => drawDisc(pixel, { x: 3, y: 3, radius: 2 });
  const { region } = await fitTarget(getLevel, { width: 8, height: 8 });
  expect(region).toEqual({ x: 0, y: 0, w: 8, h: 8 });
});

test.each([
  [2048, 8, { x: 1000, y: 4 }, { x: 880, y: 0, w: 240, h: 8 }],
  [8, 2048, { x: 4, y: 1000 }, { x: 0, y: 880, w: 8, h: 240 }],
])('a %i×%i frame is bounded along its length', async (width, height, center, expectedRegion) => {
  const getLevel = pixel => drawDisc(pixel, { ...center, radius: 100 });
  expectRegionNear(await fitTarget(getLevel, { width, height }), expectedRegion, 10);
});

test('a sky gradient alone is no target', async () => {
  expect(await fitTarget(({ x }) => 0.1 + (0.2 * x) / 512)).toEqual({ outcome: 'noTarget' });
});
