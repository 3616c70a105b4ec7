import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TYPOGRAPHY, useColors, type ColorName, type TextVariant } from '../theme';

/** The largest variants grow less than body text, as the platforms' own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.5, headline: 1.6 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[styles[variant], { color: colors[color] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centered: { textAlign: 'center' } });
