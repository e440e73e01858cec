import { GIB, KIB, MIB } from '../constants/limits';

// The app's text is English only, so numbers and dates follow one English locale.
const LOCALE = 'en-GB';
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

const BYTE_UNITS = [
  [GIB, 'GiB'],
  [MIB, 'MiB'],
  [KIB, 'KiB'],
];

const countFormat = new Intl.NumberFormat(LOCALE);
const timeFormat = new Intl.DateTimeFormat(LOCALE, { hour: '2-digit', minute: '2-digit' });
const dayFormat = new Intl.DateTimeFormat(LOCALE, { day: 'numeric', month: 'short' });
const FULL_DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' };
const fullDateFormat = new Intl.DateTimeFormat(LOCALE, FULL_DATE_OPTIONS);
const utcDateFormat = new Intl.DateTimeFormat(LOCALE, { ...FULL_DATE_OPTIONS, timeZone: 'UTC' });

export const formatCount = count => countFormat.format(count);

export const formatPercent = fraction => `${Math.round(fraction * 100)}%`;

export const formatPixelSize = (width, height) => `${width} × ${height} px`;

/** `roundsUp` keeps a size just over a limit from displaying as equal to the limit. */
export function formatBytes(byteCount, { roundsUp = false } = {}) {
  const [unitSize, unitName] = BYTE_UNITS.find(([size]) => byteCount >= size) ?? [1, 'B'];
  const value = byteCount / unitSize;
  const precision = unitSize > KIB && value < 100 ? 10 : 1;
  const round = roundsUp ? Math.ceil : Math.round;
  return `${round(value * precision) / precision} ${unitName}`;
}

/** `date` holds the recorded clock reading in its UTC fields, whichever zone that clock was in. */
export function formatCaptureTime({ date, isUtc }) {
  const time = date.toISOString().slice(11, 16);
  return `${utcDateFormat.format(date)}, ${time} ${isUtc ? 'UTC' : 'local'}`;
}

export const formatTime = date => timeFormat.format(date);

export function formatDay(date, now) {
  return (date.getFullYear() === now.getFullYear() ? dayFormat : fullDateFormat).format(date);
}

export function countCalendarDays(earlierDate, laterDate) {
  const getDayNumber = date =>
    Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MILLISECONDS_PER_DAY;
  return getDayNumber(laterDate) - getDayNumber(earlierDate);
}
