import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TYPOGRAPHY, useColors, type ColorName, type TextVariant } from '../theme';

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
      {...props}
      style={[styles[variant], { color: colors[color] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centered: { textAlign: 'center' } });
