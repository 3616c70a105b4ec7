import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useColors, type ColorName } from '../../theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A 260° arc around (50, 50), open at the bottom. */
const RADIUS = 46;
const SWEEP_RADIANS = (260 * Math.PI) / 180;
const END_OFFSET_X = RADIUS * Math.sin(SWEEP_RADIANS / 2);
const END_Y = 50 - RADIUS * Math.cos(SWEEP_RADIANS / 2);
const ARC_LENGTH = RADIUS * SWEEP_RADIANS;
const VIEW_HEIGHT = 84;
const ARC_PROPS = {
  d: `M${50 - END_OFFSET_X},${END_Y} A${RADIUS},${RADIUS} 0 1 1 ${50 + END_OFFSET_X},${END_Y}`,
  fill: 'none',
  strokeWidth: 5.5,
  strokeLinecap: 'round',
} as const;

interface GaugeProps {
  /** The filled part of the arc, from 0 to 1. */
  fraction: number;
  color: ColorName;
}

export function Gauge({ fraction, color, children }: PropsWithChildren<GaugeProps>): ReactElement {
  const colors = useColors();
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(ARC_LENGTH * (1 - fraction), { duration: 220 }),
  }));
  return (
    <View style={styles.gauge}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 100 ${VIEW_HEIGHT}`}>
          <Path {...ARC_PROPS} stroke={colors.border} />
          {fraction > 0 && (
            <AnimatedPath
              {...ARC_PROPS}
              stroke={colors[color]}
              strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
              animatedProps={fillProps}
            />
          )}
        </Svg>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flex: 1, maxWidth: 176, aspectRatio: 100 / VIEW_HEIGHT },
  content: {
    position: 'absolute',
    top: '16%',
    bottom: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
