import { computeSampleOffsets } from '../ser/pixels';

// A grid here is an array of rows of pixel values.

const PAIR_GRID_SIDE = 24;
/** Pairs of samples lie this fraction of a side apart, so that few straddle the target's edge. */
const BASELINE_FRACTION = 1 / 8;

/** Returns the change per column of `getValue(row, column)`, from the middle half of many pairs. */
function estimateSlope(rowCount, columnCount, getValue) {
  const baseline = Math.ceil(columnCount * BASELINE_FRACTION);
  const spreadSamples = length => computeSampleOffsets(length, Math.min(length, PAIR_GRID_SIDE));
  const columns = spreadSamples(columnCount - baseline);
  const differences = new Int32Array(
    spreadSamples(rowCount).flatMap(row =>
      columns.map(column => getValue(row, column + baseline) - getValue(row, column)),
    ),
  ).sort();
  const quarter = Math.floor(differences.length / 4);
  const middle = differences.subarray(quarter, differences.length - quarter);
  return middle.reduce((sum, difference) => sum + difference, 0) / middle.length / baseline;
}

/** Subtracts, in place, the even gradient that twilight or moonlight lays across the sky. */
export function subtractSkyGradient(grid) {
  const width = grid[0].length;
  const slopeX = estimateSlope(grid.length, width, (row, column) => grid[row][column]);
  const slopeY = estimateSlope(width, grid.length, (column, row) => grid[row][column]);
  const columnLevels = Int32Array.from(grid[0], (_, column) => Math.round(slopeX * column));
  grid.forEach((values, row) => {
    const rowLevel = Math.round(slopeY * row);
    for (let column = 0; column < width; column++) {
      values[column] -= rowLevel + columnLevels[column];
    }
  });
}
