import {
  computeOutputSize,
  findExportBlocker,
  findHighestKeepPercent,
  isOutputTooLarge,
} from '../../../src/core/review/output';

const SOURCE = { width: 1024, height: 1024, bitDepth: 12, frameCount: 100 };
const SETTINGS = {
  region: { x: 5, y: 5, w: 100, h: 50 },
  cropExport: false,
  includeTimestamps: false,
};

test.each([
  [{}, 178 + 3 * 1024 * 1024 * 2],
  [{ cropExport: true }, 178 + 3 * 100 * 50 * 2],
  [{ cropExport: true, includeTimestamps: true }, 178 + 3 * 100 * 50 * 2 + 3 * 8],
])('three frames with %j take %i bytes', (changes, expectedSize) => {
  expect(computeOutputSize(SOURCE, { ...SETTINGS, ...changes }, 3)).toBe(expectedSize);
});

test('exactly 128 MiB fits, and one more byte does not', () => {
  expect([134217728, 134217729].map(isOutputTooLarge)).toEqual([false, true]);
});

test.each([
  [false, 63],
  [true, 100],
])('with cropExport=%s the highest keep percent is %i', (cropExport, expectedPercent) => {
  expect(findHighestKeepPercent(SOURCE, { ...SETTINGS, cropExport })).toBe(expectedPercent);
});

test.each([
  [0, 'noKeptFrames'],
  [1, null],
  [63, null],
  [64, 'outputTooLarge'],
])('with %i kept frames the export blocker is %s', (keptCount, expectedBlocker) => {
  expect(findExportBlocker(SOURCE, { ...SETTINGS, keptCount })).toBe(expectedBlocker);
});
