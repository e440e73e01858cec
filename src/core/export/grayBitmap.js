import { Buffer } from 'buffer';
import { PNG } from 'pngjs/browser';
import { convertToBytes } from '../../utils/binary';

// A gray bitmap is `{ width, height, pixels }`; `pixels` is a Uint8Array with one byte per pixel.

const GRAYSCALE_COLOR_TYPE = 0;

// Filtering and compression take about four times as long on Hermes.
const PNG_OPTIONS = {
  colorType: GRAYSCALE_COLOR_TYPE,
  inputColorType: GRAYSCALE_COLOR_TYPE,
  inputHasAlpha: false,
  filterType: 0,
  deflateLevel: 0,
  deflateStrategy: 0,
};

export function convertToGrayBitmap({ width, height, rows }) {
  return { width, height, pixels: convertToBytes(rows.join('')) };
}

export function encodeGrayPng({ width, height, pixels }) {
  // pngjs writes its defaults into the options object.
  return PNG.sync.write({ width, height, data: pixels }, { ...PNG_OPTIONS });
}

/** Decodes a PNG of any color type to its luma over a black background. */
export function decodePngAsGray(pngBytes) {
  const pngBuffer = Buffer.from(pngBytes.buffer, pngBytes.byteOffset, pngBytes.length);
  const { width, height, data } = PNG.sync.read(pngBuffer);
  const pixelCount = width * height;
  const pixels = new Uint8ClampedArray(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    // The Rec. 601 weights sum to 256, so a gray pixel keeps its exact value.
    const luma = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
    pixels[index] = (luma * data[offset + 3]) / 255;
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}
