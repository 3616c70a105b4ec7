import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, useColors, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

const ICON_DIAMETER = 80;
const INNER_RING_DIAMETER = 104;
const OUTER_RING_DIAMETER = 136;
const PULSE_DURATION_MS = 1600;

export interface RingedIconProps {
  icon: IconName;
  tone?: Tone;
  /** Animates a ring outwards, while something is in progress. */
  pulsing?: boolean;
}

export function RingedIcon({ icon, tone = 'primary', pulsing }: RingedIconProps): ReactElement {
  const colors = useColors();
  const tint = colors[tone === 'primary' ? 'infoTint' : (`${tone}Tint` as const)];
  return (
    <View style={[styles.ring, styles.outerRing, { borderColor: tint }]}>
      {pulsing && <Pulse color={colors[tone]} />}
      <View style={[styles.ring, styles.innerRing, { backgroundColor: tint }]}>
        <IconCircle icon={icon} tone={tone} size={ICON_DIAMETER} filled={tone !== 'warning'} />
      </View>
    </View>
  );
}

/** With reduced motion, Reanimated skips to the end, where the ring is transparent. */
function Pulse({ color }: { color: string }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad) };
    progress.set(withRepeat(withTiming(1, timing), -1));
    return () => cancelAnimation(progress);
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.35 * (1 - progress.get()),
    transform: [{ scale: 0.75 + 0.4 * progress.get() }],
  }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.ring, { backgroundColor: color }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  outerRing: { width: OUTER_RING_DIAMETER, height: OUTER_RING_DIAMETER, borderWidth: 2 },
  innerRing: { width: INNER_RING_DIAMETER, height: INNER_RING_DIAMETER },
});
