import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Text } from './Text';

/** A group under an uppercase label. `detail` follows the label in its own case, as units must. */
export function Section({ title, detail, children, style }) {
  return (
    <View style={[styles.section, style]}>
      <Text role="heading" size="caption" weight="semibold" color="textMuted" style={styles.label}>
        {title.toUpperCase()}
        {detail && ` · ${detail}`}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  label: { letterSpacing: 0.8 },
});
