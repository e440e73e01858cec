import { clamp } from '../../utils/math';

// Rectangles here are `{ x, y, w, h }` in points on a stage of `width` × `height` points.

/** Handles of a smaller region move outward to this size, so that all eight stay separate. */
const MIN_HANDLE_BOX_SIDE = 72;
/** Handles that have moved outward stay this far inside the stage. */
const STAGE_MARGIN = 12;
const OUTER_REACH = 26;
const INNER_REACH = 18;

function expandSpan(start, length, stageLength) {
  'worklet';
  const extraLength = Math.max(0, MIN_HANDLE_BOX_SIDE - length);
  const lastStart = stageLength - STAGE_MARGIN - MIN_HANDLE_BOX_SIDE;
  const visibleStart = clamp(start - extraLength / 2, STAGE_MARGIN, lastStart);
  return [clamp(visibleStart, start - extraLength, start), length + extraLength];
}

/** Returns the rectangle on which the handles sit. It contains `rectangle`. */
export function getHandleBox(rectangle, stage) {
  'worklet';
  const [x, w] = expandSpan(rectangle.x, rectangle.w, stage.width);
  const [y, h] = expandSpan(rectangle.y, rectangle.h, stage.height);
  return { x, y, w, h };
}

function findSide(position, start, length, stageLength) {
  'worklet';
  const [boxStart, boxLength] = expandSpan(start, length, stageLength);
  const offset = position - boxStart;
  if (offset < -OUTER_REACH || offset > boxLength + OUTER_REACH) {
    return null;
  }
  // At the stage's edge a small region lies close to its handles, and a touch on it still moves it.
  const isOnSmallRegion =
    length < 2 * INNER_REACH && position >= start && position <= start + length;
  if (isOnSmallRegion || (offset > INNER_REACH && offset < boxLength - INNER_REACH)) {
    return 0;
  }
  return offset <= INNER_REACH ? -1 : 1;
}

/**
 * Returns `{ sideX, sideY }` for a touch on the region (both 0 in its interior), or null outside.
 * An edge responds along its whole length, because zooming can move its handle off the screen.
 */
export function findHandle(point, rectangle, stage) {
  'worklet';
  const sideX = findSide(point.x, rectangle.x, rectangle.w, stage.width);
  const sideY = findSide(point.y, rectangle.y, rectangle.h, stage.height);
  return sideX === null || sideY === null ? null : { sideX, sideY };
}
