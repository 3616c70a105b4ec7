import { create } from 'zustand';
import type { TemperatureUnit } from '../../domain/format-text';
import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/preferences';
import {
  readPreferences,
  writePreferences,
} from '../../infrastructure/services/preferences.service';

export const usePreferencesStore = create<Preferences>(() => DEFAULT_PREFERENCES);

export async function restorePreferences(): Promise<void> {
  usePreferencesStore.setState(await readPreferences());
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
  void writePreferences(usePreferencesStore.getState());
}

export function useTemperatureUnit(): TemperatureUnit {
  return usePreferencesStore(state => state.temperatureUnit);
}
