import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` maps each value to its title. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {Object.entries(options).map(([optionValue, title]) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            label={title}
            aria-checked={isSelected}
            onPress={() => isSelected || onChange(optionValue)}
            style={styles.option}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                size="detail"
                weight="semibold"
                color={isSelected ? 'textPrimary' : 'textMuted'}
                numberOfLines={1}
              >
                {title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: RADIUS.md, backgroundColor: COLORS.surface },
  option: { flexGrow: 1, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  selected: { backgroundColor: COLORS.border },
});
