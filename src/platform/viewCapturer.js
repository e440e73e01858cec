import { captureRef } from 'react-native-view-shot';

/** ViewCapturer over react-native-view-shot. */
export const viewCapturer = {
  /** Resolves to a base64 PNG of exactly `width` by `height` pixels. */
  async captureView(viewRef, { width, height }) {
    return captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      width,
      height,
      // Without a unit, iOS reads width and height as points and Android as pixels.
      sizeUnit: 'px',
      // The default method on iOS can return a blank image for a view larger than the screen.
      useRenderInContext: true,
    });
  },
};
