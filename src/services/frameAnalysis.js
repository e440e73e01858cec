import pMap from 'p-map';
import { getFullRegion } from '../core/region/region';
import { fitTargetRegion, locateTarget, planTargetSearch } from '../core/region/target';
import { getPixelFormat } from '../core/review/review';
import { measureRegion } from '../core/scoring/regionQuality';
import { computeScore, computeScoringOffsets } from '../core/scoring/score';
import { throwIfAborted } from '../utils/errors';
import { createIndices } from '../utils/math';
import { readRegionRows } from './captureReader';

/** Native reads overlap with JavaScript work on the frames that have already arrived. */
const READ_CONCURRENCY = 2;

export function createFrameAnalysis(fileStore) {
  function mapFrames(source, { frameIndices, region, rowOffsets, signal }, mapRows) {
    const mapFrame = async frameIndex => {
      const rows = await readRegionRows(fileStore, source, { frameIndex, region, rowOffsets });
      throwIfAborted(signal);
      return mapRows(rows);
    };
    return pMap(frameIndices, mapFrame, { concurrency: READ_CONCURRENCY });
  }

  function scoreFrames(source, settings, { signal, onProgress = () => {} }) {
    const { region, reduceNoise } = settings;
    const pixelFormat = getPixelFormat(source, settings);
    const { columnOffsets, rowOffsets } = computeScoringOffsets(region, reduceNoise);
    const frameIndices = createIndices(source.frameCount);
    let doneCount = 0;
    return mapFrames(source, { frameIndices, region, rowOffsets, signal }, rows => {
      const score = computeScore(rows, pixelFormat, columnOffsets, reduceNoise);
      onProgress(++doneCount);
      return score;
    });
  }

  /** Returns the result of measureRegion for `settings.region` in one frame. */
  async function measureFrame(source, settings, frameIndex) {
    const { region } = settings;
    const rows = await readRegionRows(fileStore, source, { frameIndex, region });
    return measureRegion(rows, getPixelFormat(source, settings), region);
  }

  /** Returns the result of fitTargetRegion for frames spread through the capture. */
  async function findTargetRegion(source, settings) {
    const plan = planTargetSearch(source);
    const pixelFormat = getPixelFormat(source, settings);
    const detections = await mapFrames(source, { ...plan, region: getFullRegion(source) }, rows =>
      locateTarget(rows, pixelFormat, plan),
    );
    return fitTargetRegion(detections, source);
  }

  return { scoreFrames, measureFrame, findTargetRegion };
}
