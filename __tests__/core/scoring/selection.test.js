import { rankFrames } from '../../../src/core/scoring/ranking';
import {
  computeKeepCount,
  findAdjacentFrames,
  getFrameResult,
  listFrameIndices,
  selectFrames,
} from '../../../src/core/scoring/selection';

// By rank, the frames are 3, 1, 4, 0, 2.
const SCORES = [2, 6, 1, 8, 4];

function buildSelection({ scores = SCORES, keepPercent = 40, kept = [], dropped = [] } = {}) {
  return selectFrames(rankFrames(scores), { keepPercent, manualDecisions: { kept, dropped } });
}

test('ranks follow descending score, and ties go to the lower index', () => {
  expect([...rankFrames([1, 5, 1, 5, 9]).ranks]).toEqual([4, 2, 5, 3, 1]);
});

test.each([
  [100, 25, 25],
  [100, 7, 7],
  [14, 30, 5],
  [1, 1, 1],
  [101, 1, 2],
  [6000, 100, 6000],
])('%i frames at %i percent keep %i', (frameCount, keepPercent, expectedCount) => {
  expect(computeKeepCount(frameCount, keepPercent)).toBe(expectedCount);
});

test('the top ranks are kept', () => {
  expect([...buildSelection().keepFlags]).toEqual([0, 1, 0, 1, 0]);
});

test('manual decisions override the ranks in both directions', () => {
  expect([...buildSelection({ kept: [2], dropped: [3] }).keepFlags]).toEqual([0, 1, 1, 0, 0]);
});

test('the cutoff is the relative detail of the last frame kept by rank', () => {
  expect(buildSelection({ kept: [2] }).cutoffDetail).toBe(0.75);
});

test('a frame result holds its score, relative detail, rank and decision', () => {
  expect(getFrameResult(buildSelection({ kept: [0] }), 0)).toEqual({
    index: 0,
    score: 2,
    relative: 0.25,
    rank: 4,
    keep: true,
    manual: true,
  });
});

test('relative detail is 0 when the best score is 0', () => {
  expect(getFrameResult(buildSelection({ scores: [0, 0] }), 0).relative).toBe(0);
});

test.each([
  ['all', 'rank', [3, 1, 4, 0, 2]],
  ['all', 'sequence', [0, 1, 2, 3, 4]],
  ['kept', 'rank', [3, 1, 2]],
  ['kept', 'sequence', [1, 2, 3]],
])('filter %s in %s order lists %j', (filter, order, expectedIndices) => {
  expect(listFrameIndices(buildSelection({ kept: [2] }), { filter, order })).toEqual(
    expectedIndices,
  );
});

test.each([
  ['follow the rank order', { filter: 'all', order: 'rank' }, 4, [1, 0]],
  ['stop at the first frame', { filter: 'all', order: 'sequence' }, 0, [null, 1]],
  ['skip dropped frames', { filter: 'kept', order: 'sequence' }, 3, [1, null]],
  ['exist for a frame that the filter hides', { filter: 'kept', order: 'sequence' }, 2, [1, 3]],
])('adjacent frames %s', (_, view, frameIndex, [previousIndex, nextIndex]) => {
  expect(findAdjacentFrames(buildSelection(), view, frameIndex)).toEqual({
    previousIndex,
    nextIndex,
  });
});
