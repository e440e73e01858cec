import { StyleSheet, View } from 'react-native';
import { getFullRegion } from '../../core/region/region';
import { useLayout } from '../../hooks/useLayout';
import { PICTURE_SIDE } from '../../hooks/usePreview';
import { text } from '../../i18n';
import { COLORS, RADIUS, SPACING } from '../../theme';
import { clamp } from '../../utils/math';
import { FramePicture } from '../frames/FramePicture';
import { CheckMark, Section, Text, Touchable } from '../ui';

/** Shows frame 0 in both byte orders. `value` is null until the user chooses. */
export function ByteOrderPicker({ source, value, onChange }) {
  const region = getFullRegion(source);
  const { isShort } = useLayout();
  const aspectRatio = clamp(source.width / source.height, isShort ? 1.4 : 1, 1.6);
  return (
    <Section title={text.validation.byteOrder}>
      <Text size="detail" color="textSecondary">
        {text.validation.byteOrderHelp}
      </Text>
      <View role="radiogroup" aria-label={text.validation.byteOrder} style={styles.options}>
        {Object.entries(text.validation.byteOrders).map(([byteOrder, title]) => (
          <Touchable
            key={byteOrder}
            role="radio"
            label={title}
            aria-checked={byteOrder === value}
            onPress={() => onChange(byteOrder)}
            style={[styles.option, byteOrder === value && styles.selected]}
          >
            <FramePicture
              request={{ source, byteOrder, frameIndex: 0, region, maxSide: PICTURE_SIDE }}
              style={{ aspectRatio }}
            />
            <View style={styles.caption}>
              <Text size="detail" weight="semibold" style={styles.title}>
                {title}
              </Text>
              <CheckMark isChecked={byteOrder === value} size={20} />
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
    overflow: 'hidden',
  },
  selected: { borderColor: COLORS.accent },
  caption: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: SPACING.md - 2 },
  title: { flex: 1 },
});
