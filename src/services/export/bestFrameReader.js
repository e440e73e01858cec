import { MAX_SIDE } from '../../constants/limits';
import { splitIntoChunks } from '../../core/export/chunks';
import { REPORT_IMAGE_MAX_SIDE } from '../../core/export/estimates';
import { convertToGrayBitmap } from '../../core/export/grayBitmap';

const ROWS_PER_BAND = 16;

async function readBitmap(previews, { review, source, bestFrameIndex }, region, maxSide) {
  const request = { source, byteOrder: review.byteOrder, frameIndex: bestFrameIndex };
  return convertToGrayBitmap(await previews.readGrayImage({ ...request, region, maxSide }));
}

/** Returns the best frame's output region at full size. Bands of rows keep the progress moving. */
export async function readFullBestFrame(previews, plan, onProgress) {
  const { x, y, w, h } = plan.outputRegion;
  const pixels = new Uint8Array(w * h);
  for (const { offset, length } of splitIntoChunks(h, ROWS_PER_BAND)) {
    const band = await readBitmap(previews, plan, { x, y: y + offset, w, h: length }, MAX_SIDE);
    pixels.set(band.pixels, offset * w);
    onProgress((offset + length) / h);
  }
  return { width: w, height: h, pixels };
}

export function readReportBestFrame(previews, plan) {
  return readBitmap(previews, plan, plan.outputRegion, REPORT_IMAGE_MAX_SIDE);
}
