import { Buffer } from 'buffer';
import { PNG } from 'pngjs';
import { convertToLuma, decodePng, encodeGrayPng } from '../../../src/core/export/grayBitmap';
import { createIndices } from '../../../src/utils/math';
import { buildContactPng } from '../../support/exportHarness';

const ignoreProgress = () => {};
const cancelWork = () => Promise.reject(new Error('cancelled'));

describe('encodeGrayPng', () => {
  const bitmap = { width: 3, height: 2, pixels: Uint8Array.of(0, 1, 127, 128, 254, 255) };

  it('writes an 8-bit PNG of color type 0', async () => {
    const png = PNG.sync.read(await encodeGrayPng(bitmap, ignoreProgress));
    expect(png).toMatchObject({ width: 3, height: 2, depth: 8, colorType: 0 });
  });

  it('keeps every pixel value', async () => {
    const png = PNG.sync.read(await encodeGrayPng(bitmap, ignoreProgress));
    expect(convertToLuma(png)).toEqual(bitmap);
  });

  it('rejects with the error of onProgress', async () => {
    await expect(encodeGrayPng(bitmap, cancelWork)).rejects.toThrow('cancelled');
  });
});

describe('decodePng', () => {
  const buildPngBytes = options => Buffer.from(buildContactPng(undefined, options), 'base64');

  it.each([
    ['RGBA', 6],
    ['RGB', 2],
  ])('keeps the gray levels of an %s image exactly', async (_, colorType) => {
    const { pixels } = convertToLuma(await decodePng(buildPngBytes({ colorType }), ignoreProgress));
    expect([...pixels]).toEqual(createIndices(pixels.length));
  });

  it('reports all its progress before it resolves', async () => {
    const onProgress = jest.fn(() => new Promise(resolve => setTimeout(resolve, 0)));
    await decodePng(buildPngBytes(), onProgress);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('rejects with the error of onProgress', async () => {
    await expect(decodePng(buildPngBytes(), cancelWork)).rejects.toThrow('cancelled');
  });

  it('rejects a truncated file', async () => {
    await expect(decodePng(buildPngBytes().subarray(0, 50), ignoreProgress)).rejects.toThrow(
      'Unexpected end of input',
    );
  });
});

describe('convertToLuma', () => {
  const convertPixel = data => convertToLuma({ width: 1, height: 1, data }).pixels[0];

  it('converts a color to its luma', () => {
    expect(convertPixel([255, 181, 71, 255])).toBe(190);
  });

  it('composites transparency over black', () => {
    expect(convertPixel([255, 255, 255, 51])).toBe(51);
  });
});
