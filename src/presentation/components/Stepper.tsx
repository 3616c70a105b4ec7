import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { announceMessage } from '../store/feedback.store';
import { SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Completes the buttons' names: "Decrease {label}" and "Increase {label}". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  disabled?: boolean;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
  disabled,
}: StepperProps): ReactElement {
  function changeBy(delta: number): void {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    onChange(nextValue);
    announceMessage(formatValue(nextValue));
  }
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="tonal"
        label={`Decrease ${label}`}
        disabled={disabled || value <= min}
        onPress={() => changeBy(-step)}
      />
      <Text variant="title" centered style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        variant="tonal"
        label={`Increase ${label}`}
        disabled={disabled || value >= max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { minWidth: 56, flexShrink: 1 },
});
