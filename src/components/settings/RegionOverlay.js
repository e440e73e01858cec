import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { getHandleBox } from '../../core/region/handles';
import { getFullRegion } from '../../core/region/region';
import { COLORS, RADIUS } from '../../theme';
import { ProjectedBox, clipToStage } from '../frames/ProjectedBox';

const OUTLINE_WIDTH = 2;
const CORNER_HANDLE_SIZE = 18;
const EDGE_HANDLE_SIZE = 14;

function createShadeGetter(side) {
  return (rectangle, stage) => {
    'worklet';
    const { x, y, w, h } = clipToStage(rectangle, stage);
    const shades = {
      top: { x: 0, y: 0, w: stage.width, h: y },
      bottom: { x: 0, y: y + h, w: stage.width, h: stage.height - y - h },
      left: { x: 0, y, w: x, h },
      right: { x: x + w, y, w: stage.width - x - w, h },
    };
    return shades[side];
  };
}

// The outline lies outside the region, so that it hides none of the scored pixels.
function getOutline(rectangle, stage) {
  'worklet';
  const { x, y, w, h } = clipToStage(rectangle, stage);
  return {
    x: x - OUTLINE_WIDTH,
    y: y - OUTLINE_WIDTH,
    w: w + 2 * OUTLINE_WIDTH,
    h: h + 2 * OUTLINE_WIDTH,
  };
}

function getHandleOutline(rectangle, stage) {
  'worklet';
  return getOutline(getHandleBox(rectangle, stage), stage);
}

function createHandleGetter(sideX, sideY) {
  const size = sideX !== 0 && sideY !== 0 ? CORNER_HANDLE_SIZE : EDGE_HANDLE_SIZE;
  return (rectangle, stage) => {
    'worklet';
    const { x, y, w, h } = getHandleOutline(rectangle, stage);
    return {
      x: x + w / 2 + (sideX * (w - OUTLINE_WIDTH) - size) / 2,
      y: y + h / 2 + (sideY * (h - OUTLINE_WIDTH) - size) / 2,
      w: size,
      h: size,
    };
  };
}

const SIDES = [-1, 0, 1];
const SHADE_GETTERS = ['top', 'bottom', 'left', 'right'].map(createShadeGetter);
const HANDLE_GETTERS = SIDES.flatMap(sideX =>
  SIDES.filter(sideY => sideX !== 0 || sideY !== 0).map(sideY => createHandleGetter(sideX, sideY)),
);

/** Dims the frame outside the region, and draws its outline and handles. */
export const RegionOverlay = memo(function RegionOverlayView({ liveRegion, viewport, stage }) {
  const boxProps = { liveRegion, viewport, stage };
  const fullRegion = useSharedValue(getFullRegion(stage.frame));
  return (
    <>
      {SHADE_GETTERS.map((getBox, index) => (
        <ProjectedBox key={index} getBox={getBox} style={styles.shade} {...boxProps} />
      ))}
      <ProjectedBox
        {...boxProps}
        liveRegion={fullRegion}
        getBox={clipToStage}
        style={styles.frameEdge}
      />
      <ProjectedBox getBox={getHandleOutline} style={styles.handleOutline} {...boxProps} />
      <ProjectedBox
        testID="region-outline"
        getBox={getOutline}
        style={styles.outline}
        {...boxProps}
      />
      {HANDLE_GETTERS.map((getBox, index) => (
        <ProjectedBox key={index} getBox={getBox} style={styles.handle} {...boxProps} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  shade: { backgroundColor: COLORS.scrim },
  // A black sky would otherwise hide where the frame ends.
  frameEdge: { borderWidth: 1, borderColor: COLORS.border },
  // Visible only where the handles have moved out from a small region.
  handleOutline: { borderWidth: 1, borderColor: COLORS.selection },
  outline: { borderWidth: OUTLINE_WIDTH, borderColor: COLORS.accent },
  handle: {
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.textPrimary,
  },
});
