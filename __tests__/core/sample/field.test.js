import {
  FIELD_LENGTH,
  FIELD_SIDE,
  blurField,
  createNoiseField,
} from '../../../src/core/sample/field';
import { createRandom } from '../../../src/core/sample/random';

describe('createNoiseField', () => {
  it('keeps every value within half the sum of the amplitudes', () => {
    const field = createNoiseField(createRandom(1), [1, 0, 2, 0, 0, 0, 3]);
    expect(field.filter(value => Math.abs(value) <= 3)).toHaveLength(FIELD_LENGTH);
  });
});

describe('blurField', () => {
  it('spreads an impulse over 3×3 pixels with the given variance', () => {
    const centerIndex = 100 * FIELD_SIDE + 100;
    const impulse = new Float32Array(FIELD_LENGTH);
    impulse[centerIndex] = 16;
    const blurred = blurField(impulse, 0.5);
    const rows = [-1, 0, 1].map(rowOffset => {
      const index = centerIndex + rowOffset * FIELD_SIDE;
      return [...blurred.subarray(index - 1, index + 2)];
    });
    expect(rows).toEqual([
      [1, 2, 1],
      [2, 4, 2],
      [1, 2, 1],
    ]);
  });
});
