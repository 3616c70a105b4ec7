import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors, type ColorName } from '../theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ color = 'primary', size = 'small' }: SpinnerProps): ReactElement {
  const colors = useColors();
  return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
}
