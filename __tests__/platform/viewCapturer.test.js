// view-shot reads Platform.OS when it loads, so each test loads its own copy of the modules.
function loadViewCapturer({ platformName, pixelRatio, captureRef }) {
  jest.resetModules();
  const { NativeModules, PixelRatio, Platform } = require('react-native');
  Platform.OS = platformName;
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  NativeModules.RNViewShot = { captureRef };
  return require('../../src/platform/viewCapturer').viewCapturer;
}

const VIEW_REF = { current: 42 };
const PIXEL_SIZE = { width: 1200, height: 900 };

test.each([
  ['ios', 2, { width: 600, height: 450 }],
  ['ios', 3, { width: 400, height: 300 }],
  ['android', 2.625, PIXEL_SIZE],
])(
  'requests the pixel size in the native unit of %s at ratio %d',
  async (platformName, pixelRatio, expectedSize) => {
    const captureRef = jest.fn().mockResolvedValue('iVBORw0KGgo=');
    const viewCapturer = loadViewCapturer({ platformName, pixelRatio, captureRef });

    expect(await viewCapturer.captureView(VIEW_REF, PIXEL_SIZE)).toBe('iVBORw0KGgo=');
    expect(captureRef).toHaveBeenCalledWith(
      42,
      expect.objectContaining({ ...expectedSize, format: 'png', result: 'base64' }),
    );
  },
);

test('rejects when the view is unmounted', async () => {
  const captureRef = jest.fn();
  const viewCapturer = loadViewCapturer({ platformName: 'ios', pixelRatio: 2, captureRef });
  const capture = viewCapturer.captureView({ current: null }, PIXEL_SIZE);
  await expect(capture).rejects.toThrow('findNodeHandle failed');
});

test('rejects when the native capture fails', async () => {
  const captureRef = jest.fn().mockRejectedValue(new Error('No view found'));
  const viewCapturer = loadViewCapturer({ platformName: 'ios', pixelRatio: 2, captureRef });
  await expect(viewCapturer.captureView(VIEW_REF, PIXEL_SIZE)).rejects.toThrow('No view found');
});
