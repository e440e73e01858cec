import {
  EMPTY_LIBRARY,
  addReview,
  assertWithinQuota,
  attachExport,
  computeSourceBytes,
  findExport,
  patchReview,
  removeReview,
  reviseReview,
} from '../../../src/core/review/library';
import { createIndices } from '../../../src/utils/math';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';
const EXPORT_RECORD = { id: 'export', reviewId: 0 };

/** Returns a library of reviews with the ids 0, 1, …, which share one source of 1,000 bytes. */
function buildLibrary(reviewCount) {
  const source = { id: 'source', sizeBytes: 1000, refCount: 0 };
  return createIndices(reviewCount).reduce(
    (library, id) =>
      addReview(library, { id, sourceId: 'source', revision: 0 }, id ? null : source),
    EMPTY_LIBRARY,
  );
}

test('a shared source counts once toward the quota', () => {
  expect(computeSourceBytes(buildLibrary(3))).toBe(1000);
});

test('the 24th review is added, and the 25th is refused', () => {
  expect(buildLibrary(24).reviews).toHaveLength(24);
  expect(() => buildLibrary(25)).toThrow('reviewLimit');
});

test('sources may total exactly 1 GiB, and not one byte more', () => {
  expect(() => assertWithinQuota(buildLibrary(1), 2 ** 30 - 1000)).not.toThrow();
  expect(() => assertWithinQuota(buildLibrary(1), 2 ** 30 - 999)).toThrow('sourceLimit');
});

test.each([
  [
    'discarded when its review is revised',
    library => reviseReview(library, 0, {}, TIMESTAMP),
    null,
  ],
  ['discarded when its review is removed', library => removeReview(library, 0), null],
  ['kept when its review is patched', library => patchReview(library, 0, {}), EXPORT_RECORD],
  [
    'kept when another review is revised',
    library => reviseReview(library, 1, {}, TIMESTAMP),
    EXPORT_RECORD,
  ],
])('an export is %s', (_, update, expectedRecord) => {
  const library = attachExport(buildLibrary(2), EXPORT_RECORD, 0);
  expect(findExport(update(library), 0)).toBe(expectedRecord);
});

test('an export of an earlier revision is not attached', () => {
  const library = reviseReview(buildLibrary(1), 0, {}, TIMESTAMP);
  expect(() => attachExport(library, EXPORT_RECORD, 0)).toThrow('exportStale');
});
