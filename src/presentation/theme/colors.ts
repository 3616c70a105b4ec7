/** A status colour. Each tone has a foreground of its name and a background with the suffix `Tint`. */
export type Tone = 'primary' | 'success' | 'error' | 'warning' | 'info' | 'neutral';

export const LIGHT_COLORS = {
  background: '#F1F5F9',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  /** The outline of inputs and unchecked controls, with a contrast of 3 or more. */
  outline: '#7C8BA1',
  text: '#0F172A',
  secondary: '#475569',
  tertiary: '#5B6B82',
  primaryFill: '#1E40AF',
  /** Text and icons on `primaryFill` or on a tone's foreground. */
  onFill: '#FFFFFF',
  /** A button, or press feedback, on `primaryFill`. */
  fillHighlight: '#FFFFFF33',
  /** Press feedback on a tint. */
  tintShade: '#00000024',
  primary: '#1E40AF',
  primaryTint: '#EFF6FF',
  success: '#047857',
  successTint: '#D1FAE5',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  neutral: '#475569',
  neutralTint: '#E9EEF5',
  scrim: '#00000080',
  /** The logo's colours, which are the same in both themes. */
  brand: '#1E40AF',
  onBrand: '#FFFFFF',
  /** The in-app notice banner, whose text is `onBrand`. */
  banner: '#0D2347',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  text: '#F1F5F9',
  secondary: '#CBD5E1',
  tertiary: '#9AA8BC',
  primaryFill: '#3B82F6',
  onFill: '#0F172A',
  fillHighlight: '#FFFFFF40',
  primary: '#60A5FA',
  primaryTint: '#1E3A5F',
  success: '#34D399',
  successTint: '#064E3B',
  error: '#FCA5A5',
  errorTint: '#7F1D1D',
  warning: '#FBBF24',
  warningTint: '#78350F',
  info: '#60A5FA',
  infoTint: '#1E3A5F',
  neutral: '#CBD5E1',
  neutralTint: '#334155',
  scrim: '#000000B3',
  banner: '#1E3A8A',
};
