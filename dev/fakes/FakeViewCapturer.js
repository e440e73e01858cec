import { PNG } from 'pngjs';

/** ViewCapturer for a renderer that draws nothing: it returns a small, opaque white PNG. */
export class FakeViewCapturer {
  requestedSizes = [];

  async captureView(viewRef, size) {
    this.requestedSizes.push(size);
    const png = new PNG({ width: 3, height: 2 });
    png.data.fill(255);
    return PNG.sync.write(png).toString('base64');
  }
}
