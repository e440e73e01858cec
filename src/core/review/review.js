import { MAX_NAME_LENGTH } from '../../constants/limits';
import { areRegionsEqual, getFullRegion } from '../region/region';
import { computeKeepCount, selectFrames } from '../scoring/selection';

const DEFAULT_KEEP_PERCENT = 30;

/** Trims `text` and cuts it to `maxLength` UTF-16 units without splitting a surrogate pair. */
function truncateName(text, maxLength) {
  return text
    .trim()
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

export function isValidName(name) {
  const { length } = name.trim();
  return length >= 1 && length <= MAX_NAME_LENGTH;
}

export function appendNameSuffix(name, suffix) {
  return truncateName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}

export function createReview({ id, source, isSample, timestamp }) {
  const baseName = source.fileName.replace(/\.ser$/i, '').trim() || source.fileName;
  return {
    id,
    name: truncateName(baseName, MAX_NAME_LENGTH),
    sourceId: source.id,
    createdAt: timestamp,
    updatedAt: timestamp,
    revision: 0,
    isSample,
    state: 'unconfirmed',
    byteOrder: null,
    keepPercent: DEFAULT_KEEP_PERCENT,
    region: getFullRegion(source),
    reduceNoise: false,
    cropExport: false,
    includeTimestamps: source.hasTimestamps,
    notes: '',
    scoresPath: null,
    bestFrameIndex: null,
    noiseRatio: null,
    isNoiseNoticeDismissed: false,
    manualDecisions: { kept: [], dropped: [] },
    keptCount: 0,
  };
}

export function getSettings(review) {
  const { byteOrder, keepPercent, region, reduceNoise, cropExport, includeTimestamps } = review;
  return { byteOrder, keepPercent, region, reduceNoise, cropExport, includeTimestamps };
}

export function getPixelFormat(source, { byteOrder }) {
  return { bitDepth: source.bitDepth, byteOrder };
}

/**
 * Returns what saving `settings` takes: 'rescore' (read the capture again), 'reselect' (reuse the
 * scores), 'exportOptions' (keep the decisions too) or 'none'.
 */
export function classifySettingsChange(review, settings) {
  const hasChanged = name => review[name] !== settings[name];
  if (
    !areRegionsEqual(review.region, settings.region) ||
    hasChanged('byteOrder') ||
    hasChanged('reduceNoise')
  ) {
    return 'rescore';
  }
  if (hasChanged('keepPercent')) {
    return 'reselect';
  }
  return hasChanged('cropExport') || hasChanged('includeTimestamps') ? 'exportOptions' : 'none';
}

export function countManualDecisions({ manualDecisions }) {
  return manualDecisions.kept.length + manualDecisions.dropped.length;
}

/** Returns the review fields of a selection by rank alone. */
export function resetDecisions(frameCount, keepPercent) {
  return {
    manualDecisions: { kept: [], dropped: [] },
    keptCount: computeKeepCount(frameCount, keepPercent),
  };
}

/** Returns the review fields after an analysis with `settingsChanges` produced `results`. */
export function applyAnalysis(review, source, settingsChanges, results) {
  const settings = { ...getSettings(review), ...settingsChanges };
  // Replacing an unreadable scores file reproduces the same scores, so the decisions still hold.
  const keepsDecisions =
    review.state === 'ready' &&
    ['none', 'exportOptions'].includes(classifySettingsChange(review, settings));
  return {
    ...settings,
    ...results,
    ...(!keepsDecisions && resetDecisions(source.frameCount, settings.keepPercent)),
    state: 'ready',
    isNoiseNoticeDismissed: false,
  };
}

/** Returns the review fields after a toggle. The frame stays manual even when toggled back. */
export function toggleDecision(review, ranking, frameIndex) {
  const wasKept = selectFrames(ranking, review).keepFlags[frameIndex] === 1;
  const kept = review.manualDecisions.kept.filter(index => index !== frameIndex);
  const dropped = review.manualDecisions.dropped.filter(index => index !== frameIndex);
  (wasKept ? dropped : kept).push(frameIndex);
  return { manualDecisions: { kept, dropped }, keptCount: review.keptCount + (wasKept ? -1 : 1) };
}
