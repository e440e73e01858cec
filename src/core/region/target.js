import { computeSampleOffsets, sampleGrid } from '../ser/pixels';
import { expandToRegion } from './region';

const MAX_SAMPLED_FRAME_COUNT = 32;
const MAX_GRID_SIDE = 256;
/** The sky level is this quantile of the samples, so a target may cover most of the frame. */
const BACKGROUND_QUANTILE = 0.1;
/** A target must exceed the sky by this multiple of the median difference between neighbors. */
const MIN_CONTRAST_TO_NOISE = 6;
/** The target's edge is at this fraction of the way from the sky level to the peak. */
const EDGE_LEVEL = 0.2;
/** A frame with less than this fraction of the highest contrast counts as empty. */
const MIN_RELATIVE_CONTRAST = 0.25;
const MARGIN_FRACTION = 0.1;
const FILLED_AREA_FRACTION = 0.9;
/** Quantiles use about this many samples; sorting the whole grid would dominate the run time. */
const QUANTILE_SAMPLE_COUNT = 1024;

export function planTargetSearch({ width, height, frameCount }) {
  const step = Math.ceil(Math.max(width, height) / MAX_GRID_SIDE);
  const spreadSamples = length =>
    computeSampleOffsets(length, Math.max(Math.ceil(length / step), 8));
  return {
    frameIndices: computeSampleOffsets(frameCount, Math.min(frameCount, MAX_SAMPLED_FRAME_COUNT)),
    columnOffsets: spreadSamples(width),
    rowOffsets: spreadSamples(height),
  };
}

/** Takes the minimum of each 2×2 block, which removes hot pixels and hot columns. */
function erodeGrid({ width, height, values }) {
  const eroded = new Int32Array((width - 1) * (height - 1));
  let peak = 0;
  let outputIndex = 0;
  for (let row = 0; row < height - 1; row++) {
    const rowEnd = (row + 1) * width;
    let left = 0;
    for (let index = row * width; index < rowEnd; index++) {
      const top = values[index];
      const bottom = values[index + width];
      const right = top < bottom ? top : bottom;
      if (index > rowEnd - width) {
        const value = left < right ? left : right;
        eroded[outputIndex++] = value;
        peak = value > peak ? value : peak;
      }
      left = right;
    }
  }
  return { width: width - 1, height: height - 1, values: eroded, peak };
}

function estimateQuantile(valueCount, getValue, quantile) {
  const indices = computeSampleOffsets(valueCount, Math.min(valueCount, QUANTILE_SAMPLE_COUNT));
  return Int32Array.from(indices, getValue).sort()[Math.floor(indices.length * quantile)];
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

function countBrightSamples({ width, height, values }, threshold, [startColumn, endColumn]) {
  const columnCounts = new Int32Array(width);
  const rowCounts = new Int32Array(height);
  for (let row = 0; row < height; row++) {
    const rowOffset = row * width;
    for (let column = startColumn; column < endColumn; column++) {
      if (values[rowOffset + column] > threshold) {
        columnCounts[column]++;
        rowCounts[row]++;
      }
    }
  }
  return { columnCounts, rowCounts };
}

/**
 * Returns the pixel bounds and contrast of the largest bright object in one frame, or null.
 * `rows` are the frame's rows at the plan's `rowOffsets`. Moons and stars fall outside the bounds.
 */
export function locateTarget(rows, pixelFormat, { columnOffsets, rowOffsets }) {
  const grid = sampleGrid(rows, pixelFormat, columnOffsets);
  const eroded = erodeGrid(grid);
  const { values } = eroded;
  const background = estimateQuantile(values.length, index => values[index], BACKGROUND_QUANTILE);
  const getDifference = index => Math.abs(grid.values[index + 1] - grid.values[index]);
  const noise = Math.max(1, estimateQuantile(grid.values.length - 1, getDifference, 0.5));
  const contrast = eroded.peak - background;
  if (contrast < MIN_CONTRAST_TO_NOISE * noise) {
    return null;
  }
  const threshold =
    background + Math.max(EDGE_LEVEL * contrast, (MIN_CONTRAST_TO_NOISE / 2) * noise);
  const columns = findLargestRun(
    countBrightSamples(eroded, threshold, [0, eroded.width]).columnCounts,
  );
  const [startRow, endRow] = findLargestRun(
    countBrightSamples(eroded, threshold, columns).rowCounts,
  );
  return {
    contrast,
    left: columnOffsets[columns[0]],
    right: columnOffsets[columns[1]] + 1,
    top: rowOffsets[startRow],
    bottom: rowOffsets[endRow] + 1,
  };
}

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
  const minContrast =
    Math.max(...candidates.map(({ contrast }) => contrast)) * MIN_RELATIVE_CONTRAST;
  const targets = candidates.filter(({ contrast }) => contrast >= minContrast);
  const getEdges = edge => targets.map(target => target[edge]);
  const [x, w] = computeUnionWithMargin(getEdges('left'), getEdges('right'), frame.width);
  const [y, h] = computeUnionWithMargin(getEdges('top'), getEdges('bottom'), frame.height);
  return w * h >= FILLED_AREA_FRACTION * frame.width * frame.height
    ? { outcome: 'fillsFrame' }
    : { outcome: 'found', region: expandToRegion({ x, y, w, h }, frame) };
}
