import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { MAX_SIDE } from '../../constants/limits';
import { getFullRegion } from '../../core/region/region';
import { useMeasuredSize } from '../../hooks/useLayout';
import { usePreview } from '../../hooks/usePreview';
import { useRegionGesture } from '../../hooks/useRegionGesture';
import { useViewport } from '../../hooks/useViewport';
import { text } from '../../i18n';
import { COLORS, RADIUS, SPACING } from '../../theme';
import { formatPixelSize } from '../../utils/format';
import { ZoomedFrame } from '../frames/ZoomedFrame';
import { Badge } from '../ui';
import { RegionOverlay } from './RegionOverlay';

/** Leaves room to grab a handle at the frame's edge. */
export const CANVAS_PADDING = 20;

/** `ref` exposes `showRegion(region)`, which zooms the picture to a region. */
export function RegionCanvas({ ref, source, byteOrder, frameIndex, region, onChange, style }) {
  const [size, onLayout] = useMeasuredSize();
  const fullRegion = getFullRegion(source);
  const preview = usePreview({
    source,
    byteOrder,
    frameIndex,
    region: fullRegion,
    maxSide: MAX_SIDE,
  });
  const { viewport, stage, showRegion } = useViewport({
    frame: source,
    size,
    padding: CANVAS_PADDING,
    initialRegion: fullRegion,
  });
  const { liveRegion, gesture } = useRegionGesture({ region, viewport, stage, onChange });
  useImperativeHandle(ref, () => ({ showRegion }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={text.settings.editor}
        accessibilityHint={text.settings.editorHint}
        onLayout={onLayout}
        style={[styles.canvas, style]}
      >
        <ZoomedFrame preview={preview} frame={source} viewport={viewport} />
        <Badge title={formatPixelSize(region.w, region.h)} style={styles.sizeBadge} />
        <RegionOverlay liveRegion={liveRegion} viewport={viewport} stage={stage} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sizeBadge: { position: 'absolute', zIndex: 1, left: SPACING.xxxl + SPACING.sm, bottom: 0 },
  canvas: {
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.frameBackground,
    overflow: 'hidden',
  },
});
