import type { TextStyle, ViewStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { sm: 6, md: 12, lg: 16, sheet: 22, pill: 999 } as const;
export const ICON_SIZE = { sm: 18, md: 24, lg: 32, xl: 48 } as const;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 60;
/** Below this width, layouts use their compact form. */
export const NARROW_SCREEN_WIDTH = 360;
export const DISABLED_OPACITY = 0.45;

export const SHADOW = {
  card: '0 1px 4px rgba(0, 0, 0, 0.06)',
  raised: '0 4px 12px rgba(0, 0, 0, 0.10)',
} as const;

/** Centres content and keeps it at a readable width on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 600,
  alignSelf: 'center',
} as const satisfies ViewStyle;

/** Each weight is its own family. With any other `fontWeight`, Android falls back to Roboto. */
export const FONTS = {
  regular: { fontFamily: 'SourceSans3-Regular', fontWeight: '400' },
  medium: { fontFamily: 'SourceSans3-Medium', fontWeight: '400' },
  semibold: { fontFamily: 'SourceSans3-Semibold', fontWeight: '400' },
  bold: { fontFamily: 'SourceSans3-Bold', fontWeight: '400' },
} as const;

export const TYPOGRAPHY = {
  display: { ...FONTS.bold, fontSize: 30, lineHeight: 38 },
  headline: { ...FONTS.bold, fontSize: 24, lineHeight: 30 },
  title: { ...FONTS.bold, fontSize: 20, lineHeight: 26 },
  heading: { ...FONTS.semibold, fontSize: 17, lineHeight: 22 },
  strong: { ...FONTS.semibold, fontSize: 15, lineHeight: 20 },
  body: { ...FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { ...FONTS.medium, fontSize: 13, lineHeight: 18 },
  detail: { ...FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { ...FONTS.semibold, fontSize: 11, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
