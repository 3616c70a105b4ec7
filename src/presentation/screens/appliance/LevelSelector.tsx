import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { getLevelLabel } from '../../../domain/labels';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { Touchable } from '../../components/Touchable';
import { sendAction, type ControlProps } from '../../store/commands.store';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';

const MAX_COLUMN_COUNT = 5;
const MIN_BAR_HEIGHT = 12;
const MAX_BAR_HEIGHT = 64;

/** A fan's speed or a light's brightness as rising bars. One tap reaches any level. */
export function LevelSelector({ appliance, control }: ControlProps): ReactElement {
  const styles = useStyles();
  const levelCount = appliance.levelCount ?? 0;
  const label = getLevelLabel(appliance.type);
  return (
    <Section title={label} note={`${control.settings.level} of ${levelCount}`}>
      <Card style={styles.card}>
        <TileGrid
          fixed
          role="radiogroup"
          aria-label={label}
          columns={Math.min(levelCount, MAX_COLUMN_COUNT)}
        >
          {Array.from({ length: levelCount }, (_, index) => index + 1).map(level => (
            <Touchable
              key={level}
              role="radio"
              aria-label={`${label} ${level}`}
              aria-checked={level === control.settings.level}
              disabled={control.isDisabled}
              onPress={() => sendAction(appliance, { action: 'set', params: { level } })}
              style={styles.level}
            >
              <LevelBar
                fraction={level / levelCount}
                isFilled={level <= (control.settings.level ?? 0)}
                isOn={control.settings.power}
              />
              <Text
                variant="strong"
                color={level === control.settings.level ? 'text' : 'tertiary'}
                centered
              >
                {level}
              </Text>
            </Touchable>
          ))}
        </TileGrid>
      </Card>
    </Section>
  );
}

interface LevelBarProps {
  fraction: number;
  isFilled: boolean;
  isOn: boolean;
}

function LevelBar({ fraction, isFilled, isOn }: LevelBarProps): ReactElement {
  const styles = useStyles();
  const height = MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  const fillPosition = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isFilled ? 0 : height + 1, { duration: 200 }) }],
  }));
  return (
    <View style={[styles.bar, { height }]}>
      <Animated.View style={[styles.fill, isOn && styles.activeFill, fillPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingBottom: SPACING.sm },
  level: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.xs, borderRadius: RADIUS.sm },
  bar: { overflow: 'hidden', borderRadius: RADIUS.sm, backgroundColor: colors.border },
  fill: { flex: 1, backgroundColor: colors.outline },
  activeFill: { backgroundColor: colors.primaryFill },
}));
