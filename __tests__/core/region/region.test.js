import fc from 'fast-check';
import {
  expandToRegion,
  getCenterRegion,
  getFullRegion,
  moveRegion,
  resizeRegion,
} from '../../../src/core/region/region';
import { assertProperty } from '../../support/assertProperty';

const FRAME = { width: 640, height: 480 };
const REGION = { x: 100, y: 50, w: 200, h: 100 };

const anySide = fc.integer({ min: 8, max: 2048 });
const anyFrame = fc.record({ width: anySide, height: anySide });
const anyDelta = fc.integer({ min: -21000, max: 21000 }).map(value => value / 7);
const anyEdge = fc.constantFrom(-1, 0, 1);

function expectValidRegion({ x, y, w, h }, frame) {
  const margins = [x, y, w - 8, h - 8, frame.width - x - w, frame.height - y - h];
  expect(margins.filter(margin => !Number.isInteger(margin) || margin < 0)).toEqual([]);
}

test('no sequence of moves and resizes yields an invalid region', () => {
  const anyGesture = fc.tuple(anyEdge, anyEdge, anyDelta, anyDelta);
  assertProperty(anyFrame, fc.array(anyGesture), (frame, gestures) => {
    let region = getFullRegion(frame);
    for (const [sideX, sideY, deltaX, deltaY] of gestures) {
      region =
        sideX || sideY
          ? resizeRegion(region, { sideX, sideY }, deltaX, deltaY, frame)
          : moveRegion(region, deltaX, deltaY, frame);
      expectValidRegion(region, frame);
    }
  });
});

test('Center is valid in any frame', () => {
  assertProperty(anyFrame, frame => expectValidRegion(getCenterRegion(frame), frame));
});

test('any rectangle expands to a valid region', () => {
  const anyRectangle = fc.record({ x: anyDelta, y: anyDelta, w: fc.nat(3000), h: fc.nat(3000) });
  assertProperty(anyFrame, anyRectangle, (frame, rectangle) =>
    expectValidRegion(expandToRegion(rectangle, frame), frame),
  );
});

test.each([
  ['half of each side', 640, 480, { x: 160, y: 120, w: 320, h: 240 }],
  ['at least 192 px', 256, 256, { x: 32, y: 32, w: 192, h: 192 }],
  ['the whole of a shorter side', 2048, 8, { x: 512, y: 0, w: 1024, h: 8 }],
])('Center is %s', (_, width, height, expectedRegion) => {
  expect(getCenterRegion({ width, height })).toEqual(expectedRegion);
});

test('a move stops at the edge and keeps the size', () => {
  expect(moveRegion(REGION, 900, -10.4, FRAME)).toEqual({ ...REGION, x: 440, y: 40 });
});

test('a corner handle moves its two edges and no other', () => {
  const expectedRegion = { x: 90, y: 50, w: 210, h: 120 };
  expect(resizeRegion(REGION, { sideX: -1, sideY: 1 }, -10, 20, FRAME)).toEqual(expectedRegion);
});

test('an edge dragged past the opposite one stops 8 px before it', () => {
  const expectedRegion = { ...REGION, x: 292, w: 8 };
  expect(resizeRegion(REGION, { sideX: -1, sideY: 0 }, 500, 30, FRAME)).toEqual(expectedRegion);
});
