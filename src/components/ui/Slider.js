import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useMeasuredSize } from '../../hooks/useLayout';
import { COLORS, RADIUS, TOUCH_TARGET } from '../../theme';
import { ProgressBar } from './ProgressBar';
import { createScrubGesture, getAdjustableProps } from './scrubbing';

const THUMB_SIZE = 24;

/** Chooses an integer from `min` to `max`. */
export function Slider({ label, value, min, max, valueText, onChange, style }) {
  const [size, onLayout] = useMeasuredSize();
  const trackWidth = Math.max(1, size.width - THUMB_SIZE);
  const fraction = (value - min) / (max - min);
  const gesture = createScrubGesture({
    trackWidth,
    inset: THUMB_SIZE / 2,
    onScrub: position => onChange(Math.round(min + position * (max - min))),
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        onLayout={onLayout}
        style={[styles.slider, style]}
        {...getAdjustableProps({ label, value, min, max, valueText, onChange })}
      >
        <ProgressBar fraction={fraction} />
        <View style={[styles.thumb, { left: fraction * trackWidth }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2 },
  thumb: {
    position: 'absolute',
    top: (TOUCH_TARGET - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.textPrimary,
  },
});
