import { Platform, Share as ReactNativeShare } from 'react-native';
import Share from 'react-native-share';
import { sharer } from '../../src/platform/sharer';

jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { path: 'sources/id/100% Mönd #1?.SER', mimeType: 'application/octet-stream' };
const EXPECTED_URL = 'file:///documents/sources/id/100%25%20M%C3%B6nd%20%231%3F.SER';
const EXPECTED_OPTIONS = { url: EXPECTED_URL, type: FILE.mimeType, failOnCancel: false };
// findNodeHandle returns a numeric view tag unchanged.
const ANCHOR = { current: 42 };

beforeEach(() => {
  Share.open.mockReset().mockResolvedValue({ success: true });
  jest.spyOn(ReactNativeShare, 'share').mockResolvedValue({ action: 'dismissedAction' });
});
afterEach(() => jest.restoreAllMocks());

test('shares a percent-encoded file URL with its MIME type', async () => {
  await sharer.shareFile(FILE);
  expect(Share.open).toHaveBeenCalledWith(EXPECTED_OPTIONS);
});

test('resolves when the user dismisses the sheet', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });
  await expect(sharer.shareFile(FILE)).resolves.toBeUndefined();
});

test('rejects when the sheet cannot open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));
  await expect(sharer.shareFile(FILE)).rejects.toThrow('not_available');
});

test('ignores the anchor on a phone', async () => {
  await sharer.shareFile({ ...FILE, anchor: ANCHOR });
  expect(Share.open).toHaveBeenCalledWith(EXPECTED_OPTIONS);
});

describe('on an iPad', () => {
  beforeEach(() => {
    jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true);
  });

  test("anchors the popover through React Native's own module", async () => {
    await sharer.shareFile({ ...FILE, anchor: ANCHOR });
    expect(ReactNativeShare.share).toHaveBeenCalledWith({ url: EXPECTED_URL }, { anchor: 42 });
    expect(Share.open).not.toHaveBeenCalled();
  });

  test.each([
    ['absent', undefined],
    ['unmounted', { current: null }],
  ])('opens an unanchored popover when the anchor is %s', async (_description, anchor) => {
    await sharer.shareFile({ ...FILE, anchor });
    expect(Share.open).toHaveBeenCalledWith(EXPECTED_OPTIONS);
  });
});
