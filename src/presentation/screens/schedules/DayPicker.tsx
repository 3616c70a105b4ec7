import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  findRepeatPreset,
  REPEAT_PRESETS,
  WEEKDAYS,
  WEEKEND_DAYS,
} from '../../../domain/automation/schedules';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Field } from '../../components/Field';
import { SPACING } from '../../theme';

const PRESET_OPTIONS = REPEAT_PRESETS.map(({ label }) => ({ value: label, label }));

/** Two groups, so that on a narrow screen the weekend wraps as a whole. */
const DAY_GROUPS = [
  { label: 'Monday to Friday', days: WEEKDAYS },
  { label: 'Saturday and Sunday', days: WEEKEND_DAYS },
];

interface DayPickerProps {
  value: number[];
  onChange: (days: number[]) => void;
}

export function DayPicker({ value, onChange }: DayPickerProps): ReactElement {
  function toggleDay(day: number): void {
    onChange(value.includes(day) ? value.filter(item => item !== day) : [...value, day].sort());
  }

  function selectPreset(label: string): void {
    const preset = REPEAT_PRESETS.find(item => item.label === label);
    if (preset) onChange([...preset.days].sort());
  }

  return (
    <Field
      label="Repeat"
      hint={value.length === 0 ? 'Runs once, then switches itself off.' : undefined}
    >
      <View style={styles.rows}>
        <ChoiceChips
          label="Repeat"
          stretch
          options={PRESET_OPTIONS}
          selected={findRepeatPreset(value)?.label}
          onSelect={selectPreset}
        />
        <View style={styles.days}>
          {DAY_GROUPS.map(({ label, days }) => (
            <View key={label} style={[styles.dayGroup, { flexGrow: days.length }]}>
              <ChoiceChips
                label={label}
                stretch
                options={days.map(day => ({
                  value: day,
                  label: moment.weekdaysMin(day),
                  accessibilityLabel: moment.weekdays(day),
                }))}
                selected={value}
                onSelect={toggleDay}
              />
            </View>
          ))}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  dayGroup: { maxWidth: '100%' },
});
