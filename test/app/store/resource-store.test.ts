import { z } from 'zod';
import { offlineCache } from '../../../src/data/storage';
import { ApiError } from '../../../src/domain/api-error';
import {
  backgroundEvents,
  liveEvents,
  resyncEvents,
  signOutEvents,
} from '../../../src/presentation/store/app-events';
import { createResourceStore } from '../../../src/presentation/store/create-resource-store';

jest.useFakeTimers();

afterEach(async () => {
  signOutEvents.emit();
  await offlineCache.clear();
});

/** Each load stays pending until the test settles its entry in `loads`. */
function createStore() {
  const loads = [];
  const store = createResourceStore({
    cacheKey: 'names',
    schema: z.array(z.string()),
    load: () => new Promise((resolve, reject) => loads.push({ resolve, reject })),
    invalidatedBy: 'scenes',
  });
  void store.getState().refresh();
  return { store, loads };
}

async function resolveLoad(load, data) {
  load.resolve(data);
  await jest.runAllTimersAsync();
}

test('cached data is shown when the load fails', async () => {
  await offlineCache.writeValue('names', ['cached']);
  const { store, loads } = createStore();

  loads[0].reject(new ApiError('offline', 'Offline.'));
  await jest.runAllTimersAsync();

  expect(store.getState()).toMatchObject({ data: ['cached'], error: 'Offline.' });
});

test('a cache entry of another shape is ignored', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await offlineCache.writeValue('names', { unexpected: true });
  const { store } = createStore();
  await jest.runAllTimersAsync();

  expect(store.getState().data).toBeNull();
});

test('any number of invalidations during a load cause one more load', async () => {
  const { store, loads } = createStore();
  liveEvents.emit([{ type: 'invalidate', resource: 'scenes' }]);
  liveEvents.emit([{ type: 'invalidate', resource: 'scenes' }]);

  await resolveLoad(loads[0], ['old']);
  await resolveLoad(loads[1], ['new']);

  expect(loads).toHaveLength(2);
  expect(store.getState().data).toEqual(['new']);
});

test('a load that predates a saved change does not undo it', async () => {
  const { store, loads } = createStore();
  await resolveLoad(loads[0], []);
  resyncEvents.emit();

  store.getState().update(names => [...names, 'saved']);
  await resolveLoad(loads[1], []);

  expect(store.getState().data).toEqual(['saved']);
  expect(loads).toHaveLength(3);
});

test('a response that arrives after sign-out reaches neither the store nor the cache', async () => {
  const { store, loads } = createStore();

  signOutEvents.emit();
  await resolveLoad(loads[0], ['private']);

  expect(store.getState().data).toBeNull();
  expect(await offlineCache.readValue('names', z.unknown())).toBeNull();
});

test('a waiting cache write happens at once when the app leaves the foreground', async () => {
  const { loads } = createStore();
  loads[0].resolve(['latest']);
  await jest.advanceTimersByTimeAsync(0);

  backgroundEvents.emit();

  expect(await offlineCache.readValue('names', z.unknown())).toEqual(['latest']);
});

test('sign-out cancels a cache write that is still waiting', async () => {
  const { loads } = createStore();
  loads[0].resolve(['private']);
  await jest.advanceTimersByTimeAsync(0);

  signOutEvents.emit();
  await jest.runAllTimersAsync();

  expect(await offlineCache.readValue('names', z.unknown())).toBeNull();
});
