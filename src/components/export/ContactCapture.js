import { useCallback, useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { CONTACT_IMAGE_SIZE } from '../../constants/exportFiles';
import { useAdapters } from '../../hooks/useAppState';
import { COLORS } from '../../theme';
import { ContactGrid } from './ContactGrid';

/**
 * Renders the contact grid at the exact pixel size of contact.png, hidden under an opaque cover,
 * and settles `request` with the captured PNG once every frame has loaded.
 */
export function ContactCapture({ request, frames, ...gridProps }) {
  const { viewCapturer } = useAdapters();
  const gridRef = useRef(null);
  const [loadedIndices, setLoadedIndices] = useState([]);
  const addLoadedIndex = useCallback(index => setLoadedIndices(indices => [...indices, index]), []);
  const isLoaded = frames.every(frame => loadedIndices.includes(frame.index));

  useEffect(() => {
    if (!isLoaded) {
      return undefined;
    }
    // An image is drawn in the frame after its load event.
    const frameId = requestAnimationFrame(() =>
      viewCapturer.captureView(gridRef, CONTACT_IMAGE_SIZE).then(request.resolve, request.reject),
    );
    return () => cancelAnimationFrame(frameId);
  }, [isLoaded, request, viewCapturer]);

  return (
    <View testID="contact-capture" aria-hidden style={styles.layer}>
      <ContactGrid
        ref={gridRef}
        frames={frames}
        width={CONTACT_IMAGE_SIZE.width / PixelRatio.get()}
        onLoad={addLoadedIndex}
        onError={request.reject}
        {...gridProps}
      />
      <View style={styles.cover} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, zIndex: -1, overflow: 'hidden', pointerEvents: 'none' },
  cover: { position: 'absolute', inset: 0, backgroundColor: COLORS.background },
});
