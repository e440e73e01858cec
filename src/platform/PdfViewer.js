import { Platform } from 'react-native';
import { encodePath, resolvePath } from './paths';

// react-native-pdf percent-decodes the path in JavaScript, and its iOS view decodes it again.
function getPdfUri(path) {
  const encodedPath = encodePath(resolvePath(path));
  return `file://${Platform.OS === 'ios' ? encodePath(encodedPath) : encodedPath}`;
}

/** Shows the PDF at a FileStore path. */
export function PdfViewer({ path, style, onLoad, onError }) {
  // Metro evaluates a default import at launch, and this library also starts a native module.
  const Pdf = require('react-native-pdf').default;
  return (
    <Pdf
      source={{ uri: getPdfUri(path) }}
      style={style}
      onLoadComplete={onLoad}
      onError={onError}
    />
  );
}
