import {
  MAX_BIT_DEPTH,
  MAX_CAPTURE_BYTES,
  MAX_FRAME_COUNT,
  MAX_SIDE,
  MIN_SIDE,
} from '../../constants/limits';
import { AppError } from '../../utils/errors';
import { HEADER_SIZE, STANDARD_FILE_ID, parseHeader } from './header';
import { computeFileSize } from './layout';

const MONO_COLOR_ID = 0;
const DEFINED_COLOR_IDS = [MONO_COLOR_ID, 8, 9, 10, 11, 16, 17, 18, 19, 100, 101];
const KNOWN_FILE_IDS = [STANDARD_FILE_ID, 'INDI-RECORDER'];
const MAX_PLAUSIBLE_SIDE = 65535;
const MAX_PLAUSIBLE_BIT_DEPTH = 32;

const isInRange = (value, min, max) => value >= min && value <= max;

// Programs write their own FileID, so an unknown one alone does not disqualify a file.
function isSerHeader({ fileId, colorId, width, height, bitDepth }) {
  return (
    KNOWN_FILE_IDS.includes(fileId) ||
    (DEFINED_COLOR_IDS.includes(colorId) &&
      isInRange(width, 1, MAX_PLAUSIBLE_SIDE) &&
      isInRange(height, 1, MAX_PLAUSIBLE_SIDE) &&
      isInRange(bitDepth, 1, MAX_PLAUSIBLE_BIT_DEPTH))
  );
}

function validateHeader(header) {
  const { colorId, width, height, bitDepth, frameCount } = header;
  if (!isSerHeader(header)) {
    throw new AppError('notSer');
  }
  if (colorId !== MONO_COLOR_ID) {
    throw new AppError('unsupportedColor', { colorId });
  }
  if (!isInRange(bitDepth, 1, MAX_BIT_DEPTH)) {
    throw new AppError('unsupportedDepth', { bitDepth });
  }
  if (!isInRange(width, MIN_SIDE, MAX_SIDE) || !isInRange(height, MIN_SIDE, MAX_SIDE)) {
    throw new AppError('unsupportedFrameSize', { width, height });
  }
  // Capture programs write FrameCount last, so an interrupted recording leaves it at 0.
  if (frameCount < 1) {
    throw new AppError('noFrames', { frameCount });
  }
  if (frameCount > MAX_FRAME_COUNT) {
    throw new AppError('tooManyFrames', { frameCount });
  }
}

export function validateFileSize(sizeBytes) {
  if (sizeBytes < HEADER_SIZE) {
    throw new AppError('fileTooShort', { sizeBytes });
  }
  if (sizeBytes > MAX_CAPTURE_BYTES) {
    throw new AppError('fileTooLarge', { sizeBytes });
  }
}

/** Returns the header's fields with `hasTimestamps`, or throws the AppError of the failed rule. */
export function parseCapture(binaryHeader, sizeBytes) {
  const header = parseHeader(binaryHeader);
  validateHeader(header);
  const sizeWithoutTrailer = computeFileSize({ ...header, hasTimestamps: false });
  const sizeWithTrailer = computeFileSize({ ...header, hasTimestamps: true });
  if (sizeBytes !== sizeWithoutTrailer && sizeBytes !== sizeWithTrailer) {
    throw new AppError('lengthMismatch', { sizeWithoutTrailer, sizeWithTrailer, sizeBytes });
  }
  // The format ties the trailer to a valid date, but real files do not: only the length decides.
  return { ...header, hasTimestamps: sizeBytes === sizeWithTrailer };
}
