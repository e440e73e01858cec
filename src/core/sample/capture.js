import { createIndices } from '../../utils/math';

// 2026-05-25 22:30:00 UTC, in .NET ticks.
const START_TICKS = 639153450000000000n;
// 30 frames per second.
const FRAME_INTERVAL_TICKS = 333333n;

/** The sample's SER header fields. */
export const SAMPLE_HEADER = {
  colorId: 0,
  endianFlag: 0,
  width: 256,
  height: 256,
  bitDepth: 16,
  frameCount: 60,
  observer: '',
  instrument: 'Craterlet synthetic sample',
  telescope: 'None (computer-generated)',
  dateTime: START_TICKS,
  dateTimeUtc: START_TICKS,
};

export function listSampleTimestamps() {
  return createIndices(SAMPLE_HEADER.frameCount).map(
    frameIndex => START_TICKS + BigInt(frameIndex) * FRAME_INTERVAL_TICKS,
  );
}
