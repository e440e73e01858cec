import { findHandle, getHandleBox } from '../../../src/core/region/handles';

const SIDES = [-1, 0, 1].flatMap(sideY => [-1, 0, 1].map(sideX => ({ sideX, sideY })));
const RECTANGLE = { x: 100, y: 100, w: 200, h: 150 };

test.each([
  ['a large region', RECTANGLE],
  ['a region of one point', { x: 0, y: 0, w: 1, h: 1 }],
])('all eight handles and the interior of %s can be touched', (_, rectangle) => {
  const { x, y, w, h } = getHandleBox(rectangle);
  const touchHandle = ({ sideX, sideY }) =>
    findHandle({ x: x + ((sideX + 1) * w) / 2, y: y + ((sideY + 1) * h) / 2 }, rectangle);
  expect(SIDES.map(touchHandle)).toEqual(SIDES);
});

test('an edge responds across 44 points, along its whole length', () => {
  const handles = [73, 74, 118, 119].map(x => findHandle({ x, y: 130 }, RECTANGLE));
  expect(handles.map(handle => handle && handle.sideX)).toEqual([null, -1, -1, 0]);
});
