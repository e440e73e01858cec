import { convertToBinaryString } from '../../utils/binary';
import { computeSampleOffsets, createRowSampler, getFullScale } from '../ser/pixels';

// A gray image is `{ width, height, rows }`; each row is a binary string of 8-bit pixels.

/** Scales the region down, never up, until neither side exceeds `maxSide`. */
export function computePreviewSize(region, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(region.w, region.h));
  return {
    width: Math.max(1, Math.round(region.w * scale)),
    height: Math.max(1, Math.round(region.h * scale)),
  };
}

/** Returns a function that maps a raw row to `width` 8-bit pixels, linearly from full scale. */
export function createPreviewRowConverter(pixelFormat, regionWidth, width) {
  if (pixelFormat.bitDepth === 8 && width === regionWidth) {
    return row => row;
  }
  const columnOffsets = computeSampleOffsets(regionWidth, width);
  const sampleRow = createRowSampler(pixelFormat, columnOffsets, 255 / getFullScale(pixelFormat));
  // Uint8ClampedArray rounds, and clamps the values above full scale that some programs write.
  const pixels = new Uint8ClampedArray(width);
  return row => {
    sampleRow(row, pixels, 0);
    return convertToBinaryString(pixels);
  };
}
