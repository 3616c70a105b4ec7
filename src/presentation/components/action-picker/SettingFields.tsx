import type { ApplianceType, SetParams } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTemperature } from '../../../domain/format-text';
import { getFanSpeedLabel, getLevelLabel, MODE_LABELS } from '../../../domain/labels';
import {
  getSelectableRange,
  listFanSpeeds,
  listModes,
  mergeSetParams,
  type SharedActions,
} from '../../../domain/shared-actions';
import { useTemperatureUnit } from '../../store/preferences.store';
import { SPACING } from '../../theme';
import { ChoiceChips } from '../ChoiceChips';
import { Field } from '../Field';
import { Stepper } from '../Stepper';

const INITIAL_TEMP_C = 24;
const KEEP_LABEL = 'Keep';
const TEMPERATURE_OPTIONS = [
  { value: false, label: KEEP_LABEL },
  { value: true, label: 'Set' },
];
const SWING_OPTIONS = [
  { value: true, label: 'On' },
  { value: false, label: 'Off' },
];

interface SettingFieldsProps {
  shared: SharedActions;
  type: ApplianceType | undefined;
  params: SetParams;
  onChange: (params: SetParams) => void;
}

/** The optional settings of a `set` action. "Keep" leaves a setting out of the action. */
export function SettingFields({
  shared: { ac, levelCount },
  type,
  params,
  onChange,
}: SettingFieldsProps): ReactElement {
  const unit = useTemperatureUnit();
  const range = ac && getSelectableRange(ac, params.mode);
  const fanSpeeds = ac ? listFanSpeeds(ac, params.mode) : [];
  const changeParams = (changes: SetParams): void => onChange(mergeSetParams(params, changes, ac));
  return (
    <>
      {ac && (
        <OptionalChoice
          label="Mode"
          options={listModes(ac).map(mode => ({ value: mode, label: MODE_LABELS[mode] }))}
          selected={params.mode}
          onSelect={mode => changeParams({ mode })}
        />
      )}
      {range && (
        <Field label="Temperature">
          <View style={styles.temperature}>
            <ChoiceChips
              label="Temperature"
              options={TEMPERATURE_OPTIONS}
              selected={params.setTempC !== undefined}
              onSelect={isSet =>
                changeParams({ setTempC: isSet ? (params.setTempC ?? INITIAL_TEMP_C) : undefined })
              }
            />
            {params.setTempC !== undefined && (
              <Stepper
                label="temperature"
                value={params.setTempC}
                min={range.minC}
                max={range.maxC}
                formatValue={tempC => formatTemperature(tempC, unit)}
                onChange={setTempC => changeParams({ setTempC })}
              />
            )}
          </View>
        </Field>
      )}
      {ac && fanSpeeds.length > 0 && (
        <OptionalChoice
          label="Fan speed"
          options={fanSpeeds.map(speed => ({
            value: speed,
            label: getFanSpeedLabel(speed, ac.fanSpeeds),
          }))}
          selected={params.fanSpeed}
          onSelect={fanSpeed => changeParams({ fanSpeed })}
        />
      )}
      {ac?.hasSwing && (
        <OptionalChoice
          label="Swing"
          options={SWING_OPTIONS}
          selected={params.swing}
          onSelect={swing => changeParams({ swing })}
        />
      )}
      {levelCount !== null && (
        <OptionalChoice
          label={getLevelLabel(type)}
          options={Array.from({ length: levelCount }, (_, index) => ({
            value: index + 1,
            label: String(index + 1),
          }))}
          selected={params.level}
          onSelect={level => changeParams({ level })}
        />
      )}
    </>
  );
}

interface OptionalChoiceProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selected: Value | undefined;
  onSelect: (value: Value | undefined) => void;
}

function OptionalChoice<Value>({ options, ...props }: OptionalChoiceProps<Value>): ReactElement {
  return (
    <Field label={props.label}>
      <ChoiceChips<Value | undefined>
        {...props}
        stretch={options.length <= 6}
        options={[{ value: undefined, label: KEEP_LABEL }, ...options]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  temperature: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
