import { MAX_REVIEW_COUNT, MAX_SOURCE_BYTES } from '../../constants/limits';
import { AppError } from '../../utils/errors';

// The library is the one stored record: all reviews, their sources and the latest export.

export const SCHEMA_VERSION = 1;

export const EMPTY_LIBRARY = {
  schemaVersion: SCHEMA_VERSION,
  reviews: [],
  sources: [],
  latestExport: null,
};

export function findReview(library, reviewId) {
  return library.reviews.find(review => review.id === reviewId);
}

export function findSource(library, review) {
  return library.sources.find(source => source.id === review.sourceId);
}

/** Returns `{ review, source }`, or throws if the review was deleted. */
export function getReviewWithSource(library, reviewId) {
  const review = findReview(library, reviewId);
  if (!review) {
    throw new AppError('reviewMissing', { reviewId });
  }
  return { review, source: findSource(library, review) };
}

export function computeSourceBytes(library) {
  return library.sources.reduce((sum, source) => sum + source.sizeBytes, 0);
}

/** Throws unless one more review, with `addedBytes` of new source data, fits both quotas. */
export function assertWithinQuota(library, addedBytes) {
  if (library.reviews.length >= MAX_REVIEW_COUNT) {
    throw new AppError('reviewLimit');
  }
  const availableBytes = MAX_SOURCE_BYTES - computeSourceBytes(library);
  if (addedBytes > availableBytes) {
    throw new AppError('sourceLimit', { addedBytes, availableBytes });
  }
}

function changeReferenceCount(sources, sourceId, change) {
  return sources
    .map(source =>
      source.id === sourceId ? { ...source, refCount: source.refCount + change } : source,
    )
    .filter(source => source.refCount > 0);
}

function discardExportOf(reviewId, latestExport) {
  return latestExport?.reviewId === reviewId ? null : latestExport;
}

/** `newSource` has a refCount of 0; it is omitted when the review shares a stored source. */
export function addReview(library, review, newSource) {
  assertWithinQuota(library, newSource?.sizeBytes ?? 0);
  const sources = newSource ? [...library.sources, newSource] : library.sources;
  return {
    ...library,
    reviews: [review, ...library.reviews],
    sources: changeReferenceCount(sources, review.sourceId, 1),
  };
}

export function removeReview(library, reviewId) {
  const { review } = getReviewWithSource(library, reviewId);
  return {
    ...library,
    reviews: library.reviews.filter(({ id }) => id !== reviewId),
    sources: changeReferenceCount(library.sources, review.sourceId, -1),
    latestExport: discardExportOf(reviewId, library.latestExport),
  };
}

/** Sets fields that appear in no export, and leaves the modification time alone. */
export function patchReview(library, reviewId, fields) {
  return {
    ...library,
    reviews: library.reviews.map(review =>
      review.id === reviewId ? { ...review, ...fields } : review,
    ),
  };
}

/** Records a change to a review, which makes its export stale. */
export function reviseReview(library, reviewId, fields, timestamp) {
  const { review } = getReviewWithSource(library, reviewId);
  const revision = review.revision + 1;
  return {
    ...patchReview(library, reviewId, { ...fields, revision, updatedAt: timestamp }),
    latestExport: discardExportOf(reviewId, library.latestExport),
  };
}

/** Throws if the review changed after `revision`, from which the export was built. */
export function attachExport(library, exportRecord, revision) {
  if (getReviewWithSource(library, exportRecord.reviewId).review.revision !== revision) {
    throw new AppError('exportStale');
  }
  return { ...library, latestExport: exportRecord };
}

export function findExport(library, reviewId) {
  return library.latestExport?.reviewId === reviewId ? library.latestExport : null;
}
