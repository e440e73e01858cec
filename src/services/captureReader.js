import { KIB } from '../constants/limits';
import { HEADER_SIZE } from '../core/ser/header';
import { getBytesPerPixel, getFrameOffset, getRowSize, getTrailerOffset } from '../core/ser/layout';
import { getBase64ByteLength, sliceBase64 } from '../utils/binary';
import { AppError } from '../utils/errors';
import { createIndices } from '../utils/math';

/** The most bytes one call reads. It bounds memory and the work between two event loop turns. */
export const MAX_READ_SIZE = 360 * KIB;

/** Reads exactly `length` bytes, or throws. */
export async function readBase64Range(fileStore, path, position, length) {
  let base64;
  try {
    base64 = await fileStore.readBase64(path, position, length);
  } catch (error) {
    throw (await fileStore.exists(path)) ? error : new AppError('sourceMissing', { path }, error);
  }
  const actualLength = getBase64ByteLength(base64);
  if (actualLength !== length) {
    throw new AppError('shortRead', { path, position, length, actualLength });
  }
  return base64;
}

export async function readBinaryHeader(fileStore, path) {
  return atob(await readBase64Range(fileStore, path, 0, HEADER_SIZE));
}

export async function readBinaryTrailer(fileStore, source) {
  const position = getTrailerOffset(source);
  const length = source.sizeBytes - position;
  return length === 0
    ? ''
    : atob(await readBase64Range(fileStore, source.localPath, position, length));
}

/**
 * Returns rows of `region` in one frame, as binary strings of raw pixels.
 * `rowOffsets` ascend and are relative to the region; `convertRow` maps each row as it is read.
 */
export async function readRegionRows(
  fileStore,
  source,
  { frameIndex, region, rowOffsets = createIndices(region.h), convertRow = row => row },
) {
  const rowSize = getRowSize(source);
  const bytesPerPixel = getBytesPerPixel(source);
  const regionRowSize = region.w * bytesPerPixel;
  const regionOffset =
    getFrameOffset(source, frameIndex) + region.y * rowSize + region.x * bytesPerPixel;
  const maxRowsPerRead = Math.floor(MAX_READ_SIZE / rowSize);

  // Returning only the rows lets each read's base64 be collected before the next one arrives.
  async function readBatch(batchOffsets) {
    const [firstRow] = batchOffsets;
    const base64 = await readBase64Range(
      fileStore,
      source.localPath,
      regionOffset + firstRow * rowSize,
      (batchOffsets.at(-1) - firstRow) * rowSize + regionRowSize,
    );
    return batchOffsets.map(offset =>
      convertRow(sliceBase64(base64, (offset - firstRow) * rowSize, regionRowSize)),
    );
  }

  const rows = [];
  while (rows.length < rowOffsets.length) {
    const rowLimit = rowOffsets[rows.length] + maxRowsPerRead;
    let end = rows.length;
    while (rowOffsets[end] < rowLimit) {
      end++;
    }
    rows.push(...(await readBatch(rowOffsets.slice(rows.length, end))));
  }
  return rows;
}
