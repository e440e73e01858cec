import {
  MAX_BIT_DEPTH,
  MAX_CAPTURE_BYTES,
  MAX_FRAME_COUNT,
  MAX_REVIEW_COUNT,
  MAX_SIDE,
  MAX_SOURCE_BYTES,
  MIN_SIDE,
} from '../constants/limits';
import { formatBytes, formatCount, formatPixelSize } from '../utils/format';

const TRIM_ADVICE = 'Trim the capture in PIPP or SER Player, then import it again.';
const COPY_ADVICE =
  'The recording or the copy to this device may have been interrupted. Try copying it again.';

/** Rules that a capture can fail. `message` states the rule and `advice` the way out. */
const CAPTURE_RULES = {
  fileTooShort: ({ sizeBytes }) => ({
    title: 'File length',
    message: `At ${formatCount(sizeBytes)} bytes, this is too short to be a SER file.`,
    advice: COPY_ADVICE,
  }),
  fileTooLarge: ({ sizeBytes }) => ({
    title: 'File size',
    message: `This file is ${formatBytes(sizeBytes, { roundsUp: true })}. The limit is ${formatBytes(MAX_CAPTURE_BYTES)}.`,
    advice: TRIM_ADVICE,
  }),
  notSer: () => ({
    title: 'File type',
    message: 'This is not a SER file.',
    advice: 'Record in SER format, or convert AVI and MOV video to monochrome SER in PIPP.',
  }),
  unsupportedColor: ({ colorId }) => ({
    title: 'Color',
    message: `Only monochrome captures (ColorID 0) can be opened. This one is color (ColorID ${colorId}).`,
    advice: 'Record in a mono mode, or convert the capture to monochrome in PIPP.',
  }),
  unsupportedDepth: ({ bitDepth }) => ({
    title: 'Bit depth',
    message: `The bit depth must be 1 to ${MAX_BIT_DEPTH}. This capture’s is ${bitDepth}.`,
    advice: 'Save the capture again as an 8-bit or 16-bit SER.',
  }),
  unsupportedFrameSize: ({ width, height }) => ({
    title: 'Frame size',
    message: `Each side must be ${MIN_SIDE} to ${MAX_SIDE} pixels. These frames are ${formatPixelSize(width, height)}.`,
    advice:
      Math.max(width, height) > MAX_SIDE
        ? 'Crop the capture in PIPP or SER Player, then import it again.'
        : 'Record with a larger region of interest.',
  }),
  noFrames: ({ frameCount }) => ({
    title: 'Frame count',
    message: `The header lists ${frameCount} frames, so the recording was not finished.`,
    advice: 'The capture program may have stopped early. SER Player can often repair such a file.',
  }),
  tooManyFrames: ({ frameCount }) => ({
    title: 'Frame count',
    message: `This capture has ${formatCount(frameCount)} frames. The limit is ${formatCount(MAX_FRAME_COUNT)}.`,
    advice: TRIM_ADVICE,
  }),
  lengthMismatch: ({ sizeWithoutTrailer, sizeWithTrailer, sizeBytes }) => ({
    title: 'File length',
    message: `Length mismatch: expected ${sizeWithoutTrailer} or ${sizeWithTrailer}, found ${sizeBytes}.`,
    advice: COPY_ADVICE,
  }),
};

const FAILURES = {
  reviewLimit: () => ({
    title: 'Review limit reached',
    message: `Craterlet stores up to ${MAX_REVIEW_COUNT} reviews. Delete one to make room.`,
  }),
  sourceLimit: ({ addedBytes }) => ({
    title: 'Storage limit reached',
    message: `Craterlet stores up to ${formatBytes(MAX_SOURCE_BYTES)} of captures, and another ${formatBytes(addedBytes)} would go past that. Delete a review to make room.`,
  }),
  storageFull: ({ requiredBytes }) => ({
    title: 'Not enough space',
    message: `This needs ${formatBytes(requiredBytes, { roundsUp: true })} of free space on this device. Free some up and try again.`,
  }),
  outOfMemory: () => ({
    title: 'Not enough memory',
    message: 'The device ran out of memory. Close other apps and try again.',
  }),
  writeFailed: ({ reason }) => ({
    title: 'That didn’t finish',
    message: `Nothing was changed, so you can try again. The system reported: ${reason}`,
  }),
  shortRead: () => ({
    title: 'The file could not be read',
    message: 'Part of it is missing. Try again, or import the original once more.',
  }),
  sourceMissing: () => ({
    title: 'The capture file is missing',
    message:
      'Craterlet’s copy is no longer on this device. Delete this review and import the original again.',
  }),
  scoresUnreadable: () => ({
    title: 'The scores could not be read',
    message: 'Analyze the capture again to bring them back. Your decisions and notes are kept.',
  }),
  exportStale: () => ({
    title: 'Build the export again',
    message: 'The review has changed, or the system cleared the files to free up space.',
  }),
  libraryUnreadable: () => ({
    title: 'Your reviews could not be read',
    message: 'Try again, or restart the device. Removing the app would also remove your captures.',
  }),
  libraryTooNew: () => ({
    title: 'Update Craterlet',
    message: 'Your reviews were saved by a newer version. Update the app to open them.',
  }),
};

/** Returns `{ title, message }` for any error, and `advice` too for a failed capture rule. */
export function describeError(error) {
  const describe = CAPTURE_RULES[error.code] ?? FAILURES[error.code];
  return describe
    ? describe(error.details)
    : {
        title: 'Something went wrong',
        message: `Please try again. The system reported: ${error.message}`,
      };
}
