import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { readPreferences } from '../../../src/infrastructure/services/preferences.service';
import { useAccountStore } from '../../../src/presentation/store/account.store';
import { useHomesStore } from '../../../src/presentation/store/homes.store';
import { useMissionsStore } from '../../../src/presentation/store/missions.store';
import { useNoticesStore } from '../../../src/presentation/store/notices.store';
import { usePasskeysStore } from '../../../src/presentation/store/passkeys.store';
import { useScenesStore } from '../../../src/presentation/store/scenes.store';
import { useSchedulesStore } from '../../../src/presentation/store/schedules.store';
import { useSharesStore } from '../../../src/presentation/store/shares.store';
import { useSignedInDevicesStore } from '../../../src/presentation/store/signed-in-devices.store';
// What installed apps have stored. A schema change must keep reading it, so it is never edited.
import storedValues from '../support/stored-values-v1.json';

jest.useFakeTimers();

test.each([
  ['account', useAccountStore],
  ['homes', useHomesStore],
  ['missions', useMissionsStore],
  ['notices', useNoticesStore],
  ['passkeys', usePasskeysStore],
  ['scenes', useScenesStore],
  ['schedules', useSchedulesStore],
  ['sessions', useSignedInDevicesStore],
  ['shares', useSharesStore],
])('the version 1 cache entry of %s opens', async (key, store) => {
  await createAsyncStorage('offline-cache').setItem(`v1/${key}`, JSON.stringify(storedValues[key]));

  await store.getState().refresh();
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().data).toEqual(storedValues[key]);
});

test('an unknown preference value leaves the other preferences', async () => {
  const json = JSON.stringify({ themeMode: 'sepia', temperatureUnit: 'F' });
  await createAsyncStorage('preferences').setItem('v1/preferences', json);

  expect(await readPreferences()).toMatchObject({ themeMode: 'system', temperatureUnit: 'F' });
});
