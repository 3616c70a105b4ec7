import type { ReactElement } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { createThemedStyles, RADIUS, SHADOW, SPACING, TOUCH_TARGET, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps extends AccessibilityProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** When defined, the tile is a radio button. */
  selected?: boolean;
  /** Shows a spinner instead of the icon. The tile stays pressable. */
  busy?: boolean;
  disabled?: boolean;
}

export function Tile({
  icon,
  label,
  tone = 'primary',
  selected,
  busy,
  ...props
}: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-busy={busy}
      {...props}
      style={[styles.tile, selected && styles.selectedTile]}
    >
      <View style={styles.icon}>
        {busy ? <Spinner color={tone} /> : <IconCircle icon={icon} tone={tone} filled={selected} />}
      </View>
      <Text variant="label" centered numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  selectedTile: { borderColor: colors.primaryFill },
  icon: { height: TOUCH_TARGET, justifyContent: 'center' },
  label: { alignSelf: 'stretch', paddingHorizontal: SPACING.xs / 2 },
}));
