import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a role, a name, and pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  disabled = false,
  dimsWhenDisabled = true,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && dimsWhenDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.68 },
  disabled: { opacity: 0.4 },
});
