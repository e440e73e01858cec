// A field is a square, row-major Float32Array with one value per pixel of the scene.

/** The scene exceeds a frame by a margin, for image motion and for the edge errors of blurField. */
export const FIELD_SIDE = 272;
export const FIELD_LENGTH = FIELD_SIDE * FIELD_SIDE;

/** Rises smoothly from 0 at `start` to 1 at `end`. `end` may be less than `start`. */
export function computeSmoothStep(start, end, value) {
  const fraction = (value - start) / (end - start);
  if (fraction <= 0) {
    return 0;
  }
  return fraction >= 1 ? 1 : fraction * fraction * (3 - 2 * fraction);
}

/** Doubles each row with a quadratic B-spline, to `outputWidth` values, and transposes. */
function upsampleRows(values, width, height, outputWidth) {
  const output = new Float32Array(outputWidth * height);
  for (let row = 0; row < height; row++) {
    let inputIndex = row * width;
    let left = values[inputIndex];
    for (let index = row; index < output.length; index += 2 * height) {
      const right = values[++inputIndex];
      const step = (right - left) / 4;
      output[index] = left + step;
      output[index + height] = right - step;
      left = right;
    }
  }
  return output;
}

/**
 * Returns a field of zero-mean fractal noise. `amplitudes[n]` is the peak-to-peak amplitude of the
 * octave whose cells are 2^n pixels wide.
 */
export function createNoiseField(random, amplitudes, side = FIELD_SIDE) {
  if (amplitudes.length === 0) {
    return new Float32Array(side * side);
  }
  const [amplitude, ...coarseAmplitudes] = amplitudes;
  // upsampleRows writes values in pairs, so every side is even.
  const coarseSide = 2 * Math.ceil((side / 2 + 1) / 2);
  const coarseField = createNoiseField(random, coarseAmplitudes, coarseSide);
  const transposed = upsampleRows(coarseField, coarseSide, coarseSide, side);
  const field = upsampleRows(transposed, coarseSide, side, side);
  if (amplitude > 0) {
    for (let index = 0; index < field.length; index++) {
      field[index] += amplitude * (random() - 0.5);
    }
  }
  return field;
}

function blurAxis(field, stride, variance) {
  const output = new Float32Array(FIELD_LENGTH);
  const centerWeight = 1 - variance;
  const sideWeight = variance / 2;
  for (let index = stride, end = FIELD_LENGTH - stride; index < end; index++) {
    output[index] =
      centerWeight * field[index] + sideWeight * (field[index - stride] + field[index + stride]);
  }
  return output;
}

/**
 * Convolves with a 3×3 kernel of `variance` px² per axis, at most 2/3. Each call invalidates one
 * more pixel at the field's edges.
 */
export function blurField(field, variance) {
  return blurAxis(blurAxis(field, 1, variance), FIELD_SIDE, variance);
}
