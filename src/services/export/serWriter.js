import { KIB } from '../../constants/limits';
import { CHUNK_SIZE, splitIntoChunks } from '../../core/export/chunks';
import { groupFrameRanges } from '../../core/export/frameRanges';
import { isFullRegion } from '../../core/region/region';
import { patchHeader } from '../../core/ser/header';
import { getFrameOffset, getFrameSize, getRowSize } from '../../core/ser/layout';
import { buildTrailer } from '../../core/ser/timestamps';
import { createIndices } from '../../utils/math';
import { MAX_READ_SIZE, readBase64Range, readBinaryHeader, readRegionRows } from '../captureReader';

/** For smaller frames, a native read and write per frame costs more than decoding their rows. */
const MIN_UNDECODED_FRAME_SIZE = 32 * KIB;

// A chunk reader is a function that resolves to the base64 of the next part of the pixel data.

/** Copies runs of whole frames without decoding their base64. */
function listFrameChunkReaders(fileStore, { source, keptIndices }) {
  return groupFrameRanges(keptIndices).flatMap(({ first, count }) =>
    splitIntoChunks(count * getFrameSize(source), MAX_READ_SIZE).map(({ offset, length }) => {
      const position = getFrameOffset(source, first) + offset;
      return () => readBase64Range(fileStore, source.localPath, position, length);
    }),
  );
}

/** Copies the output region row by row. */
function listRowChunkReaders(fileStore, { source, keptIndices, outputRegion: region }) {
  // Frames are contiguous, so offsets from frame 0 reach every row, and one read can span frames.
  const getSourceRow = outputRow =>
    keptIndices[Math.floor(outputRow / region.h)] * source.height + (outputRow % region.h);
  const rowsPerChunk = Math.floor(CHUNK_SIZE / getRowSize(source));
  return splitIntoChunks(keptIndices.length * region.h, rowsPerChunk).map(chunk => async () => {
    const rowOffsets = createIndices(chunk.length).map(index => getSourceRow(chunk.offset + index));
    const rows = await readRegionRows(fileStore, source, { frameIndex: 0, region, rowOffsets });
    return btoa(rows.join(''));
  });
}

function listChunkReaders(fileStore, plan) {
  const { source, outputRegion } = plan;
  return isFullRegion(outputRegion, source) && getFrameSize(source) >= MIN_UNDECODED_FRAME_SIZE
    ? listFrameChunkReaders(fileStore, plan)
    : listRowChunkReaders(fileStore, plan);
}

/** Writes the plan's kept frames as a SER file. `timestamps` has the ticks of every source frame. */
export async function writeSelectedSer(fileStore, path, { plan, timestamps }, onProgress) {
  const { review, source, keptIndices, outputRegion } = plan;
  const header = patchHeader(await readBinaryHeader(fileStore, source.localPath), {
    endianFlag: plan.endianFlag,
    width: outputRegion.w,
    height: outputRegion.h,
    frameCount: keptIndices.length,
  });
  await fileStore.writeBase64(path, btoa(header));

  const chunkReaders = listChunkReaders(fileStore, plan);
  for (const [index, readChunk] of chunkReaders.entries()) {
    await fileStore.appendBase64(path, await readChunk());
    onProgress((index + 1) / chunkReaders.length);
  }

  if (review.includeTimestamps) {
    const trailer = buildTrailer(keptIndices.map(frameIndex => timestamps[frameIndex]));
    await fileStore.appendBase64(path, btoa(trailer));
  }
}
