import { StyleSheet, View } from 'react-native';
import { usePreview } from '../../hooks/usePreview';
import { COLORS } from '../../theme';
import { Icon, Skeleton } from '../ui';
import { SteadyImage } from './SteadyImage';

/** Shows a preview `request` on black, keeping its aspect ratio. `children` overlay it. */
export function FramePicture({ request, style, children }) {
  const { image, isStale, error } = usePreview(request);
  return (
    <View style={[styles.picture, style]}>
      {image && !error && <SteadyImage image={image} />}
      {isStale && !error && <Skeleton style={[StyleSheet.absoluteFill, image && styles.veil]} />}
      {error && <Icon name="image-outline" size={24} color="textMuted" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.frameBackground,
    overflow: 'hidden',
  },
  veil: { backgroundColor: COLORS.scrim },
});
