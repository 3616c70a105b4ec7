import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { ICON_SIZE, RADIUS, TOUCH_TARGET, TYPOGRAPHY, useColors, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A pill of the minimum touch height, for use inside rows and headers. */
  compact?: boolean;
  destructive?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const PAPER_MODES = {
  filled: 'contained',
  tonal: 'contained-tonal',
  outlined: 'outlined',
  text: 'text',
} as const;

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  compact = variant === 'text',
  destructive,
  loading,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const tone = destructive ? 'error' : 'primary';
  const enabledColor: ColorName = variant === 'filled' ? 'onFill' : tone;
  const labelColor = disabled ? 'tertiary' : enabledColor;
  const backgroundColors: Partial<Record<ButtonVariant, string>> = {
    filled: destructive ? colors.error : colors.primaryFill,
    tonal: destructive ? colors.errorTint : colors.infoTint,
  };
  // Paper's ripple takes the label's colour, which would lower the label's contrast.
  const rippleColors: Partial<Record<ButtonVariant, string>> = {
    filled: colors.fillHighlight,
    tonal: colors.tintShade,
  };
  const iconElement = loading ? (
    <Spinner color={labelColor} />
  ) : (
    icon && <Icon name={icon} size={compact ? ICON_SIZE.sm : 22} color={labelColor} />
  );
  return (
    <PaperButton
      mode={PAPER_MODES[variant]}
      icon={iconElement && (() => iconElement)}
      buttonColor={backgroundColors[variant]}
      rippleColor={rippleColors[variant]}
      textColor={colors[labelColor]}
      disabled={disabled}
      onPress={() => !loading && onPress()}
      accessibilityLabel={accessibilityLabel}
      // Paper keeps the label on one line.
      maxFontSizeMultiplier={1.5}
      style={[
        compact ? styles.pill : styles.rounded,
        !disabled && { borderColor: colors[tone] },
        style,
      ]}
      contentStyle={compact ? styles.compactContent : styles.content}
      labelStyle={compact ? TYPOGRAPHY.strong : TYPOGRAPHY.heading}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: RADIUS.md },
  pill: { borderRadius: TOUCH_TARGET / 2 },
  content: { minHeight: 52 },
  compactContent: { minHeight: TOUCH_TARGET },
});
