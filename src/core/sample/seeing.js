import { createIndices } from '../../utils/math';
import { createRandom } from './random';

const SEEING_SEED = 2;
/** Periods are in frames, and phases in radians. */
const BLUR_WAVES = [
  { amplitude: 1, period: 23, phase: 3.6 },
  { amplitude: 0.5, period: 9.4, phase: 0.6 },
  { amplitude: 0.35, period: 71, phase: 1.2 },
];
const BLUR_JITTER = 0.9;
const SHIFT_PERIODS = { x: 44, y: 69 };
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
  // Deriving blur from the rank spaces the values evenly, so that no two frames nearly tie.
  const sortedTurbulences = [...turbulences].sort((first, second) => first - second);
  const computeShift = (frameIndex, period) =>
    Math.round((MAX_SHIFT - 0.5) * Math.sin((2 * Math.PI * frameIndex) / period) + random() - 0.5);
  return turbulences.map((turbulence, frameIndex) => ({
    blur: sortedTurbulences.indexOf(turbulence) / (frameCount - 1),
    shiftX: computeShift(frameIndex, SHIFT_PERIODS.x),
    shiftY: computeShift(frameIndex, SHIFT_PERIODS.y),
  }));
}
