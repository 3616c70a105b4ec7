import { preferenceStorage } from '../../data/storage';
import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from '../../domain/preferences';

const STORAGE_KEY = 'preferences';

export async function readPreferences(): Promise<Preferences> {
  return (await preferenceStorage.readValue(STORAGE_KEY, preferencesSchema)) ?? DEFAULT_PREFERENCES;
}

export function writePreferences(preferences: Preferences): Promise<void> {
  return preferenceStorage.writeValue(STORAGE_KEY, preferences);
}
