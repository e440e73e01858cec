import { findPageIndex, getPage } from '../../../src/core/scoring/paging';
import { rankFrames } from '../../../src/core/scoring/ranking';
import { selectFrames } from '../../../src/core/scoring/selection';
import { createIndices } from '../../../src/utils/math';

test.each([
  [0, 1],
  [12, 1],
  [13, 2],
  [6000, 500],
])('%i frames make %i pages', (frameCount, expectedCount) => {
  expect(getPage(createIndices(frameCount), 0).pageCount).toBe(expectedCount);
});

test('a page holds twelve frames', () => {
  expect(getPage(createIndices(26), 1).frameIndices).toEqual(createIndices(24).slice(12));
});

test('a page past the end resolves to the last page', () => {
  expect(getPage(createIndices(26), 9)).toMatchObject({ pageIndex: 2, frameIndices: [24, 25] });
});

describe('findPageIndex, with 50 frames of ascending score', () => {
  const selectWithout = dropped =>
    selectFrames(rankFrames(createIndices(50)), {
      keepPercent: 50,
      manualDecisions: { kept: [], dropped },
    });

  test.each([
    ['in rank order', { filter: 'all', order: 'rank' }, [], 0, 4],
    ['in sequence order', { filter: 'all', order: 'sequence' }, [], 12, 1],
    ['of the next frame for a hidden one', { filter: 'kept', order: 'rank' }, [37], 37, 1],
    ['of the previous frame at the end', { filter: 'kept', order: 'rank' }, [25], 25, 1],
    ['0 when no frame is listed', { filter: 'kept', order: 'rank' }, createIndices(50), 30, 0],
  ])('returns the page %s', (_, view, dropped, frameIndex, expectedPageIndex) => {
    expect(findPageIndex(selectWithout(dropped), view, frameIndex)).toBe(expectedPageIndex);
  });
});
