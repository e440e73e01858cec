import { Buffer } from 'buffer';
import { PNG } from 'pngjs';
import { decodePngAsGray, encodeGrayPng } from '../../../src/core/export/grayBitmap';
import { createIndices } from '../../../src/utils/math';
import { buildContactPng } from '../../support/exportHarness';

const decodeBase64Png = base64 => decodePngAsGray(Buffer.from(base64, 'base64'));

describe('encodeGrayPng', () => {
  const bitmap = { width: 3, height: 2, pixels: Uint8Array.of(0, 1, 127, 128, 254, 255) };

  it('writes an 8-bit PNG of color type 0', () => {
    const png = PNG.sync.read(Buffer.from(encodeGrayPng(bitmap)));
    expect(png).toMatchObject({ width: 3, height: 2, depth: 8, colorType: 0 });
  });

  it('keeps every pixel value', () => {
    expect(decodePngAsGray(encodeGrayPng(bitmap))).toEqual(bitmap);
  });
});

describe('decodePngAsGray', () => {
  it.each([
    ['RGBA', 6],
    ['RGB', 2],
  ])('keeps the gray levels of an %s image exactly', (_, colorType) => {
    const { pixels } = decodeBase64Png(buildContactPng(undefined, { colorType }));
    expect([...pixels]).toEqual(createIndices(pixels.length));
  });

  it('converts a color to its luma', () => {
    expect(decodeBase64Png(buildContactPng(() => [255, 181, 71, 255])).pixels[0]).toBe(190);
  });

  it('composites transparency over black', () => {
    expect(decodeBase64Png(buildContactPng(() => [255, 255, 255, 51])).pixels[0]).toBe(51);
  });
});
