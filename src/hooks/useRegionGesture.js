import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findHandle } from '../core/region/handles';
import {
  areRegionsEqual,
  getFullRegion,
  isFullRegion,
  moveRegion,
  resizeRegion,
} from '../core/region/region';
import { fitViewport, isRegionInView, panViewport, projectRegion } from '../core/region/viewport';
import { addZoomGestures } from './useViewport';

/** Points a finger travels before a drag starts: more than a tap slips, less than starts a scroll. */
const DRAG_THRESHOLD = 6;

/** Returns the drag that a touch at `point` starts, or null if the touch pans the picture. */
function startDrag(point, region, viewport, stage) {
  'worklet';
  const handle = findHandle(point, projectRegion(region, viewport), stage);
  const isMove = handle !== null && handle.sideX === 0 && handle.sideY === 0;
  return handle === null || (isMove && isFullRegion(region, stage.frame))
    ? null
    : { point, region, handle, isMove };
}

function continueDrag(drag, point, scale, frame) {
  'worklet';
  const deltaX = (point.x - drag.point.x) / scale;
  const deltaY = (point.y - drag.point.y) / scale;
  return drag.isMove
    ? moveRegion(drag.region, deltaX, deltaY, frame)
    : resizeRegion(drag.region, drag.handle, deltaX, deltaY, frame);
}

/**
 * One finger moves or resizes the region, or pans from outside it; two fingers zoom and pan.
 * `liveRegion` follows the finger on the UI thread, and `onChange` receives each new value.
 */
export function useRegionGesture({ region, viewport, stage, onChange }) {
  const liveRegion = useSharedValue(region);
  const activeDrag = useSharedValue(null);
  const draggedRegions = useRef(new WeakSet());

  const reportRegion = useCallback(
    draggedRegion => {
      draggedRegions.current.add(draggedRegion);
      onChange(draggedRegion);
    },
    [onChange],
  );

  // A dragged value comes back through React late, and must not pull the region backward.
  const followRegion = useEffectEvent(() => {
    if (!draggedRegions.current.has(region)) {
      liveRegion.set(region);
      // Any write to the viewport cancels its running animation, such as a preset's zoom out.
      if (!isRegionInView(region, viewport.get(), stage)) {
        viewport.set(fitViewport(getFullRegion(stage.frame), stage));
      }
    }
  });
  useEffect(() => followRegion(), [region]);

  const gesture = useMemo(() => {
    function updateRegion(nextRegion) {
      'worklet';
      if (!areRegionsEqual(nextRegion, liveRegion.get())) {
        liveRegion.set(nextRegion);
        scheduleOnRN(reportRegion, nextRegion);
      }
    }

    const pan = Gesture.Pan()
      .minDistance(DRAG_THRESHOLD)
      .averageTouches(true)
      .onBegin(({ x, y }) => {
        activeDrag.set(startDrag({ x, y }, liveRegion.get(), viewport.get(), stage));
      })
      .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
        const drag = activeDrag.get();
        if (drag === null) {
          viewport.set(panViewport(viewport.get(), changeX, changeY, stage));
        } else if (numberOfPointers > 1) {
          activeDrag.set(null);
        } else {
          updateRegion(continueDrag(drag, { x, y }, viewport.get().scale, stage.frame));
        }
      });
    return addZoomGestures(pan, viewport, stage);
  }, [activeDrag, liveRegion, reportRegion, stage, viewport]);

  return { liveRegion, gesture };
}
