import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { encodePath, resolvePath } from './paths';

// react-native-pdf percent-decodes the path in JavaScript, and its iOS view decodes it again.
function getPdfUri(path) {
  const encodedPath = encodePath(resolvePath(path));
  return `file://${Platform.OS === 'ios' ? encodePath(encodedPath) : encodedPath}`;
}

/** Shows the PDF at a FileStore path. */
export function PdfViewer({ path, style, onLoad, onError }) {
  return (
    <Pdf
      source={{ uri: getPdfUri(path) }}
      style={style}
      onLoadComplete={onLoad}
      onError={onError}
    />
  );
}
