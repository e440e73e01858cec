import { convertToBinaryString, convertToBytes } from '../../utils/binary';
import { createIndices } from '../../utils/math';
import { TIMESTAMP_SIZE } from './layout';

// SER dates are .NET ticks: 100 ns intervals since 0001-01-01. They exceed Number's precision.
const TICKS_PER_MILLISECOND = 10000n;
const UNIX_EPOCH_TICKS = 621355968000000000n;
const MAX_TICKS = 3155378975999999999n;

/** Returns null for a date that was not recorded: 0 or less, or past the year 9999. */
export function convertTicksToDate(ticksText) {
  const ticks = BigInt(ticksText);
  if (ticks <= 0n || ticks > MAX_TICKS) {
    return null;
  }
  return new Date(Number((ticks - UNIX_EPOCH_TICKS) / TICKS_PER_MILLISECOND));
}

/** Returns `{ date, isUtc }`, or null. Some programs record only the local time. */
export function getCaptureTime({ dateTime, dateTimeUtc }) {
  const utcDate = convertTicksToDate(dateTimeUtc);
  const date = utcDate ?? convertTicksToDate(dateTime);
  return date && { date, isUtc: utcDate !== null };
}

/** Parses a trailer into one decimal string of ticks per frame. */
export function parseTrailer(binaryTrailer) {
  const view = new DataView(convertToBytes(binaryTrailer).buffer);
  return createIndices(binaryTrailer.length / TIMESTAMP_SIZE).map(frameIndex =>
    view.getBigInt64(frameIndex * TIMESTAMP_SIZE, true).toString(),
  );
}

export function buildTrailer(timestamps) {
  const view = new DataView(new ArrayBuffer(timestamps.length * TIMESTAMP_SIZE));
  timestamps.forEach((ticks, index) =>
    view.setBigInt64(index * TIMESTAMP_SIZE, BigInt(ticks), true),
  );
  return convertToBinaryString(new Uint8Array(view.buffer));
}
