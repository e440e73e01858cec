import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACING } from '../../theme';
import { Text } from './Text';

/** A short label over a picture. */
export function Badge({ title, color, style }) {
  return (
    <View style={[styles.badge, style]}>
      <Text size="micro" weight="semibold" color={color} numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.xs + 2,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.badge,
    pointerEvents: 'none',
  },
});
