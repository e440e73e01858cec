import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS } from '../../theme';
import { Icon } from './Icon';

/** A filled circle with a tick, or an empty ring: the two states differ in shape as well as color. */
export function CheckMark({ isChecked, size = 24 }) {
  const shape = { width: size, height: size };
  return (
    <View style={[styles.mark, shape, isChecked ? styles.checked : styles.unchecked]}>
      {isChecked && <Icon name="checkmark-sharp" size={size * 0.68} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  checked: { backgroundColor: COLORS.accent },
  unchecked: { borderWidth: 2, borderColor: COLORS.textSecondary, backgroundColor: COLORS.scrim },
});
