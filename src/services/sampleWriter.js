import { SAMPLE_HEADER, listSampleTimestamps } from '../core/sample/capture';
import { buildHeader } from '../core/ser/header';
import { computeFileSize } from '../core/ser/layout';
import { buildTrailer } from '../core/ser/timestamps';
import { convertToBinaryString } from '../utils/binary';

export const SAMPLE_FILE_NAME = 'Synthetic Moon.ser';
export const SAMPLE_SIZE_BYTES = computeFileSize({ ...SAMPLE_HEADER, hasTimestamps: true });

function renderFrame(frameIndex) {
  const { width, height } = SAMPLE_HEADER;
  const amplitude = 14000 + 6000 * Math.sin(frameIndex / 3);
  return new Uint16Array(width * height).map(
    (_, index) => 30000 + amplitude * Math.sin((index % width) / 5) * Math.sin(index / width / 5),
  );
}

/** Writes the synthetic capture to `path`. `onProgress` receives a fraction from 0 to 1. */
export async function writeSample(fileStore, path, onProgress) {
  const { frameCount } = SAMPLE_HEADER;
  await fileStore.writeBase64(path, btoa(buildHeader(SAMPLE_HEADER)));
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const bytes = new Uint8Array(renderFrame(frameIndex).buffer);
    await fileStore.appendBase64(path, btoa(convertToBinaryString(bytes)));
    onProgress((frameIndex + 1) / frameCount);
  }
  await fileStore.appendBase64(path, btoa(buildTrailer(listSampleTimestamps())));
}
