import { createIndices } from '../../utils/math';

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

function combineBytes(highBytes, lowBytes, gain, output) {
  const valueCount = highBytes.length;
  for (let index = 0; index < valueCount; index++) {
    output[index] = (highBytes[index] * 256 + lowBytes[index]) * gain;
  }
}

/**
 * Returns `sampleRow(row, output, outputOffset)`, which writes the pixel values at `columnOffsets`,
 * multiplied by `gain`, into the typed array `output`. This is the app's innermost loop.
 */
export function createRowSampler({ bitDepth, byteOrder }, columnOffsets, gain = 1) {
  if (bitDepth <= 8) {
    // SER version 3 stores depths 1 to 7 in the high bits of the byte.
    const shift = 8 - bitDepth;
    const isByteTheValue = shift === 0 && gain === 1;
    return (row, output, outputOffset) => {
      const bytes = readBytes(row, columnOffsets);
      output.set(isByteTheValue ? bytes : bytes.map(byte => (byte >> shift) * gain), outputOffset);
    };
  }
  const highByteIndex = byteOrder === 'big' ? 0 : 1;
  const highByteOffsets = columnOffsets.map(offset => 2 * offset + highByteIndex);
  const lowByteOffsets = columnOffsets.map(offset => 2 * offset + 1 - highByteIndex);
  return (row, output, outputOffset) => {
    const highBytes = readBytes(row, highByteOffsets);
    const lowBytes = readBytes(row, lowByteOffsets);
    combineBytes(highBytes, lowBytes, gain, output.subarray(outputOffset));
  };
}

/** Returns the grid `{ width, height, values }` of pixel values at `columnOffsets` in each row. */
export function sampleGrid(rows, pixelFormat, columnOffsets) {
  const width = columnOffsets.length;
  const values = new Int32Array(width * rows.length);
  const sampleRow = createRowSampler(pixelFormat, columnOffsets);
  rows.forEach((row, rowIndex) => sampleRow(row, values, rowIndex * width));
  return { width, height: rows.length, values };
}

/** Returns a view of each row of a grid, which spares an inner loop the index arithmetic. */
export function getGridRows({ width, height, values }) {
  return createIndices(height).map(row => values.subarray(row * width, (row + 1) * width));
}
