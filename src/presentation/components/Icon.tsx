import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type { ReactElement } from 'react';
import { ICON_SIZE, useColors, type ColorName } from '../theme';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = ICON_SIZE.md, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return renderGlyph({ name, size, color: colors[color] });
}

/** Also Paper's icon renderer, so that its `icon` props take MaterialIcons names. */
export function renderGlyph({
  name,
  size,
  color,
}: {
  name: string;
  size: number;
  color?: string;
}): ReactElement {
  return <MaterialIcons aria-hidden name={name as IconName} size={size} color={color} />;
}
