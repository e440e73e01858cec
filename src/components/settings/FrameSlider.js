import { StyleSheet, View } from 'react-native';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { Slider, Text } from '../ui';

/** Chooses the frame under the region. `children` follow the slider. */
export function FrameSlider({ frameIndex, frameCount, onChange, children }) {
  const frameNumber = text.common.frameNumber(frameIndex);
  return (
    <View style={styles.row}>
      <Text size="caption" color="textMuted" isNumeric style={styles.label}>
        {`${text.settings.frame} ${frameNumber}`}
      </Text>
      <View style={styles.slider}>
        {frameCount > 1 && (
          <Slider
            label={text.settings.frame}
            value={frameIndex}
            valueText={frameNumber}
            min={0}
            max={frameCount - 1}
            onChange={onChange}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { minWidth: 78 },
  slider: { flex: 1 },
});
