import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createPowerAction, supportsAction } from '../../domain/shared-actions';
import { sendAction, type ControlProps } from '../store/commands.store';
import { createThemedStyles, RADIUS } from '../theme';
import { IconButton } from './IconButton';

interface PowerButtonProps extends ControlProps {
  size: number;
  /** Adds the appliance's name to the accessible name, for lists of several appliances. */
  includesName?: boolean;
}

/** Sends the opposite of the displayed power state. Absent if the appliance has no key for that. */
export function PowerButton({
  appliance,
  control,
  size,
  includesName,
}: PowerButtonProps): ReactElement | null {
  const { power } = control.settings;
  const action = createPowerAction(!power);
  if (!supportsAction(appliance, action)) return null;
  const label = power ? 'Turn off' : 'Turn on';
  return (
    <View>
      {control.isPending && <PendingRing />}
      <IconButton
        icon="power-settings-new"
        label={includesName ? `${label} ${appliance.name}` : label}
        variant={power ? 'filled' : 'neutral'}
        size={size}
        disabled={control.isDisabled}
        onPress={() => sendAction(appliance, action)}
      />
    </View>
  );
}

function PendingRing(): ReactElement {
  const styles = useStyles();
  const angle = useSharedValue(0);
  useEffect(() => {
    angle.set(withRepeat(withTiming(360, { duration: 900, easing: Easing.linear }), -1));
  }, [angle]);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return <Animated.View style={[styles.ring, rotation]} />;
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    position: 'absolute',
    inset: -4,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.infoTint,
    borderTopColor: colors.primary,
    pointerEvents: 'none',
  },
}));
