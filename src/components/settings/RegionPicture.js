import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { CANVAS_PADDING } from '../../hooks/useRegionCanvas';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { clamp } from '../../utils/math';
import { IconButton } from '../ui';
import { FrameSlider } from './FrameSlider';
import { RegionCanvas } from './RegionCanvas';

const MIN_CANVAS_HEIGHT = 180;
/** On a phone the canvas leaves room for the fields, and for a finger to scroll. */
const MAX_CANVAS_HEIGHT_FRACTION = { regular: 0.38, narrow: 0.32 };

/** The region canvas with the frame slider and zoom buttons under it. */
export function RegionPicture({ canvas, source, form, frameIndex, onFrameChange }) {
  const { isWide, isNarrow, width, height } = useLayout();
  const { region, byteOrder } = form.settings;
  const pictureWidth = width - 2 * (SPACING.lg + CANVAS_PADDING);
  const canvasHeight = clamp(
    (pictureWidth * source.height) / source.width + 2 * CANVAS_PADDING,
    MIN_CANVAS_HEIGHT,
    Math.max(
      MIN_CANVAS_HEIGHT,
      height * MAX_CANVAS_HEIGHT_FRACTION[isNarrow ? 'narrow' : 'regular'],
    ),
  );
  return (
    <View style={isWide && styles.fill}>
      <RegionCanvas
        canvas={canvas}
        source={source}
        byteOrder={byteOrder}
        frameIndex={frameIndex}
        region={region}
        onChange={form.setRegion}
        style={isWide ? styles.fill : { height: canvasHeight }}
      />
      <FrameSlider frameIndex={frameIndex} frameCount={source.frameCount} onChange={onFrameChange}>
        <IconButton
          icon="add-circle-outline"
          size={24}
          color="textSecondary"
          label={text.settings.zoomToRegion}
          onPress={() => canvas.showRegion(region)}
        />
        <IconButton
          icon="remove-circle-outline"
          size={24}
          color="textSecondary"
          label={text.settings.zoomOut}
          onPress={canvas.showInitialView}
        />
      </FrameSlider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
