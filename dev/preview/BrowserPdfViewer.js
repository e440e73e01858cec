import { useEffect, useState } from 'react';
import { View } from 'react-native';

const FRAME_STYLE = { flex: 1, border: 0 };

/** PdfViewer over the browser's own. */
export function createBrowserPdfViewer(fileStore) {
  return function BrowserPdfViewer({ path, style, onLoad }) {
    const [url] = useState(() =>
      URL.createObjectURL(new Blob([fileStore.getBytes(path)], { type: 'application/pdf' })),
    );
    useEffect(() => () => URL.revokeObjectURL(url), [url]);
    return (
      <View style={style}>
        <iframe
          title={path}
          src={`${url}#toolbar=0&view=FitH`}
          onLoad={onLoad}
          style={FRAME_STYLE}
        />
      </View>
    );
  };
}
