import { Text as NativeText } from 'react-native';
import { COLORS, FONT_FAMILY, MAX_FONT_SCALE, TYPE_SCALE } from '../../theme';

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

/** `size`, `weight` and `color` name theme tokens. `isNumeric` keeps changing digits from shifting. */
export function Text({
  size = 'body',
  weight = 'regular',
  color = 'textPrimary',
  align,
  isNumeric = false,
  style,
  ...textProps
}) {
  const themeStyle = { fontFamily: FONT_FAMILY[weight], color: COLORS[color], textAlign: align };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPE_SCALE[size], themeStyle, isNumeric && TABULAR_FIGURES, style]}
      {...textProps}
    />
  );
}
