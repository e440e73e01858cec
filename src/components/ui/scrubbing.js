import { Gesture } from 'react-native-gesture-handler';
import { clamp } from '../../utils/math';

/**
 * Returns a gesture that calls `onScrub(fraction)` for a tap or a horizontal drag on a track of
 * `trackWidth` points, `inset` points from the view's edge. A vertical drag is left to scrolling.
 */
export function createScrubGesture({ trackWidth, inset = 0, onScrub }) {
  const reportPosition = ({ x }) => onScrub(clamp((x - inset) / trackWidth, 0, 1));
  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onUpdate(reportPosition)
      .onEnd(reportPosition),
    Gesture.Tap().runOnJS(true).maxDistance(12).onStart(reportPosition),
  );
}

/** Returns the props that let a screen reader step an integer `value` from `min` to `max`. */
export function getAdjustableProps({ label, value, min, max, valueText, onChange }) {
  return {
    accessible: true,
    // On iOS, role="slider" does not set the adjustable trait.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onChange(clamp(value + (nativeEvent.actionName === 'increment' ? 1 : -1), min, max)),
  };
}
