// A row is a binary string of raw SER pixels. A pixel format is `{ bitDepth, byteOrder }`.

export function getFullScale({ bitDepth }) {
  return 2 ** bitDepth - 1;
}

/** Spreads `sampleCount` nearest-neighbor positions over `length` pixels. */
export function computeSampleOffsets(length, sampleCount) {
  const offsets = [];
  for (let index = 0; index < sampleCount; index++) {
    offsets.push(Math.floor(((2 * index + 1) * length) / (2 * sampleCount)));
  }
  return offsets;
}

/**
 * Passing charCodeAt itself to map, with the row as `this`, keeps the whole loop in native code,
 * which under an interpreter is faster than a for loop or an arrow function.
 */
function readBytes(row, byteOffsets) {
  return byteOffsets.map(String.prototype.charCodeAt, row);
}

function combineBytes(highBytes, lowBytes, gain, values) {
  const valueCount = values.length;
  for (let index = 0; index < valueCount; index++) {
    values[index] = (highBytes[index] * 256 + lowBytes[index]) * gain;
  }
  return values;
}

/**
 * Returns a function from a row to its pixel values at `columnOffsets`. `scaleTo8Bits` maps full
 * scale to 255. This is the app's innermost loop.
 */
export function createRowSampler(pixelFormat, columnOffsets, { scaleTo8Bits = false } = {}) {
  const { bitDepth, byteOrder } = pixelFormat;
  if (bitDepth === 8) {
    return row => readBytes(row, columnOffsets);
  }
  const gain = scaleTo8Bits ? 255 / getFullScale(pixelFormat) : 1;
  // Uint8ClampedArray rounds, and clamps the values above full scale that some programs write.
  const ValueArray = scaleTo8Bits ? Uint8ClampedArray : Int32Array;
  if (bitDepth < 8) {
    // SER version 3 stores depths 1 to 7 in the high bits of the byte.
    const shift = 8 - bitDepth;
    return row => new ValueArray(readBytes(row, columnOffsets).map(byte => (byte >> shift) * gain));
  }
  const highByteIndex = byteOrder === 'big' ? 0 : 1;
  const highByteOffsets = columnOffsets.map(offset => 2 * offset + highByteIndex);
  const lowByteOffsets = columnOffsets.map(offset => 2 * offset + 1 - highByteIndex);
  return row => {
    const highBytes = readBytes(row, highByteOffsets);
    const lowBytes = readBytes(row, lowByteOffsets);
    return combineBytes(highBytes, lowBytes, gain, new ValueArray(columnOffsets.length));
  };
}

/** Returns a grid: for each row, an array of the pixel values at `columnOffsets`. */
export function sampleGrid(rows, pixelFormat, columnOffsets) {
  return rows.map(createRowSampler(pixelFormat, columnOffsets));
}
