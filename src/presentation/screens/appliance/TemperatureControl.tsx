import { clampTemperature, getTemperatureRange, type AcCapabilities } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { convertTemperature, formatTemperature } from '../../../domain/format-text';
import { MODE_LABELS } from '../../../domain/labels';
import { MODE_ICONS } from '../../components/appliance-icons';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { sendTemperature, type ControlProps } from '../../store/commands.store';
import { announceMessage, showSnackbar } from '../../store/feedback.store';
import { useTemperatureUnit } from '../../store/preferences.store';
import { ICON_SIZE, NARROW_SCREEN_WIDTH } from '../../theme';
import { Gauge } from './Gauge';

const BUTTON_SIZE = 56;

export function TemperatureControl({
  appliance,
  control,
  ac,
}: ControlProps & { ac: AcCapabilities }): ReactElement | null {
  const unit = useTemperatureUnit();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const { power, mode, setTempC } = control.settings;
  if (!mode) return null;

  const range = getTemperatureRange(ac, mode);
  const isAdjustable = range !== null && setTempC !== null;
  const { icon, tone } = MODE_ICONS[mode];
  const accentColor = power ? tone : 'tertiary';

  function changeTemperature(deltaC: 1 | -1): void {
    if (!isAdjustable) return;
    const nextTempC = clampTemperature(setTempC + deltaC, range);
    const text = formatTemperature(nextTempC, unit);
    if (nextTempC === setTempC) {
      showSnackbar(`${text} is the ${deltaC > 0 ? 'highest' : 'lowest'} setting.`);
      return;
    }
    scale.set(
      withSequence(
        withTiming(1 + deltaC * 0.08, { duration: 70 }),
        withTiming(1, { duration: 160 }),
      ),
    );
    sendTemperature(appliance, nextTempC);
    announceMessage(text);
  }

  const buttonProps = {
    variant: 'tonal',
    size: BUTTON_SIZE,
    disabled: control.isDisabled || !isAdjustable,
  } as const;
  return (
    <View style={styles.row}>
      <IconButton
        {...buttonProps}
        icon="remove"
        label="Lower temperature"
        onPress={() => changeTemperature(-1)}
      />
      <Gauge
        fraction={isAdjustable ? (setTempC - range.minC + 1) / (range.maxC - range.minC + 1) : 0}
        color={accentColor}
      >
        {isAdjustable ? (
          <Animated.View accessible testID="set-temperature" style={[styles.reading, scaleStyle]}>
            <Text
              variant="display"
              color={power ? 'text' : 'tertiary'}
              allowFontScaling={false}
              style={[styles.number, isNarrow && styles.narrowNumber]}
            >
              {convertTemperature(setTempC, unit)}
            </Text>
            <Text
              variant="heading"
              color="secondary"
              maxFontSizeMultiplier={1.2}
              style={styles.unit}
            >
              °{unit}
            </Text>
          </Animated.View>
        ) : (
          <Icon name={icon} size={ICON_SIZE.xl} color={accentColor} />
        )}
        <Text variant="strong" color={accentColor} maxFontSizeMultiplier={1.2}>
          {power ? MODE_LABELS[mode] : 'When on'}
        </Text>
      </Gauge>
      <IconButton
        {...buttonProps}
        icon="add"
        label="Raise temperature"
        onPress={() => changeTemperature(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', gap: 10 },
  reading: { flexDirection: 'row', paddingLeft: 12 },
  number: { fontSize: 56, lineHeight: 62, fontVariant: ['tabular-nums'] },
  narrowNumber: { fontSize: 44, lineHeight: 50 },
  unit: { marginTop: 8 },
});
