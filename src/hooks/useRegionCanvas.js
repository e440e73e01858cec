import { getFullRegion } from '../core/region/region';
import { useMeasuredSize } from './useLayout';
import { useViewport } from './useViewport';

/** Leaves room to grab a handle at the frame's edge. */
export const CANVAS_PADDING = 20;

/** The region editor's zoom. The screen holds it, because a rotation remounts the canvas. */
export function useRegionCanvas(source) {
  const [size, onLayout] = useMeasuredSize();
  const initialRegion = getFullRegion(source);
  return {
    ...useViewport({ frame: source, size, padding: CANVAS_PADDING, initialRegion }),
    onLayout,
  };
}
