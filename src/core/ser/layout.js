import { HEADER_SIZE } from './header';

export const TIMESTAMP_SIZE = 8;

export function getBytesPerPixel({ bitDepth }) {
  return bitDepth <= 8 ? 1 : 2;
}

export function hasByteOrder(capture) {
  return getBytesPerPixel(capture) === 2;
}

export function getRowSize(capture) {
  return capture.width * getBytesPerPixel(capture);
}

export function getFrameSize(capture) {
  return getRowSize(capture) * capture.height;
}

export function getFrameOffset(capture, frameIndex) {
  return HEADER_SIZE + frameIndex * getFrameSize(capture);
}

export function getTrailerOffset(capture) {
  return getFrameOffset(capture, capture.frameCount);
}

export function computeFileSize(capture) {
  const trailerSize = capture.hasTimestamps ? capture.frameCount * TIMESTAMP_SIZE : 0;
  return getTrailerOffset(capture) + trailerSize;
}
