import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { text } from '../../i18n';
import { COLORS, RADIUS, SPACING, TINTS, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: COLORS.accent, color: 'onAccent' },
  secondary: { backgroundColor: COLORS.surfaceRaised, color: 'textPrimary' },
  danger: { backgroundColor: TINTS.danger, color: 'danger' },
  plain: { backgroundColor: 'transparent', color: 'textSecondary' },
};

/** `onPress` receives the button's ref, to which a share sheet can be anchored. */
export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  isCompact = false,
  isLocked = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const ref = useRef(null);
  const { backgroundColor, color } = VARIANTS[variant];
  const iconName = isLocked ? 'lock-closed' : icon;
  return (
    <Touchable
      ref={ref}
      label={label}
      accessibilityHint={isLocked ? text.common.lockedHint : undefined}
      aria-busy={isBusy}
      onPress={() => isBusy || onPress(ref)}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator size={16} color={COLORS[color]} aria-hidden />}
      {!isBusy && iconName && <Icon name={iconName} size={isCompact ? 16 : 19} color={color} />}
      <Text
        size={isCompact ? 'detail' : 'heading'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  color,
  size = 22,
  isFilled,
  onPress,
  style,
  ...touchableProps
}) {
  const ref = useRef(null);
  return (
    <Touchable
      ref={ref}
      onPress={() => onPress(ref)}
      style={[styles.iconButton, isFilled && styles.filled, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  compact: {
    minHeight: TOUCH_TARGET,
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  title: { flexShrink: 1 },
  iconButton: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  filled: { backgroundColor: COLORS.surfaceRaised },
});
