import { convertToBinaryString, convertToBytes } from '../../utils/binary';

export const HEADER_SIZE = 178;
export const STANDARD_FILE_ID = 'LUCAM-RECORDER';

// Header integers are little-endian whatever the byte order of the pixels.
const INT32_OFFSETS = {
  colorId: 18,
  endianFlag: 22,
  width: 26,
  height: 30,
  bitDepth: 34,
  frameCount: 38,
};
const INT64_OFFSETS = { dateTime: 162, dateTimeUtc: 170 };
const TEXT_RANGES = {
  fileId: [0, 14],
  observer: [42, 82],
  instrument: [82, 122],
  telescope: [122, 162],
};

// Real files pad text with NULs or spaces, and some leave uninitialized memory after the first NUL.
const parseText = binaryString => binaryString.split('\0')[0].trim();

/** Parses a HEADER_SIZE binary string. The int64 dates are returned as decimal strings. */
export function parseHeader(binaryHeader) {
  const view = new DataView(convertToBytes(binaryHeader).buffer);
  const header = {};
  for (const [name, offset] of Object.entries(INT32_OFFSETS)) {
    header[name] = view.getInt32(offset, true);
  }
  for (const [name, offset] of Object.entries(INT64_OFFSETS)) {
    header[name] = view.getBigInt64(offset, true).toString();
  }
  for (const [name, [start, end]] of Object.entries(TEXT_RANGES)) {
    header[name] = parseText(binaryHeader.slice(start, end));
  }
  return header;
}

/** Returns `binaryHeader` with `fields` overwritten and every other byte unchanged. */
export function patchHeader(binaryHeader, fields) {
  const bytes = convertToBytes(binaryHeader);
  const view = new DataView(bytes.buffer);
  for (const [name, value] of Object.entries(fields)) {
    if (name in INT32_OFFSETS) {
      view.setInt32(INT32_OFFSETS[name], value, true);
    } else if (name in INT64_OFFSETS) {
      view.setBigInt64(INT64_OFFSETS[name], BigInt(value), true);
    } else {
      const [start, end] = TEXT_RANGES[name];
      bytes.set(convertToBytes(value.padEnd(end - start, '\0')), start);
    }
  }
  return convertToBinaryString(bytes);
}

export function buildHeader(fields) {
  return patchHeader('\0'.repeat(HEADER_SIZE), { fileId: STANDARD_FILE_ID, ...fields });
}
