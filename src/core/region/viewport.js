import { clamp } from '../../utils/math';
import { getFullRegion } from './region';

// A viewport `{ scale, x, y }` maps a frame pixel p to the point p * scale + (x, y).
// A stage `{ frame, width, height, padding }` is the area, in points, that shows the frame.

/** Points per pixel at which one pixel is an easy touch target. */
const MAX_SCALE = 24;

export function projectRegion(region, viewport) {
  'worklet';
  return {
    x: region.x * viewport.scale + viewport.x,
    y: region.y * viewport.scale + viewport.y,
    w: region.w * viewport.scale,
    h: region.h * viewport.scale,
  };
}

function computeFitScale(region, stage) {
  'worklet';
  return Math.min(
    Math.max(1, stage.width - 2 * stage.padding) / region.w,
    Math.max(1, stage.height - 2 * stage.padding) / region.h,
  );
}

function clampScale(scale, stage) {
  'worklet';
  const minScale = computeFitScale(getFullRegion(stage.frame), stage);
  return clamp(scale, minScale, Math.max(MAX_SCALE, 2 * minScale));
}

function clampOffset(offset, contentLength, stageLength, padding) {
  'worklet';
  return contentLength <= stageLength - 2 * padding
    ? (stageLength - contentLength) / 2
    : clamp(offset, stageLength - padding - contentLength, padding);
}

function createViewport(scale, x, y, stage) {
  'worklet';
  return {
    scale,
    x: clampOffset(x, stage.frame.width * scale, stage.width, stage.padding),
    y: clampOffset(y, stage.frame.height * scale, stage.height, stage.padding),
  };
}

export function fitViewport(region, stage) {
  'worklet';
  const scale = clampScale(computeFitScale(region, stage), stage);
  const x = stage.width / 2 - (region.x + region.w / 2) * scale;
  const y = stage.height / 2 - (region.y + region.h / 2) * scale;
  return createViewport(scale, x, y, stage);
}

export function panViewport(viewport, deltaX, deltaY, stage) {
  'worklet';
  return createViewport(viewport.scale, viewport.x + deltaX, viewport.y + deltaY, stage);
}

/** Multiplies the scale by `factor`, keeping the pixel under `focalPoint` in place. */
export function zoomViewport(viewport, factor, focalPoint, stage) {
  'worklet';
  const scale = clampScale(viewport.scale * factor, stage);
  const ratio = scale / viewport.scale;
  const x = focalPoint.x - (focalPoint.x - viewport.x) * ratio;
  const y = focalPoint.y - (focalPoint.y - viewport.y) * ratio;
  return createViewport(scale, x, y, stage);
}

function isWholeFrameVisible(viewport, stage) {
  'worklet';
  return viewport.scale <= computeFitScale(getFullRegion(stage.frame), stage) * 1.01;
}

/** Zooms in on `focalPoint` when the whole frame is visible, and otherwise shows the whole frame. */
export function toggleViewportZoom(viewport, focalPoint, stage) {
  'worklet';
  return isWholeFrameVisible(viewport, stage)
    ? zoomViewport(viewport, 3, focalPoint, stage)
    : fitViewport(getFullRegion(stage.frame), stage);
}

/** Keeps the zoom and the middle of the view, or the whole frame, when the stage changes size. */
export function resizeViewport(viewport, previousStage, stage) {
  if (isWholeFrameVisible(viewport, previousStage)) {
    return fitViewport(getFullRegion(stage.frame), stage);
  }
  const x = viewport.x + (stage.width - previousStage.width) / 2;
  const y = viewport.y + (stage.height - previousStage.height) / 2;
  return createViewport(clampScale(viewport.scale, stage), x, y, stage);
}

/** Returns whether any part of `region` is on the stage. */
export function isRegionInView(region, viewport, stage) {
  const { x, y, w, h } = projectRegion(region, viewport);
  return x < stage.width && y < stage.height && x + w > 0 && y + h > 0;
}
