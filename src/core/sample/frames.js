import { getFullScale } from '../ser/pixels';
import { SAMPLE_HEADER } from './capture';
import { FIELD_SIDE, blurField } from './field';
import { shadeTerrain } from './lighting';
import { createRandom } from './random';
import { buildTerrain } from './terrain';

/** The variance, in px², that each blur level adds to the previous one. */
const BLUR_STEP_VARIANCES = [0.33, 0.27, 0.3, 0.38, 0.52];
const NOISE_SEED = 3;
const NOISE_LENGTH = 8192;
/** The peak deviation of the sensor noise, in 16-bit units. */
const NOISE_AMPLITUDE = 600;

/** Returns the scene that renderFrame draws from. Yields between steps. */
export function* buildScene() {
  let image = yield* shadeTerrain(yield* buildTerrain());
  const blurLevels = [];
  for (const variance of BLUR_STEP_VARIANCES) {
    image = blurField(image, variance);
    blurLevels.push(image);
    yield;
  }
  const random = createRandom(NOISE_SEED);
  const noise = new Int16Array(NOISE_LENGTH).map(() => NOISE_AMPLITUDE * (random() - random()));
  return { blurLevels, noise };
}

/**
 * Returns one frame's 16-bit pixels. Convolving every frame is too slow for an interpreter, so this
 * interpolates between the two blur levels nearest to `blur`.
 */
export function renderFrame({ blurLevels, noise }, frameIndex, { blur, shiftX, shiftY }) {
  const { width, height } = SAMPLE_HEADER;
  const fullScale = getFullScale(SAMPLE_HEADER);
  const level = blur * (blurLevels.length - 1);
  const levelIndex = Math.min(Math.floor(level), blurLevels.length - 2);
  const blurredWeight = (level - levelIndex) * fullScale;
  const sharpWeight = fullScale - blurredWeight;
  const left = (FIELD_SIDE - width) / 2 + shiftX;
  const top = (FIELD_SIDE - height) / 2 + shiftY;
  const random = createRandom(frameIndex);
  const sharp = blurLevels[levelIndex];
  const blurred = blurLevels[levelIndex + 1];
  const pixels = new Uint16Array(width * height);
  for (let row = 0; row < height; row++) {
    let fieldIndex = (top + row) * FIELD_SIDE + left;
    let noiseIndex = Math.floor(random() * (NOISE_LENGTH - width));
    for (let index = row * width, end = index + width; index < end; index++, fieldIndex++) {
      pixels[index] =
        sharp[fieldIndex] * sharpWeight + blurred[fieldIndex] * blurredWeight + noise[noiseIndex++];
    }
  }
  return pixels;
}
