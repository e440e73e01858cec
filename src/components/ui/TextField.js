import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLORS, FONT_FAMILY, MAX_FONT_SCALE, RADIUS, SPACING, TYPE_SCALE } from '../../theme';
import { Text } from './Text';

// Android paints the selection in this color as given, and iOS makes it translucent itself.
const SELECTION_COLOR = Platform.OS === 'android' ? COLORS.selection : COLORS.accent;

/** A TextInput in the app's colors and font. */
export function ThemedInput({ style, ...inputProps }) {
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={COLORS.textMuted}
      selectionColor={SELECTION_COLOR}
      cursorColor={COLORS.accent}
      selectionHandleColor={COLORS.accent}
      disableFullscreenUI
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

/** The input fills the box, under its `title`, so that the whole box is the touch target. */
export function TextField({
  title,
  label = title,
  errorText,
  showsError = true,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorText);
  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, isFocused && styles.focused, errorText && styles.invalid]}>
        <Text size="caption" color="textMuted" numberOfLines={1} aria-hidden style={styles.title}>
          {title}
        </Text>
        <ThemedInput
          aria-label={label}
          accessibilityHint={errorText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          returnKeyType="done"
          style={styles.fieldInput}
          {...inputProps}
        />
      </View>
      {showsError && errorText && (
        <Text role="alert" size="caption" color="danger">
          {errorText}
        </Text>
      )}
    </View>
  );
}

const TITLE_OVERLAP = 20;

const styles = StyleSheet.create({
  input: { color: COLORS.textPrimary, fontFamily: FONT_FAMILY.regular },
  field: { gap: SPACING.xs },
  box: {
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.surface,
  },
  focused: { borderColor: COLORS.accent },
  invalid: { borderColor: COLORS.danger },
  title: { marginTop: SPACING.xs + 2, marginLeft: SPACING.md, marginBottom: -TITLE_OVERLAP },
  fieldInput: {
    minHeight: 48,
    paddingTop: TITLE_OVERLAP,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    fontFamily: FONT_FAMILY.semibold,
    fontSize: TYPE_SCALE.heading.fontSize,
  },
});
