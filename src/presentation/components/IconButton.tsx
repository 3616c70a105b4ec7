import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ICON_SIZE, TOUCH_TARGET, useColors, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  plain: { foreground: 'text', background: null },
  neutral: { foreground: 'neutral', background: 'neutralTint' },
  tonal: { foreground: 'primary', background: 'infoTint' },
  filled: { foreground: 'onFill', background: 'primaryFill' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  color?: ColorName;
  size?: number;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANT_COLORS[variant].foreground,
  size = TOUCH_TARGET,
  loading,
  disabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled}
      onPress={() => !loading && onPress()}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        background && { backgroundColor: colors[background] },
      ]}
    >
      {loading ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} color={color} size={Math.max(ICON_SIZE.md, size / 2)} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
