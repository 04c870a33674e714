import type { TextStyle } from 'react-native';

const DARK_COLORS = {
  background: '#0E1117',
  surface: '#151B28',
  surfaceRaised: '#1C2438',
  outgoingBubble: '#3A2E19',
  outline: '#243044',
  textPrimary: '#F0F4F8',
  textSecondary: '#9AA5B4',
  accentFill: '#F5A623',
  onAccentFill: '#0E1117',
  accentText: '#F5A623',
  success: '#6EBB7A',
  successFill: '#1F8441',
  onSuccessFill: '#FFFFFF',
  info: '#7DD3FC',
  danger: '#F27878',
  dangerFill: '#C93434',
  onDangerFill: '#FFFFFF',
  avatarViolet: '#B9A5F5',
  backdrop: '#000000A6',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorName = keyof ThemeColors;

const LIGHT_COLORS: ThemeColors = {
  ...DARK_COLORS,
  background: '#F6F7F9',
  surface: '#FFFFFF',
  surfaceRaised: '#ECEFF4',
  outgoingBubble: '#FCEBCB',
  outline: '#D9DFE8',
  textPrimary: '#111827',
  textSecondary: '#535E6E',
  accentText: '#8A5300',
  success: '#1B6E37',
  info: '#17609E',
  danger: '#B92626',
  avatarViolet: '#5F43B8',
  backdrop: '#11182773',
};

export const THEME_NAMES = ['dark', 'light'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];
export const THEME_COLORS: Record<ThemeName, ThemeColors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** Returns the six-digit `color` as a 12% background with a 28% border. */
export function createTint(color: string) {
  // The light theme's `accentText` is a dark brown, which would give a grey tint.
  const baseColor = color === LIGHT_COLORS.accentText ? LIGHT_COLORS.accentFill : color;
  return { backgroundColor: `${baseColor}1F`, borderColor: `${baseColor}47` };
}

export const GUTTER = 16;
export const GAP = 12;
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 48;
export const RADIUS = { input: 10, button: 12, card: 14, sheet: 20, pill: 999 };

export const FONT_FAMILIES = {
  heading: 'SpaceGrotesk_700Bold',
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
};

export const TEXT_VARIANTS = {
  amountLarge: { fontFamily: FONT_FAMILIES.heading, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  headline: { fontFamily: FONT_FAMILIES.heading, fontSize: 26, lineHeight: 33, letterSpacing: -0.4 },
  title: { fontFamily: FONT_FAMILIES.heading, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  subtitle: { fontFamily: FONT_FAMILIES.heading, fontSize: 16, lineHeight: 21 },
  amount: { fontFamily: FONT_FAMILIES.heading, fontSize: 15, lineHeight: 21, fontVariant: ['tabular-nums'] },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
