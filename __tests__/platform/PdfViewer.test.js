import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { PdfViewer } from '../../src/platform/PdfViewer';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/caches' }));
jest.mock('react-native-pdf', () => ({ __esModule: true, default: jest.fn() }));

const PATH = 'exports/id/100% Mönd #1.pdf';

function renderViewer(props) {
  render(<PdfViewer path={PATH} {...props} />);
  return Pdf.mock.lastCall[0];
}

test('encodes the path for the two decodings on iOS', () => {
  const { source } = renderViewer();
  expect(decodeURIComponent(decodeURIComponent(source.uri))).toBe(`file:///caches/${PATH}`);
});

test('encodes the path for the one decoding on Android', () => {
  const platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
  const { source } = renderViewer();
  platformProperty.restore();
  expect(decodeURIComponent(source.uri)).toBe(`file:///caches/${PATH}`);
});

test('calls onLoad when the document has loaded', () => {
  const onLoad = jest.fn();
  renderViewer({ onLoad }).onLoadComplete(2);
  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('passes a load failure to onError', () => {
  const onError = jest.fn();
  const error = new Error('Load pdf failed');
  renderViewer({ onError }).onError(error);
  expect(onError).toHaveBeenCalledWith(error);
});
