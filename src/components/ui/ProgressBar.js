import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS } from '../../theme';
import { clamp } from '../../utils/math';

/** Without a `label` the bar only illustrates nearby text, and screen readers skip it. */
export function ProgressBar({ fraction, label, height = 4, color = 'accent' }) {
  const percent = clamp(fraction, 0, 1) * 100;
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(percent),
  };
  return (
    <View style={[styles.track, { height }]} {...accessibilityProps}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: COLORS[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, backgroundColor: COLORS.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
