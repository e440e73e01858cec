import { computeSampleOffsets, getFullScale, getGridRows, sampleGrid } from '../ser/pixels';

const MAX_GRID_SIDE = 96;
/** Summing 2×2 blocks multiplies values by 4, and [1 2 1] on both axes by another 16. */
const NOISE_FILTER_GAIN = 64;

export function getGridSize(region) {
  return { width: Math.min(MAX_GRID_SIDE, region.w), height: Math.min(MAX_GRID_SIDE, region.h) };
}

/** Returns the sampled positions, relative to the region's origin. */
export function computeScoringOffsets(region, reduceNoise) {
  const { width, height } = getGridSize(region);
  const samplesPerCell = reduceNoise ? 2 : 1;
  return {
    columnOffsets: computeSampleOffsets(region.w, width * samplesPerCell),
    rowOffsets: computeSampleOffsets(region.h, height * samplesPerCell),
  };
}

/** Population variance of the four-neighbor Laplacian at every `step`-th interior position. */
export function computeLaplacianVariance(grid, step = 1) {
  const rows = getGridRows(grid);
  const lastRow = grid.height - 1;
  const lastColumn = grid.width - 1;
  let sum = 0;
  let sumOfSquares = 0;
  for (let row = 1; row < lastRow; row += step) {
    const above = rows[row - 1];
    const values = rows[row];
    const below = rows[row + 1];
    for (let column = 1; column < lastColumn; column += step) {
      const laplacian =
        values[column] * 4 -
        values[column - 1] -
        values[column + 1] -
        above[column] -
        below[column];
      sum += laplacian;
      sumOfSquares += laplacian * laplacian;
    }
  }
  const count = Math.ceil((lastColumn - 1) / step) * Math.ceil((lastRow - 1) / step);
  return (count * sumOfSquares - sum * sum) / (count * count);
}

/** Sums adjacent pairs in each row, convolves them with [1 2 1] without padding, and transposes. */
function reduceRows({ width, height, values }) {
  const reducedWidth = width / 2 - 2;
  const reduced = new Int32Array(reducedWidth * height);
  for (let row = 0; row < height; row++) {
    let index = row * width;
    let left = values[index] + values[index + 1];
    let center = values[index + 2] + values[index + 3];
    index += 4;
    for (let column = 0; column < reducedWidth; column++, index += 2) {
      const right = values[index] + values[index + 1];
      reduced[column * height + row] = left + 2 * center + right;
      left = center;
      center = right;
    }
  }
  return { width: height, height: reducedWidth, values: reduced };
}

/** `rows` are the region's rows at the `rowOffsets` of computeScoringOffsets. */
export function computeScore(rows, pixelFormat, columnOffsets, reduceNoise) {
  const grid = sampleGrid(rows, pixelFormat, columnOffsets);
  const fullScale = getFullScale(pixelFormat);
  return reduceNoise
    ? computeLaplacianVariance(reduceRows(reduceRows(grid))) / (NOISE_FILTER_GAIN * fullScale) ** 2
    : computeLaplacianVariance(grid) / fullScale ** 2;
}
