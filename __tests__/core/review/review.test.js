import fc from 'fast-check';
import {
  appendNameSuffix,
  classifySettingsChange,
  createReview,
  getSettings,
  resetDecisions,
  toggleDecision,
} from '../../../src/core/review/review';
import { rankFrames } from '../../../src/core/scoring/ranking';
import { selectFrames } from '../../../src/core/scoring/selection';
import { assertProperty } from '../../support/assertProperty';

const SOURCE = { id: 's', fileName: 'Moon.ser', width: 64, height: 48, hasTimestamps: true };
const RANKING = rankFrames([5, 9, 1, 7, 3]);

const buildReview = sourceFields => ({
  ...createReview({ id: 'r', source: { ...SOURCE, ...sourceFields } }),
  ...resetDecisions(RANKING.scores.length, 30),
});

const applyToggles = frameIndices =>
  frameIndices.reduce(
    (review, frameIndex) => ({ ...review, ...toggleDecision(review, RANKING, frameIndex) }),
    buildReview(),
  );

test('a new review has the default settings and no byte order', () => {
  expect(getSettings(buildReview())).toEqual({
    byteOrder: null,
    keepPercent: 30,
    region: { x: 0, y: 0, w: 64, h: 48 },
    reduceNoise: false,
    cropExport: false,
    includeTimestamps: true,
  });
});

test.each([
  ['Mars 2.SER', 'Mars 2'],
  ['capture.bin', 'capture.bin'],
  ['.ser', '.ser'],
  [`${'a'.repeat(70)}.ser`, 'a'.repeat(60)],
  [`${'a'.repeat(59)}🌙.ser`, 'a'.repeat(59)],
])('the file %s names its review %s', (fileName, expectedName) => {
  expect(buildReview({ fileName }).name).toBe(expectedName);
});

test('a suffix shortens a name that would exceed 60 characters', () => {
  expect(appendNameSuffix('a'.repeat(60), ' copy')).toBe(`${'a'.repeat(55)} copy`);
});

test.each([
  [{ region: { x: 0, y: 0, w: 64, h: 48 } }, 'none'],
  [{ cropExport: true }, 'exportOptions'],
  [{ includeTimestamps: false }, 'exportOptions'],
  [{ keepPercent: 31, cropExport: true }, 'reselect'],
  [{ region: { x: 0, y: 0, w: 64, h: 47 }, keepPercent: 31 }, 'rescore'],
  [{ byteOrder: 'big' }, 'rescore'],
  [{ reduceNoise: true }, 'rescore'],
])('saving %j is classified as %s', (changes, expectedClass) => {
  const review = buildReview();
  expect(classifySettingsChange(review, { ...getSettings(review), ...changes })).toBe(
    expectedClass,
  );
});

test('a toggle drops a kept frame and keeps a dropped one', () => {
  expect(applyToggles([1, 2]).manualDecisions).toEqual({ kept: [2], dropped: [1] });
});

test('a frame toggled back stays manual', () => {
  expect(applyToggles([1, 1]).manualDecisions).toEqual({ kept: [1], dropped: [] });
});

test('keptCount equals the number of kept frames after any toggles', () => {
  assertProperty(fc.array(fc.nat(4)), frameIndices => {
    const review = applyToggles(frameIndices);
    expect(selectFrames(RANKING, review).keepFlags.filter(Boolean)).toHaveLength(review.keptCount);
  });
});
