export const COLORS = {
  background: '#08090B',
  surface: '#14161A',
  surfaceRaised: '#1D2026',
  border: '#2A2E36',
  textPrimary: '#F4F5F7',
  textSecondary: '#B4BAC5',
  textMuted: '#8B929F',
  accent: '#FFB547',
  onAccent: '#1A1203',
  danger: '#FF7468',
  success: '#5BD69A',
  frameBackground: '#000000',
  chartBar: '#4A505C',
  dangerBorder: 'rgba(255, 116, 104, 0.4)',
  edge: 'rgba(255, 255, 255, 0.08)',
  selection: 'rgba(255, 181, 71, 0.4)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  badge: 'rgba(8, 9, 11, 0.82)',
};

/** Backgrounds of icon containers and notices, by the name of their foreground color. */
export const TINTS = {
  accent: 'rgba(255, 181, 71, 0.13)',
  danger: 'rgba(255, 116, 104, 0.13)',
  success: 'rgba(91, 214, 154, 0.13)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS = { sm: 10, md: 12, lg: 16, xl: 20, pill: 999 };

export const FONT_FAMILY = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPE_SCALE = {
  micro: { fontSize: 11, lineHeight: 14 },
  caption: { fontSize: 12, lineHeight: 16 },
  detail: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 21 },
  heading: { fontSize: 17, lineHeight: 22 },
  title: { fontSize: 20, lineHeight: 26 },
  display: { fontSize: 26, lineHeight: 32 },
};

/** Text in fixed-size controls follows the system's text size up to this factor. */
export const MAX_FONT_SCALE = 1.6;

export const TOUCH_TARGET = 44;

export const TRANSITION_DURATION = 180;
