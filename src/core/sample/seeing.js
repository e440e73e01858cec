import { createIndices } from '../../utils/math';
import { createRandom } from './random';

const SEEING_SEED = 11;
/** Periods are in frames, and phases in radians. */
const BLUR_WAVES = [
  { amplitude: 1, period: 23, phase: 2.4 },
  { amplitude: 0.5, period: 9.4, phase: 0.6 },
  { amplitude: 0.35, period: 71, phase: 1.2 },
];
const BLUR_JITTER = 0.9;
export const MAX_SHIFT = 2;

function sumWaves(frameIndex) {
  return BLUR_WAVES.reduce(
    (sum, { amplitude, period, phase }) =>
      sum + amplitude * Math.sin((2 * Math.PI * frameIndex) / period + phase),
    0,
  );
}

/**
 * Returns each frame's `{ blur, shiftX, shiftY }`. `blur` spans 0 (the sharpest frame) to 1, and the
 * shifts are whole pixels, at most MAX_SHIFT.
 */
export function computeSeeing(frameCount) {
  const random = createRandom(SEEING_SEED);
  const turbulences = createIndices(frameCount).map(
    frameIndex => sumWaves(frameIndex) + BLUR_JITTER * random(),
  );
  const minTurbulence = Math.min(...turbulences);
  const turbulenceRange = Math.max(...turbulences) - minTurbulence;
  const computeShift = phase => Math.round((MAX_SHIFT - 0.5) * Math.sin(phase) + random() - 0.5);
  return turbulences.map((turbulence, frameIndex) => ({
    blur: (turbulence - minTurbulence) / turbulenceRange,
    shiftX: computeShift(frameIndex / 7),
    shiftY: computeShift(frameIndex / 11 + 2),
  }));
}
