import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Field } from '../../components/Field';
import { SettingsGroup } from '../../components/SettingsGroup';
import { updatePreferences, usePreferencesStore } from '../../store/preferences.store';
import { SPACING } from '../../theme';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const UNIT_OPTIONS = [
  { value: 'C', label: 'Celsius (°C)' },
  { value: 'F', label: 'Fahrenheit (°F)' },
] as const;

export function DisplaySettings(): ReactElement {
  const preferences = usePreferencesStore();
  return (
    <SettingsGroup title="Display">
      <View style={styles.fields}>
        <Field label="Appearance">
          <ChoiceChips
            stretch
            label="Appearance"
            options={THEME_OPTIONS}
            selected={preferences.themeMode}
            onSelect={themeMode => updatePreferences({ themeMode })}
          />
        </Field>
        <Field label="Temperature unit">
          <ChoiceChips
            stretch
            label="Temperature unit"
            options={UNIT_OPTIONS}
            selected={preferences.temperatureUnit}
            onSelect={temperatureUnit => updatePreferences({ temperatureUnit })}
          />
        </Field>
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ fields: { padding: SPACING.md, gap: SPACING.md } });
