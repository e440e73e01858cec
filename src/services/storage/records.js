import * as v from 'valibot';
import { SCHEMA_VERSION } from '../../core/review/library';
import { AppError } from '../../utils/errors';

// The stored format. docs/architecture.md describes each field.

const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const ticks = v.pipe(v.string(), v.regex(/^-?\d+$/));

const sourceSchema = v.object({
  id: v.string(),
  fileName: v.string(),
  localPath: v.string(),
  sizeBytes: count,
  refCount: count,
  fileId: v.string(),
  colorId: count,
  endianFlag: v.number(),
  width: count,
  height: count,
  bitDepth: count,
  frameCount: count,
  hasTimestamps: v.boolean(),
  observer: v.string(),
  instrument: v.string(),
  telescope: v.string(),
  dateTime: ticks,
  dateTimeUtc: ticks,
});

const reviewSchema = v.object({
  id: v.string(),
  name: v.string(),
  sourceId: v.string(),
  createdAt: timestamp,
  updatedAt: timestamp,
  revision: count,
  isSample: v.boolean(),
  state: v.picklist(['unconfirmed', 'ready']),
  byteOrder: v.nullable(v.picklist(['little', 'big'])),
  keepPercent: count,
  region: v.object({ x: count, y: count, w: count, h: count }),
  reduceNoise: v.boolean(),
  cropExport: v.boolean(),
  includeTimestamps: v.boolean(),
  notes: v.string(),
  scoresPath: v.nullable(v.string()),
  bestFrameIndex: v.nullable(count),
  noiseRatio: v.nullable(v.number()),
  isNoiseNoticeDismissed: v.boolean(),
  manualDecisions: v.object({ kept: v.array(count), dropped: v.array(count) }),
  keptCount: count,
});

const exportSchema = v.object({
  id: v.string(),
  reviewId: v.string(),
  createdAt: timestamp,
  zipPath: v.string(),
  zipBytes: count,
  files: v.array(v.object({ name: v.string(), bytes: count, sha256: v.string() })),
});

const librarySchema = v.pipe(
  v.object({
    schemaVersion: v.literal(SCHEMA_VERSION),
    reviews: v.array(reviewSchema),
    sources: v.array(sourceSchema),
    latestExport: v.nullable(exportSchema),
  }),
  v.check(
    ({ reviews, sources }) =>
      reviews.every(review => sources.some(source => source.id === review.sourceId)),
    'A review has a sourceId that matches no source',
  ),
  // A refCount that is too low would let a delete remove a source that another review uses.
  v.check(
    ({ reviews, sources }) =>
      sources.every(
        ({ id, refCount }) => refCount === reviews.filter(review => review.sourceId === id).length,
      ),
    'A source has a refCount that differs from its number of reviews',
  ),
);

export function parseLibrary(text) {
  let record;
  try {
    record = JSON.parse(text);
    return v.parse(librarySchema, record);
  } catch (error) {
    const code = record?.schemaVersion > SCHEMA_VERSION ? 'libraryTooNew' : 'libraryUnreadable';
    throw new AppError(code, {}, error);
  }
}

export function serializeScores(scores) {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, scores });
}

export function parseScores(text, frameCount) {
  const scoresSchema = v.object({
    schemaVersion: v.literal(SCHEMA_VERSION),
    scores: v.pipe(v.array(v.number()), v.length(frameCount)),
  });
  return v.parse(scoresSchema, JSON.parse(text)).scores;
}
