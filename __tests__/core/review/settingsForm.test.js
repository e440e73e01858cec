import {
  formatRegionFields,
  parseKeepPercentField,
  parseRegionFields,
} from '../../../src/core/review/settingsForm';

const FRAME = { width: 640, height: 480 };
const TEXTS = { x: '100', y: '50', w: '200', h: '100' };

test.each([
  { x: 0, y: 0, w: 640, h: 480 },
  { x: 632, y: 472, w: 8, h: 8 },
])('the fields of %j parse back to it', region => {
  expect(parseRegionFields(formatRegionFields(region), FRAME)).toEqual({ region, errors: {} });
});

test.each([
  ['x', '633', 0, 632],
  ['x', '-1', 0, 632],
  ['y', '473', 0, 472],
  ['w', '7', 8, 540],
  ['w', '541', 8, 540],
  ['h', '431', 8, 430],
  ['h', '', 8, 430],
])('%s = %j reports the range %i to %i at that field alone', (name, text, min, max) => {
  expect(parseRegionFields({ ...TEXTS, [name]: text }, FRAME)).toEqual({
    region: null,
    errors: { [name]: { min, max } },
  });
});

test.each([
  ['1', 1],
  ['100', 100],
  [' 07 ', 7],
])('keep percent %j is %i', (text, value) => {
  expect(parseKeepPercentField(text)).toEqual({ value });
});

test.each(['0', '101', '', '2.5', '1e1', '0x10', 'ten'])('keep percent %j is refused', text => {
  expect(parseKeepPercentField(text)).toEqual({ error: { min: 1, max: 100 } });
});
