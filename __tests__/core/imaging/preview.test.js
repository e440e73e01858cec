import { computePreviewSize, createPreviewRowConverter } from '../../../src/core/imaging/preview';
import { createIndices } from '../../../src/utils/math';

function convertRow(pixelFormat, bytes, regionWidth, width = regionWidth) {
  const row = Buffer.from(bytes).toString('latin1');
  const convert = createPreviewRowConverter(pixelFormat, regionWidth, width);
  return [...Buffer.from(convert(row), 'latin1')];
}

test.each([
  [640, 480, { width: 320, height: 240 }],
  [100, 640, { width: 50, height: 320 }],
  [37, 23, { width: 37, height: 23 }],
  [2048, 8, { width: 320, height: 1 }],
])('%i×%i within 320 px is %j', (w, h, expectedSize) => {
  expect(computePreviewSize({ w, h }, 320)).toEqual(expectedSize);
});

test.each([9, 12, 16])('every value at depth %i is rounded linearly and clamped', bitDepth => {
  const values = Uint16Array.from(createIndices(65536));
  const levels = convertRow({ bitDepth, byteOrder: 'little' }, values.buffer, values.length);
  const computeLevel = value => Math.min(255, Math.round((value * 255) / (2 ** bitDepth - 1)));
  expect(values.findIndex(value => levels[value] !== computeLevel(value))).toBe(-1);
});

test.each([
  ['little', [254, 1]],
  ['big', [2, 254]],
])('%s-endian pixels are read in that order', (byteOrder, expectedLevels) => {
  expect(convertRow({ bitDepth: 16, byteOrder }, [1, 255, 255, 0], 2)).toEqual(expectedLevels);
});

test('depths below 8 are read from the high bits', () => {
  expect(convertRow({ bitDepth: 2 }, [0x3f, 0x40, 0x80, 0xc0], 4)).toEqual([0, 85, 170, 255]);
});

test('a narrower preview takes the pixel at the center of each cell', () => {
  expect(convertRow({ bitDepth: 8 }, [10, 11, 12, 13, 14, 255], 6, 2)).toEqual([11, 14]);
});
