import { MIN_SIDE, RECOMMENDED_REGION_SIDE } from '../../constants/limits';
import { clamp } from '../../utils/math';

// A region is `{ x, y, w, h }` in zero-based pixels. A frame is anything with width and height.

export function getFullRegion(frame) {
  'worklet';
  return { x: 0, y: 0, w: frame.width, h: frame.height };
}

export function areRegionsEqual(first, second) {
  'worklet';
  return (
    first.x === second.x && first.y === second.y && first.w === second.w && first.h === second.h
  );
}

export function isFullRegion(region, frame) {
  'worklet';
  return areRegionsEqual(region, getFullRegion(frame));
}

function expandSpan(start, length, frameLength) {
  const size = Math.min(frameLength, Math.max(Math.ceil(length), RECOMMENDED_REGION_SIDE));
  return [clamp(Math.floor(start + (length - size) / 2), 0, frameLength - size), size];
}

/** Grows `rectangle` about its center to the recommended size and shifts it inside the frame. */
export function expandToRegion(rectangle, frame) {
  const [x, w] = expandSpan(rectangle.x, rectangle.w, frame.width);
  const [y, h] = expandSpan(rectangle.y, rectangle.h, frame.height);
  return { x, y, w, h };
}

export function getCenterRegion(frame) {
  const { width, height } = frame;
  return expandToRegion({ x: width / 4, y: height / 4, w: width / 2, h: height / 2 }, frame);
}

export function moveRegion(region, deltaX, deltaY, frame) {
  'worklet';
  return {
    x: clamp(region.x + Math.round(deltaX), 0, frame.width - region.w),
    y: clamp(region.y + Math.round(deltaY), 0, frame.height - region.h),
    w: region.w,
    h: region.h,
  };
}

function resizeSpan(start, length, side, delta, frameLength) {
  'worklet';
  const end = start + length;
  const nextStart = side < 0 ? clamp(start + Math.round(delta), 0, end - MIN_SIDE) : start;
  const nextEnd = side > 0 ? clamp(end + Math.round(delta), start + MIN_SIDE, frameLength) : end;
  return [nextStart, nextEnd - nextStart];
}

/** `handle.sideX` and `handle.sideY` are -1 for the start edge, 1 for the end edge, or 0. */
export function resizeRegion(region, handle, deltaX, deltaY, frame) {
  'worklet';
  const [x, w] = resizeSpan(region.x, region.w, handle.sideX, deltaX, frame.width);
  const [y, h] = resizeSpan(region.y, region.h, handle.sideY, deltaY, frame.height);
  return { x, y, w, h };
}
