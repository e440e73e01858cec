import { MIN_SIDE } from '../../constants/limits';
import { createIndices } from '../../utils/math';
import { computeSampleOffsets, getGridRows, sampleGrid } from '../ser/pixels';
import { expandToRegion } from './region';
import { subtractSkyGradient } from './skyGradient';

// A grid here is an array of rows of pixel values.

const MAX_SAMPLED_FRAME_COUNT = 32;
const MAX_GRID_SIDE = 256;
/** The sky level is this quantile of the samples, so a target may cover most of the frame. */
const BACKGROUND_QUANTILE = 0.1;
/** A target must exceed the sky by this multiple of the median difference between neighbors. */
const MIN_CONTRAST_TO_NOISE = 6;
/** A sample above the sky by this multiple of that difference belongs to some object. */
const OBJECT_LEVEL_TO_NOISE = 4;
/** The target's edge is at this fraction of the way from the sky level to the peak. */
const EDGE_LEVEL = 0.2;
/** An object with less than this fraction of the target's contrast or area is something else. */
const MIN_LIKENESS = 0.25;
const MARGIN_FRACTION = 0.1;
const FILLED_AREA_FRACTION = 0.9;
/** Quantiles use this many samples a side; sorting the whole grid would dominate the run time. */
const QUANTILE_GRID_SIDE = 32;

/** Includes the first and the last frame, where a drifting target is farthest from the middle. */
function spreadFrameIndices(frameCount) {
  const sampledCount = Math.min(frameCount, MAX_SAMPLED_FRAME_COUNT);
  const step = (frameCount - 1) / Math.max(1, sampledCount - 1);
  return createIndices(sampledCount).map(index => Math.round(index * step));
}

export function planTargetSearch({ width, height, frameCount }) {
  const step = Math.ceil(Math.max(width, height) / MAX_GRID_SIDE);
  const spreadSamples = length =>
    computeSampleOffsets(length, Math.max(Math.ceil(length / step), MIN_SIDE));
  return {
    frameIndices: spreadFrameIndices(frameCount),
    columnOffsets: spreadSamples(width),
    rowOffsets: spreadSamples(height),
  };
}

/** Takes the minimum of each 2×2 block, which removes hot pixels, hot rows and hot columns. */
function erodeGrid(grid) {
  return grid.slice(1).map((below, row) => {
    const above = grid[row];
    const width = above.length - 1;
    const eroded = new Int32Array(width);
    let left = Math.min(above[0], below[0]);
    for (let column = 0; column < width; column++) {
      const top = above[column + 1];
      const bottom = below[column + 1];
      const right = top < bottom ? top : bottom;
      eroded[column] = left < right ? left : right;
      left = right;
    }
    return eroded;
  });
}

/** Estimates a quantile of `getValue(row, column)` over the positions of `grid`. */
function estimateQuantile(grid, getValue, quantile) {
  const spreadSamples = ({ length }) =>
    computeSampleOffsets(length, Math.min(length, QUANTILE_GRID_SIDE));
  const columns = spreadSamples(grid[0]);
  const values = spreadSamples(grid).flatMap(row => columns.map(column => getValue(row, column)));
  return new Int32Array(values).sort()[Math.floor(values.length * quantile)];
}

/** Returns `[start, end)` of the run of non-zero counts with the largest sum. */
function findLargestRun(counts) {
  let largest = { start: 0, end: 0, sum: 0 };
  let start = 0;
  let sum = 0;
  counts.forEach((count, index) => {
    start = count === 0 ? index + 1 : start;
    sum = count === 0 ? 0 : sum + count;
    if (sum > largest.sum) {
      largest = { start, end: index + 1, sum };
    }
  });
  return [largest.start, largest.end];
}

// A box is `{ columns, rows }`: two `[start, end)` ranges of grid positions.

function countBrightSamples(grid, threshold, { columns: [startColumn, endColumn], rows }) {
  const columnCounts = new Int32Array(grid[0].length);
  const rowCounts = new Int32Array(grid.length);
  for (let row = rows[0]; row < rows[1]; row++) {
    const values = grid[row];
    for (let column = startColumn; column < endColumn; column++) {
      if (values[column] > threshold) {
        columnCounts[column]++;
        rowCounts[row]++;
      }
    }
  }
  return { columnCounts, rowCounts };
}

/** Narrows `box` to its largest object above `threshold`: first the columns, then the rows. */
function findLargestObject(grid, threshold, box) {
  const columns = findLargestRun(countBrightSamples(grid, threshold, box).columnCounts);
  const rows = findLargestRun(countBrightSamples(grid, threshold, { ...box, columns }).rowCounts);
  return { columns, rows };
}

function findPeak(grid, { columns, rows }) {
  const findRowPeak = values => Math.max.apply(null, values.subarray(...columns));
  return Math.max(...grid.slice(...rows).map(findRowPeak));
}

/**
 * Returns the pixel bounds and contrast of the largest bright object in one frame, or null.
 * `rows` are the frame's rows at the plan's `rowOffsets`. Moons and stars fall outside the bounds.
 */
export function locateTarget(rows, pixelFormat, { columnOffsets, rowOffsets }) {
  const grid = getGridRows(sampleGrid(rows, pixelFormat, columnOffsets));
  const eroded = erodeGrid(grid);
  subtractSkyGradient(eroded);
  const getLevel = (row, column) => eroded[row][column];
  const getDifference = (row, column) => Math.abs(grid[row][column + 1] - grid[row][column]);
  const background = estimateQuantile(eroded, getLevel, BACKGROUND_QUANTILE);
  const noise = Math.max(1, estimateQuantile(eroded, getDifference, 0.5));

  // The peak comes from the largest object, because a moon can be brighter than its planet.
  const objectLevel = background + OBJECT_LEVEL_TO_NOISE * noise;
  const wholeGrid = { columns: [0, eroded[0].length], rows: [0, eroded.length] };
  const objectBox = findLargestObject(eroded, objectLevel, wholeGrid);
  const contrast = findPeak(eroded, objectBox) - background;
  if (contrast < MIN_CONTRAST_TO_NOISE * noise) {
    return null;
  }
  const edgeLevel = Math.max(objectLevel, background + EDGE_LEVEL * contrast);
  const targetBox = findLargestObject(eroded, edgeLevel, objectBox);
  const [left, lastColumn] = targetBox.columns.map(column => columnOffsets[column]);
  const [top, lastRow] = targetBox.rows.map(row => rowOffsets[row]);
  return { contrast, left, right: lastColumn + 1, top, bottom: lastRow + 1 };
}

const getArea = ({ left, right, top, bottom }) => (right - left) * (bottom - top);
const getEnergy = detection => getArea(detection) * detection.contrast ** 2;

function computeUnionWithMargin(starts, ends, frameLength) {
  const start = Math.min(...starts);
  const end = Math.max(...ends);
  const margin = Math.ceil((end - start) * MARGIN_FRACTION);
  const paddedStart = Math.max(0, start - margin);
  return [paddedStart, Math.min(frameLength, end + margin) - paddedStart];
}

/**
 * Combines the results of locateTarget into `{ outcome: 'found', region }`,
 * `{ outcome: 'fillsFrame' }` or `{ outcome: 'noTarget' }`.
 */
export function fitTargetRegion(detections, frame) {
  const candidates = detections.filter(detection => detection !== null);
  if (candidates.length === 0) {
    return { outcome: 'noTarget' };
  }
  // A frame that misses the target can still show a moon, a hot spot or a glow.
  const [reference] = candidates.sort((first, second) => getEnergy(second) - getEnergy(first));
  const targets = candidates.filter(
    candidate =>
      candidate.contrast >= MIN_LIKENESS * reference.contrast &&
      getArea(candidate) >= MIN_LIKENESS * getArea(reference),
  );
  const getEdges = edge => targets.map(target => target[edge]);
  const [x, w] = computeUnionWithMargin(getEdges('left'), getEdges('right'), frame.width);
  const [y, h] = computeUnionWithMargin(getEdges('top'), getEdges('bottom'), frame.height);
  return w * h >= FILLED_AREA_FRACTION * frame.width * frame.height
    ? { outcome: 'fillsFrame' }
    : { outcome: 'found', region: expandToRegion({ x, y, w, h }, frame) };
}
