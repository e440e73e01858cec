import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import {
  fitViewport,
  resizeViewport,
  toggleViewportZoom,
  zoomViewport,
} from '../core/region/viewport';
import { TRANSITION_DURATION } from '../theme';

const TIMING = { duration: TRANSITION_DURATION };

function cropToStageShape({ x, y, w, h }, stage) {
  const aspectRatio = stage.width / stage.height || 1;
  const width = Math.min(w, h * aspectRatio);
  const height = width / aspectRatio;
  return { x: x + (w - width) / 2, y: y + (h - height) / 2, w: width, h: height };
}

/**
 * The zoom and position of a frame in a view of `size`, as a shared value on the UI thread.
 * It starts on `initialRegion`: all of it, or with `isInitiallyFilled` as much of its middle as
 * fills the view.
 */
export function useViewport({ frame, size, padding, initialRegion, isInitiallyFilled = false }) {
  const { width: frameWidth, height: frameHeight } = frame;
  const stage = useMemo(
    () => ({ frame: { width: frameWidth, height: frameHeight }, ...size, padding }),
    [frameWidth, frameHeight, size, padding],
  );
  const getInitialViewport = () =>
    fitViewport(isInitiallyFilled ? cropToStageShape(initialRegion, stage) : initialRegion, stage);
  const viewport = useSharedValue(getInitialViewport);

  const previousStageRef = useRef(stage);
  const adaptToStage = useEffectEvent(() => {
    const previousStage = previousStageRef.current;
    previousStageRef.current = stage;
    viewport.set(
      previousStage.width === 0
        ? getInitialViewport()
        : resizeViewport(viewport.get(), previousStage, stage),
    );
  });
  useEffect(() => adaptToStage(), [stage]);

  const animateTo = nextViewport => viewport.set(withTiming(nextViewport, TIMING));
  return {
    viewport,
    stage,
    showRegion: region => animateTo(fitViewport(region, stage)),
    showInitialView: () => animateTo(getInitialViewport()),
  };
}

/** Adds pinch and double-tap zoom to a view's `pan`. A drag or a pinch never counts as a tap. */
export function addZoomGestures(pan, viewport, stage) {
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    viewport.set(zoomViewport(viewport.get(), scaleChange, { x: focalX, y: focalY }, stage));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      viewport.set(withTiming(toggleViewportZoom(viewport.get(), { x, y }, stage), TIMING));
    });
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap);
}
