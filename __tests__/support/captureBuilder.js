import { Buffer } from 'buffer';

// Writes SER files without the app's own header code, so that tests check it independently.

export const START_TICKS = 639153450301234567n;

// Jest's sandbox makes each access to a global slow, which matters once per pixel.
const { imul, round } = Math;

/** A deterministic hash of its arguments, uniform in [0, 1). */
export function hashToUnit(...integers) {
  let state = 0x9e3779b9;
  for (const integer of integers) {
    state = imul(state ^ integer, 0x85ebca6b);
    state = imul(state ^ (state >>> 13), 0xc2b2ae35);
    state ^= state >>> 16;
  }
  return (state >>> 0) / 2 ** 32;
}

/** Noise with an amplitude that differs by frame, so that every frame has its own score. */
function getNoisePixel({ x, y, frameIndex, fullScale }) {
  return round(fullScale * (0.3 + 0.7 * hashToUnit(frameIndex)) * hashToUnit(x, y, frameIndex));
}

export function buildSerHeader({
  fileId = 'LUCAM-RECORDER',
  colorId = 0,
  endianFlag = 0,
  width = 37,
  height = 23,
  bitDepth = 8,
  frameCount = 14,
  headerText = 'Test rig',
  dateTicks = START_TICKS,
} = {}) {
  const header = Buffer.alloc(178);
  header.write(fileId, 0, 14, 'latin1');
  [colorId, endianFlag, width, height, bitDepth, frameCount].forEach((value, index) =>
    header.writeInt32LE(value, 18 + 4 * index),
  );
  [42, 82, 122].forEach(offset => header.write(headerText, offset, 40, 'latin1'));
  [162, 170].forEach(offset => header.writeBigInt64LE(dateTicks, offset));
  return header;
}

/**
 * Returns a SER file as a Buffer. `getPixel({ x, y, frameIndex, fullScale })` gives each value;
 * `timestampStep: null` omits the trailer. The other options are those of buildSerHeader.
 */
export function buildCapture(options = {}) {
  const { width = 37, height = 23, bitDepth = 8, frameCount = 14 } = options;
  const { byteOrder = 'little', timestampStep = 123457n, dateTicks = START_TICKS } = options;
  const { getPixel = getNoisePixel } = options;
  const fullScale = 2 ** bitDepth - 1;
  const pixels = new (bitDepth > 8 ? Uint16Array : Uint8Array)(width * height * frameCount);
  const shift = Math.max(0, 8 - bitDepth);
  let pixelIndex = 0;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        pixels[pixelIndex++] = getPixel({ x, y, frameIndex, fullScale }) << shift;
      }
    }
  }
  const frames = Buffer.from(pixels.buffer);
  if (bitDepth > 8 && byteOrder === 'big') {
    frames.swap16();
  }
  const trailer = Buffer.alloc(timestampStep === null ? 0 : frameCount * 8);
  for (let offset = 0; offset < trailer.length; offset += 8) {
    trailer.writeBigInt64LE(dateTicks + BigInt(offset / 8) * timestampStep, offset);
  }
  return Buffer.concat([buildSerHeader(options), frames, trailer]);
}
