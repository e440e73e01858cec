import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { clamp } from '../../utils/math';

/** Views are cut off this far outside the stage, since a zoomed region can be 50,000 points wide. */
const OVERSCAN = 40;

export function clipToStage({ x, y, w, h }, stage) {
  'worklet';
  const left = clamp(x, -OVERSCAN, stage.width + OVERSCAN);
  const top = clamp(y, -OVERSCAN, stage.height + OVERSCAN);
  const right = clamp(x + w, -OVERSCAN, stage.width + OVERSCAN);
  const bottom = clamp(y + h, -OVERSCAN, stage.height + OVERSCAN);
  return { x: left, y: top, w: right - left, h: bottom - top };
}

/** An absolutely positioned view at the rectangle that the worklet `getRectangle` returns. */
export function ProjectedBox({ getRectangle, style, ...viewProps }) {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = getRectangle();
    return { left: x, top: y, width: Math.max(0, w), height: Math.max(0, h) };
  });
  return <Animated.View style={[styles.box, style, positionStyle]} {...viewProps} />;
}

const styles = StyleSheet.create({
  box: { position: 'absolute', pointerEvents: 'none' },
});
