import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchState {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** Not interactive itself, so that the touch target can be a whole row. */
function SwitchTrack({ value }: { value: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

/** A switch alone, for the `control` of a row that has a press action of its own. */
export function Switch({
  label,
  value,
  onChange,
  disabled,
}: SwitchState & { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

type SwitchRowProps = SwitchState & Omit<ListRowProps, 'onPress' | 'accessory' | 'control'>;

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      dense
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={<SwitchTrack value={value} />}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { justifyContent: 'center', paddingHorizontal: SPACING.xs, borderRadius: RADIUS.pill },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.primaryFill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: 'white' },
}));
