import { formatFrameRange, groupFrameRanges } from '../../../src/core/export/frameRanges';

describe('frame ranges', () => {
  it.each([
    [[], []],
    [[0], ['0']],
    [
      [0, 1, 2, 5, 7, 8],
      ['0–2', '5', '7–8'],
    ],
  ])('groups %j as %j', (frameIndices, expected) => {
    expect(groupFrameRanges(frameIndices).map(formatFrameRange)).toEqual(expected);
  });
});
