import { useDebounce } from 'use-debounce';
import { classifyRegion, isRegionTooSmall } from '../core/scoring/regionQuality';
import { useServices } from './useAppState';
import { useLatestResult } from './useLatestResult';

const MEASUREMENT_DELAY = 120;
const MAX_MEASUREMENT_DELAY = 400;

/** Returns the result of classifyRegion in one frame, or 'measuring' before the first result. */
export function useRegionQuality(source, settings, frameIndex) {
  const { frameAnalysis } = useServices();
  const { region, byteOrder, reduceNoise } = settings;
  const [key] = useDebounce(JSON.stringify([region, byteOrder, frameIndex]), MEASUREMENT_DELAY, {
    maxWait: MAX_MEASUREMENT_DELAY,
  });
  const { value } = useLatestResult(key, async () => ({
    measuredRegion: region,
    ...(await frameAnalysis.measureFrame(source, settings, frameIndex)),
  }));
  if (isRegionTooSmall(region)) {
    return 'tooSmall';
  }
  // A small region's noiseRatio is near 1 for any frame, and says nothing about a larger one.
  return value && !isRegionTooSmall(value.measuredRegion)
    ? classifyRegion({ region, reduceNoise, ...value })
    : 'measuring';
}
