export const KIB = 1024;
export const MIB = 1024 * KIB;
export const GIB = 1024 * MIB;

export const MIN_SIDE = 8;
export const MAX_SIDE = 2048;
export const MAX_BIT_DEPTH = 16;
export const MAX_FRAME_COUNT = 6000;
export const MAX_CAPTURE_BYTES = 256 * MIB;
export const MAX_OUTPUT_BYTES = 128 * MIB;

export const MAX_REVIEW_COUNT = 24;
export const MAX_SOURCE_BYTES = GIB;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 4000;

export const MIN_KEEP_PERCENT = 1;
export const MAX_KEEP_PERCENT = 100;

/** A region below this side length ranks poorly under either score. */
export const MIN_USEFUL_REGION_SIDE = 128;
/** A region of at least this side length ranks well. */
export const RECOMMENDED_REGION_SIDE = 192;

export const FRAMES_PER_PAGE = 12;
