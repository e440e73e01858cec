import { Buffer } from 'buffer';
import { buildCapture, buildSerHeader, hashToUnit } from '../../__tests__/support/captureBuilder';

/** A banded, drifting, noisy disc. */
export function buildPlanetCapture({ width = 640, height = 480, ...options } = {}) {
  const radius = Math.min(width, height) / 6;
  function getPixel({ x, y, frameIndex }) {
    const deltaX = (x - width * 0.55 - frameIndex) / radius;
    const deltaY = (y - height * 0.45) / (0.93 * radius);
    const limb = Math.max(0, 1 - deltaX ** 2 - deltaY ** 2) ** 0.35;
    const bands = 1 + 0.16 * hashToUnit(frameIndex) * Math.cos(11 * deltaY);
    return Math.round(limb * (110 * bands + 120 * hashToUnit(x, y, frameIndex)));
  }
  return buildCapture({ width, height, frameCount: 20, getPixel, ...options });
}

/** 2048×2048 frames that exceed the export limit when all are kept. They hold no detail. */
export function buildOversizedCapture() {
  const header = buildSerHeader({ width: 2048, height: 2048, frameCount: 32 });
  return Buffer.concat([header, Buffer.alloc(32 * 2048 * 2048, 40)]);
}
