import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { StyleSheet, View } from 'react-native';
import { COLORS, TINTS } from '../../theme';

export function Icon({ name, size = 20, color = 'textPrimary' }) {
  return <Ionicons name={name} size={size} color={COLORS[color]} aria-hidden />;
}

/** An icon in a container tinted with its `tone`: 'accent', 'danger' or 'success'. */
export function IconTile({ name, tone = 'accent', size = 40 }) {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: TINTS[tone] }]}>
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
