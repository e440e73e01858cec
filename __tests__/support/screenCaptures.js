// Options for buildCapture.

/** A checkerboard whose contrast, and so its score, rises with the frame index. */
export const RISING_DETAIL = {
  frameCount: 30,
  getPixel: ({ x, y, frameIndex }) => ((x + y) % 2) * (frameIndex + 1),
};
