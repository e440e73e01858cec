import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { MAX_SIDE } from '../../constants/limits';
import { getFullRegion } from '../../core/region/region';
import { usePreview } from '../../hooks/usePreview';
import { useRegionGesture } from '../../hooks/useRegionGesture';
import { text } from '../../i18n';
import { COLORS, RADIUS } from '../../theme';
import { ZoomedFrame } from '../frames/ZoomedFrame';
import { RegionOverlay } from './RegionOverlay';

export function RegionCanvas({ canvas, source, byteOrder, frameIndex, region, onChange, style }) {
  const { viewport, stage, onLayout } = canvas;
  const fullRegion = getFullRegion(source);
  const preview = usePreview({
    source,
    byteOrder,
    frameIndex,
    region: fullRegion,
    maxSide: MAX_SIDE,
  });
  const { liveRegion, gesture } = useRegionGesture({ region, viewport, stage, onChange });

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
        <RegionOverlay liveRegion={liveRegion} viewport={viewport} stage={stage} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.frameBackground,
    overflow: 'hidden',
  },
});
