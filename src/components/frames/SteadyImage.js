import { useCallback, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

/**
 * Fills its parent with `image` from usePreview. The previous image stays underneath until the new
 * one is decoded, because a native image view is blank in between.
 */
export function SteadyImage({ image, onLoad, onError }) {
  const [loadedImage, setLoadedImage] = useState(null);
  const handleLoad = useCallback(() => {
    setLoadedImage(image);
    onLoad?.();
  }, [image, onLoad]);

  const layers = loadedImage && loadedImage.key !== image.key ? [loadedImage, image] : [image];
  return layers.map(layer => (
    <Image
      key={layer.key}
      testID="frame-image"
      source={{ uri: layer.uri }}
      resizeMode="contain"
      resizeMethod="none"
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      onLoad={layer === image ? handleLoad : undefined}
      onError={onError}
      style={styles.image}
    />
  ));
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%' },
});
