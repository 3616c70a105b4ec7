import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  filled?: boolean;
  /** A rounded square, for settings and inbox rows. */
  square?: boolean;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = TOUCH_TARGET,
  filled,
  square,
}: IconCircleProps): ReactElement {
  const colors = useColors();
  const fillColor = colors[tone === 'primary' ? 'primaryFill' : tone];
  const backgroundColor = filled ? fillColor : colors[`${tone}Tint`];
  const borderRadius = square ? Math.round(size * 0.28) : RADIUS.pill;
  return (
    <View style={[styles.circle, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={2 * Math.round(size * 0.27)} color={filled ? 'onFill' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
