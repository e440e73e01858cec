import fc from 'fast-check';
import { getFullRegion } from '../../../src/core/region/region';
import {
  fitViewport,
  panViewport,
  projectRegion,
  toggleViewportZoom,
  zoomViewport,
} from '../../../src/core/region/viewport';
import { assertProperty } from '../../support/assertProperty';

const STAGE = { frame: { width: 640, height: 480 }, width: 340, height: 300, padding: 10 };
const WHOLE_FRAME = { scale: 0.5, x: 10, y: 30 };
const CENTER = { x: 170, y: 150 };

test('the whole frame fits inside the padding, centered', () => {
  expect(fitViewport(getFullRegion(STAGE.frame), STAGE)).toEqual(WHOLE_FRAME);
});

test('a fitted region fills the stage, centered', () => {
  const region = { x: 200, y: 200, w: 80, h: 40 };
  const expectedRectangle = { x: 10, y: 70, w: 320, h: 160 };
  expect(projectRegion(region, fitViewport(region, STAGE))).toEqual(expectedRectangle);
});

test('zooming keeps the pixel under the focal point', () => {
  const viewport = zoomViewport(WHOLE_FRAME, 4, { x: 110, y: 130 }, STAGE);
  const expectedRectangle = { x: 110, y: 130, w: 2, h: 2 };
  expect(projectRegion({ x: 200, y: 200, w: 1, h: 1 }, viewport)).toEqual(expectedRectangle);
});

test('zooming out stops at the whole frame', () => {
  expect(zoomViewport(WHOLE_FRAME, 0.1, { x: 0, y: 0 }, STAGE)).toEqual(WHOLE_FRAME);
});

test('the largest frame zooms to 24 points per pixel', () => {
  const stage = { ...STAGE, frame: { width: 2048, height: 2048 } };
  const viewport = fitViewport(getFullRegion(stage.frame), stage);
  expect(zoomViewport(viewport, 1000, CENTER, stage).scale).toBe(24);
});

test('panning stops at the edges of the frame', () => {
  const viewport = panViewport({ scale: 2, x: 0, y: 0 }, 5000, -5000, STAGE);
  expect(viewport).toEqual({ scale: 2, x: 10, y: -670 });
});

test('a double tap zooms in, and a second one shows the whole frame', () => {
  const zoomedViewport = toggleViewportZoom(WHOLE_FRAME, CENTER, STAGE);
  expect(zoomedViewport.scale).toBe(1.5);
  expect(toggleViewportZoom(zoomedViewport, CENTER, STAGE)).toEqual(WHOLE_FRAME);
});

test('a stage that has no size yet gives a finite viewport', () => {
  const viewport = fitViewport(getFullRegion(STAGE.frame), { ...STAGE, width: 0, height: 0 });
  expect(Object.values(viewport).filter(Number.isFinite)).toHaveLength(3);
});

test('no sequence of pinches and pans moves the frame off the center of the stage', () => {
  const anySide = fc.integer({ min: 8, max: 2048 });
  const anyOffset = fc.integer({ min: -5000, max: 5000 });
  const anyGesture = fc.tuple(fc.double({ min: 0, max: 50, noNaN: true }), anyOffset, anyOffset);
  assertProperty(anySide, anySide, fc.array(anyGesture), (width, height, gestures) => {
    const stage = { ...STAGE, frame: { width, height } };
    const fullRegion = getFullRegion(stage.frame);
    const viewport = gestures.reduce(
      (previous, [factor, x, y]) =>
        panViewport(zoomViewport(previous, factor, { x, y }, stage), y, x, stage),
      fitViewport(fullRegion, stage),
    );
    const { x, y, w, h } = projectRegion(fullRegion, viewport);
    const margins = [CENTER.x - x, x + w - CENTER.x, CENTER.y - y, y + h - CENTER.y];
    expect(Math.min(...margins)).toBeGreaterThan(0);
  });
});
