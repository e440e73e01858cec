import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { projectRegion } from '../../core/region/viewport';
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

/**
 * A view that follows the shared values `liveRegion` and `viewport` on the UI thread. The worklet
 * `getBox(rectangle, stage)` maps the region's rectangle on the stage to the view's own.
 */
export function ProjectedBox({ liveRegion, viewport, stage, getBox, style, testID }) {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = getBox(projectRegion(liveRegion.get(), viewport.get()), stage);
    return { left: x, top: y, width: Math.max(0, w), height: Math.max(0, h) };
  });
  return <Animated.View testID={testID} style={[styles.box, style, positionStyle]} />;
}

const styles = StyleSheet.create({
  box: { position: 'absolute', pointerEvents: 'none' },
});
