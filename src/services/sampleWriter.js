import { SAMPLE_HEADER, listSampleTimestamps } from '../core/sample/capture';
import { buildScene, renderFrame } from '../core/sample/frames';
import { computeSeeing } from '../core/sample/seeing';
import { buildHeader } from '../core/ser/header';
import { computeFileSize } from '../core/ser/layout';
import { buildTrailer } from '../core/ser/timestamps';
import { convertToBinaryString } from '../utils/binary';
import { yieldToEventLoop } from '../utils/eventLoop';

export const SAMPLE_FILE_NAME = 'Synthetic Moon.ser';
export const SAMPLE_SIZE_BYTES = computeFileSize({ ...SAMPLE_HEADER, hasTimestamps: true });

const TIME_SLICE_MS = 10;

/** Returns the generator's result, yielding to the event loop after each TIME_SLICE_MS of work. */
async function runInTimeSlices(generator) {
  let sliceStart = Date.now();
  let step = generator.next();
  while (!step.done) {
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStart = Date.now();
    }
    step = generator.next();
  }
  return step.value;
}

/** Writes the synthetic capture to `path`. `onProgress` receives a fraction from 0 to 1. */
export async function writeSample(fileStore, path, onProgress) {
  const { frameCount } = SAMPLE_HEADER;
  await fileStore.writeBase64(path, btoa(buildHeader(SAMPLE_HEADER)));
  const scene = await runInTimeSlices(buildScene());
  for (const [frameIndex, seeing] of computeSeeing(frameCount).entries()) {
    // A Uint16Array has the processor's byte order: little-endian on every Android and iOS device.
    const bytes = new Uint8Array(renderFrame(scene, frameIndex, seeing).buffer);
    await fileStore.appendBase64(path, btoa(convertToBinaryString(bytes)));
    onProgress((frameIndex + 1) / frameCount);
  }
  await fileStore.appendBase64(path, btoa(buildTrailer(listSampleTimestamps())));
}
