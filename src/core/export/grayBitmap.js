import { Buffer } from 'buffer';
import { PNG } from 'pngjs/browser';
import { convertToBytes } from '../../utils/binary';
import { splitIntoChunks } from './chunks';
import { createStoredDeflateStream } from './storedDeflate';

// A gray bitmap is `{ width, height, pixels }`; `pixels` is a Uint8Array with one byte per pixel.
// `onProgress(fraction)` is awaited between parts of the work, so the caller can yield or cancel.
// pngjs works in timer callbacks, so decoding is incremental only if `onProgress` waits for a timer.

const GRAYSCALE_COLOR_TYPE = 0;

// Filtering and compression take about four times as long on Hermes.
const PNG_OPTIONS = {
  colorType: GRAYSCALE_COLOR_TYPE,
  inputColorType: GRAYSCALE_COLOR_TYPE,
  inputHasAlpha: false,
  filterType: 0,
};

/** Decoding time follows the pixel count and not the file size, so the part count is fixed. */
const DECODE_PART_COUNT = 32;

export function convertToGrayBitmap({ width, height, rows }) {
  return { width, height, pixels: convertToBytes(rows.join('')) };
}

/** Returns the bytes of the PNG file. */
export function encodeGrayPng({ width, height, pixels }, onProgress) {
  const png = new PNG({
    ...PNG_OPTIONS,
    deflateFactory: () => createStoredDeflateStream(onProgress),
  });
  // Given the size, the constructor would allocate an RGBA image.
  Object.assign(png, { width, height, data: pixels });
  const chunks = [];
  return new Promise((resolve, reject) => {
    png.on('data', chunk => chunks.push(chunk));
    png.on('end', () => resolve(Buffer.concat(chunks)));
    png.on('error', reject);
    png.pack();
  });
}

async function writeInParts(png, pngBytes, onProgress) {
  const partSize = Math.ceil(pngBytes.length / DECODE_PART_COUNT);
  for (const { offset, length } of splitIntoChunks(pngBytes.length, partSize)) {
    png.write(Buffer.from(pngBytes.buffer, pngBytes.byteOffset + offset, length));
    await onProgress((offset + length) / pngBytes.length);
  }
  png.end();
}

/** Decodes a PNG of any color type to `{ width, height, data }`, with RGBA bytes in `data`. */
export async function decodePng(pngBytes, onProgress) {
  // The bytes come from the view capture and never from storage, so a CRC check would only take time.
  const png = new PNG({ checkCRC: false });
  const parsed = new Promise((resolve, reject) => png.on('parsed', resolve).on('error', reject));
  const [data] = await Promise.all([parsed, writeInParts(png, pngBytes, onProgress)]);
  return { width: png.width, height: png.height, data };
}

/** Returns the gray bitmap of an RGBA image: its luma over a black background. */
export function convertToLuma({ width, height, data }) {
  const pixelCount = width * height;
  const pixels = new Uint8ClampedArray(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    // The Rec. 601 weights sum to 256, so a gray pixel keeps its exact value.
    const luma = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
    pixels[index] = (luma * data[offset + 3]) / 255;
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}
