import { computeChartBars } from '../../../src/core/scoring/chart';
import { rankFrames } from '../../../src/core/scoring/ranking';
import { selectFrames } from '../../../src/core/scoring/selection';
import { createIndices } from '../../../src/utils/math';

function computeBars(scores, maxBarCount, frameIndices = createIndices(scores.length)) {
  const settings = { keepPercent: 25, manualDecisions: { kept: [], dropped: [] } };
  return computeChartBars(selectFrames(rankFrames(scores), settings), frameIndices, maxBarCount);
}

const getLevels = bars => bars.map(bar => bar.level);

test('levels span the lowest score to the best, in the listed order', () => {
  expect(getLevels(computeBars([6, 4, 8], 10, [2, 0, 1]))).toEqual([1, 0.5, 0]);
});

test('a bar of several frames has their mean level and their kept share', () => {
  expect(computeBars([8, 6, 6, 4], 2)).toEqual([
    { level: 0.75, keptFraction: 0.5 },
    { level: 0.25, keptFraction: 0 },
  ]);
});

test('6,000 frames draw no more than the maximum number of bars', () => {
  expect(computeBars(createIndices(6000), 97)).toHaveLength(97);
});

test.each([
  [[3, 3], 1],
  [[0, 0], 0],
])('the equal scores %j all have level %i', (scores, level) => {
  expect(getLevels(computeBars(scores, 10))).toEqual([level, level]);
});

test('rounding never takes a level outside 0 to 1', () => {
  expect(getLevels(computeBars([0.1, 0.1, 0.1, 0.03, 0.03, 0.03], 2))).toEqual([1, 0]);
});

test('an empty list has no bars', () => {
  expect(computeBars([1, 2], 10, [])).toEqual([]);
});
