import {
  buildTrailer,
  convertTicksToDate,
  getCaptureTime,
  parseTrailer,
} from '../../../src/core/ser/timestamps';

const YEAR_2000_TICKS = '630822816000000000';

test.each([
  ['-1', null],
  ['0', null],
  [YEAR_2000_TICKS, new Date('2000-01-01T00:00:00.000Z')],
  ['3155378975999999999', new Date('9999-12-31T23:59:59.999Z')],
  ['3155378976000000000', null],
])('%s ticks convert to %p', (ticks, expectedDate) => {
  expect(convertTicksToDate(ticks)).toEqual(expectedDate);
});

test.each([
  ['UTC when both are recorded', { dateTime: '1', dateTimeUtc: YEAR_2000_TICKS }, true],
  ['local when UTC is missing', { dateTime: YEAR_2000_TICKS, dateTimeUtc: '0' }, false],
])('the capture time is %s', (_, header, isUtc) => {
  expect(getCaptureTime(header)).toEqual({ date: new Date('2000-01-01T00:00:00Z'), isUtc });
});

test('a trailer keeps ticks that a Number would round', () => {
  const timestamps = ['639153450301234567', '-1', '0'];
  expect(parseTrailer(buildTrailer(timestamps))).toEqual(timestamps);
});
