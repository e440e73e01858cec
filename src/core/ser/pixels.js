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
 * Returns `sampleRow(row, output, outputOffset)`, which writes the pixel values at `columnOffsets`,
 * multiplied by `gain`, into the typed array `output`. This is the app's innermost loop.
 */
export function createRowSampler({ bitDepth, byteOrder }, columnOffsets, gain = 1) {
  const columnCount = columnOffsets.length;
  if (bitDepth <= 8) {
    // SER version 3 stores depths 1 to 7 in the high bits of the byte.
    const shift = 8 - bitDepth;
    return (row, output, outputOffset) => {
      for (let column = 0; column < columnCount; column++) {
        output[outputOffset + column] = (row.charCodeAt(columnOffsets[column]) >> shift) * gain;
      }
    };
  }
  const highByteIndex = byteOrder === 'big' ? 0 : 1;
  const highByteOffsets = columnOffsets.map(offset => 2 * offset + highByteIndex);
  return (row, output, outputOffset) => {
    for (let column = 0; column < columnCount; column++) {
      const offset = highByteOffsets[column];
      output[outputOffset + column] =
        ((row.charCodeAt(offset) << 8) | row.charCodeAt(offset ^ 1)) * gain;
    }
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
