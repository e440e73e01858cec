// Rectangles here are `{ x, y, w, h }` in points on the screen.

/** Handles of a smaller region move outward to this size, so that all eight stay separate. */
const MIN_HANDLE_BOX_SIDE = 72;
const OUTER_REACH = 26;
const INNER_REACH = 18;

export function getHandleBox(rectangle) {
  'worklet';
  const w = Math.max(rectangle.w, MIN_HANDLE_BOX_SIDE);
  const h = Math.max(rectangle.h, MIN_HANDLE_BOX_SIDE);
  return { x: rectangle.x - (w - rectangle.w) / 2, y: rectangle.y - (h - rectangle.h) / 2, w, h };
}

function findSide(position, start, length) {
  'worklet';
  const offset = position - start;
  if (offset < -OUTER_REACH || offset > length + OUTER_REACH) {
    return null;
  }
  if (offset <= INNER_REACH) {
    return -1;
  }
  return offset >= length - INNER_REACH ? 1 : 0;
}

/**
 * Returns `{ sideX, sideY }` for a touch on the region (both 0 in its interior), or null outside.
 * An edge responds along its whole length, because zooming can move its handle off the screen.
 */
export function findHandle(point, rectangle) {
  'worklet';
  const box = getHandleBox(rectangle);
  const sideX = findSide(point.x, box.x, box.w);
  const sideY = findSide(point.y, box.y, box.h);
  return sideX === null || sideY === null ? null : { sideX, sideY };
}
