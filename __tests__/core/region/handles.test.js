import { findHandle, getHandleBox } from '../../../src/core/region/handles';

const SIDES = [-1, 0, 1].flatMap(sideY => [-1, 0, 1].map(sideX => ({ sideX, sideY })));
const STAGE = { width: 400, height: 300 };
const RECTANGLE = { x: 100, y: 100, w: 200, h: 150 };

test.each([
  ['a large region', RECTANGLE],
  ['a region of one point', { x: 20, y: 20, w: 1, h: 1 }],
])('all eight handles and the interior of %s can be touched', (_, rectangle) => {
  const { x, y, w, h } = getHandleBox(rectangle, STAGE);
  const touchHandle = ({ sideX, sideY }) =>
    findHandle({ x: x + ((sideX + 1) * w) / 2, y: y + ((sideY + 1) * h) / 2 }, rectangle, STAGE);
  expect(SIDES.map(touchHandle)).toEqual(SIDES);
});

test('an edge responds across 44 points, along its whole length', () => {
  const handles = [73, 74, 118, 119].map(x => findHandle({ x, y: 130 }, RECTANGLE, STAGE));
  expect(handles.map(handle => handle && handle.sideX)).toEqual([null, -1, -1, 0]);
});

test.each([
  [
    { x: 20, y: 20, w: 4, h: 4 },
    { x: 12, y: 12, w: 72, h: 72 },
  ],
  [
    { x: 376, y: 276, w: 4, h: 4 },
    { x: 316, y: 216, w: 72, h: 72 },
  ],
])('the handles of the small region %j stay on the stage', (rectangle, expectedBox) => {
  expect(getHandleBox(rectangle, STAGE)).toEqual(expectedBox);
});

test('a touch on a small region in a corner moves it', () => {
  const handle = findHandle({ x: 22, y: 22 }, { x: 20, y: 20, w: 4, h: 4 }, STAGE);
  expect(handle).toEqual({ sideX: 0, sideY: 0 });
});
