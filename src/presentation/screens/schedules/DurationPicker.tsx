import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../../../domain/automation/format-timing';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, RADIUS } from '../../theme';

const PRESET_MINUTES = [15, 30, 45, 60, 120, 180, 240, 480];

/** A preset takes one tap. The steppers reach any other multiple of five minutes within a day. */
export function DurationPicker({
  onSelect,
}: {
  onSelect: (minutes: number) => void;
}): ReactElement {
  const styles = useStyles();
  const [hours, setHours] = useState(1);
  const [minutes, setMinutes] = useState(30);
  const totalMinutes = hours * 60 + minutes;
  return (
    <>
      <TileGrid>
        {PRESET_MINUTES.map(preset => (
          <Touchable key={preset} onPress={() => onSelect(preset)} style={styles.preset}>
            <Text variant="strong" color="primary">
              {formatMinutes(preset)}
            </Text>
          </Touchable>
        ))}
      </TileGrid>
      <Field label="Or choose your own">
        <View style={styles.stepperRow}>
          <Text variant="strong">Hours</Text>
          <Stepper label="hours" value={hours} min={0} max={23} onChange={setHours} />
        </View>
        <View style={styles.stepperRow}>
          <Text variant="strong">Minutes</Text>
          <Stepper
            label="minutes"
            value={minutes}
            min={0}
            max={55}
            step={5}
            onChange={setMinutes}
          />
        </View>
      </Field>
      <Button
        label="Start timer"
        variant="outlined"
        disabled={totalMinutes === 0}
        onPress={() => onSelect(totalMinutes)}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  preset: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.infoTint,
  },
  stepperRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
