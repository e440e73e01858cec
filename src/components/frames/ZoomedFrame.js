import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useDebounce } from 'use-debounce';
import { describeError } from '../../i18n';
import { COLORS, SPACING } from '../../theme';
import { Text } from '../ui';
import { SteadyImage } from './SteadyImage';

/** After this long, the previous frame is dimmed so that it is not taken for the requested one. */
const INDICATOR_DELAY = 150;

/** Draws a whole-frame `preview` from usePreview through a shared `viewport`. */
export function ZoomedFrame({ preview, frame, viewport }) {
  const { image, isStale, error } = preview;
  const [isSlow] = useDebounce(isStale, INDICATOR_DELAY);
  const isWaiting = isStale && isSlow && !error;
  const { width, height } = frame;
  // The layer is laid out at the frame's pixel size and scaled about its center, because iOS
  // decodes an image at no more than its layout size.
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return {
      transform: [
        { translateX: x + (width * (scale - 1)) / 2 },
        { translateY: y + (height * (scale - 1)) / 2 },
        { scale },
      ],
    };
  });

  return (
    <>
      <Animated.View style={[styles.layer, { width, height }, transformStyle]}>
        {image && !error && <SteadyImage image={image} />}
      </Animated.View>
      <View style={[styles.status, isWaiting && styles.dimmed]}>
        {error && (
          <Text size="detail" color="textSecondary" align="center">
            {describeError(error).title}
          </Text>
        )}
        {isWaiting && <ActivityIndicator color={COLORS.accent} aria-hidden />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  status: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    pointerEvents: 'none',
  },
  dimmed: { backgroundColor: COLORS.scrim },
});
