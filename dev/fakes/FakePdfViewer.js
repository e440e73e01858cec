import { View } from 'react-native';

/** PdfViewer that draws nothing. Tests read its `path` and fire its `load` and `error` events. */
export function FakePdfViewer(props) {
  return <View testID="pdf-viewer" {...props} />;
}
