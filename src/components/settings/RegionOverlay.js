import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { getHandleBox } from '../../core/region/handles';
import { projectRegion } from '../../core/region/viewport';
import { COLORS, RADIUS } from '../../theme';
import { ProjectedBox, clipToStage } from '../frames/ProjectedBox';

const OUTLINE_WIDTH = 2;
const CORNER_HANDLE_SIZE = 18;
const EDGE_HANDLE_SIZE = 14;
const SIDES = [-1, 0, 1];
const HANDLES = SIDES.flatMap(sideX => SIDES.map(sideY => ({ sideX, sideY }))).filter(
  ({ sideX, sideY }) => sideX !== 0 || sideY !== 0,
);

/** Dims the frame outside the shared value `liveRegion`, and draws its outline and handles. */
export const RegionOverlay = memo(function RegionOverlayView({ liveRegion, viewport, stage }) {
  function getRegionBox() {
    'worklet';
    return clipToStage(projectRegion(liveRegion.get(), viewport.get()), stage);
  }

  const createShadeGetter = shadeIndex => () => {
    'worklet';
    const { x, y, w, h } = getRegionBox();
    return [
      { x: 0, y: 0, w: stage.width, h: y },
      { x: 0, y: y + h, w: stage.width, h: stage.height - y - h },
      { x: 0, y, w: x, h },
      { x: x + w, y, w: stage.width - x - w, h },
    ][shadeIndex];
  };

  // The outline lies outside the region, so that it hides none of the scored pixels.
  function getOutline() {
    'worklet';
    const { x, y, w, h } = getRegionBox();
    return {
      x: x - OUTLINE_WIDTH,
      y: y - OUTLINE_WIDTH,
      w: w + 2 * OUTLINE_WIDTH,
      h: h + 2 * OUTLINE_WIDTH,
    };
  }

  const createHandleGetter =
    ({ sideX, sideY }) =>
    () => {
      'worklet';
      const projected = projectRegion(liveRegion.get(), viewport.get());
      const box = clipToStage(getHandleBox(projected), stage);
      const size = sideX !== 0 && sideY !== 0 ? CORNER_HANDLE_SIZE : EDGE_HANDLE_SIZE;
      return {
        x: box.x + (box.w * (sideX + 1)) / 2 + sideX - size / 2,
        y: box.y + (box.h * (sideY + 1)) / 2 + sideY - size / 2,
        w: size,
        h: size,
      };
    };

  return (
    <>
      {[0, 1, 2, 3].map(shadeIndex => (
        <ProjectedBox
          key={shadeIndex}
          getRectangle={createShadeGetter(shadeIndex)}
          style={styles.shade}
        />
      ))}
      <ProjectedBox testID="region-outline" getRectangle={getOutline} style={styles.outline} />
      {HANDLES.map(handle => (
        <ProjectedBox
          key={`${handle.sideX},${handle.sideY}`}
          getRectangle={createHandleGetter(handle)}
          style={styles.handle}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  shade: { backgroundColor: COLORS.scrim },
  outline: { borderWidth: OUTLINE_WIDTH, borderColor: COLORS.accent },
  handle: {
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.textPrimary,
  },
});
