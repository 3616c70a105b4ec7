import type { LiveResource } from '@hearthbeam/contract';
import type { z } from 'zod';
import type { StoreApi, UseBoundStore } from 'zustand';
import { getErrorMessage } from '../../domain/api-error';
import { sleep } from '../../domain/sleep';
import { offlineCache } from '../../infrastructure/services/cache.service';
import { backgroundEvents, liveEvents, resyncEvents, signOutEvents } from './app-events';
import { createUserStore } from './create-user-store';

const CACHE_WRITE_DELAY_MS = 250;

export interface ResourceState<Data> {
  /** Null until the cache or the server has answered. */
  data: Data | null;
  /** The message of the last load if it failed. `data` keeps its previous value. */
  error: string | null;
  /** Resolves once a load that started after this call has settled. Never rejects. */
  refresh(): Promise<void>;
  /** Applies a saved change to `data`. A load in flight may predate the change, so it is repeated. */
  update(updater: (data: Data) => Data): void;
  /** Shows a save's response and reloads, because two saves' responses can arrive out of order. */
  replace(data: Data): void;
}

export type ResourceStore<Data> = UseBoundStore<StoreApi<ResourceState<Data>>>;

interface ResourceOptions<Data> {
  cacheKey: string;
  /** Validates the cached value. */
  schema: z.ZodType<Data>;
  load(): Promise<Data>;
  invalidatedBy: LiveResource;
  /** Merges a loaded value into the current one. By default it replaces it. */
  reconcile?(current: Data, loaded: Data, atLoadStart: Data | null): Data;
  /** The pause before a load that was requested during the previous one. */
  reloadDelayMs?: number;
}

/** The loading state of one resource within one session. */
interface Loader {
  isStale: boolean;
  activeLoad?: Promise<void>;
  cacheWriteTimer?: ReturnType<typeof setTimeout>;
}

/**
 * A store of one server resource. After its first `refresh` it is cached for offline use and
 * reloads on its live `invalidate` event and on each resync, until sign-out clears it.
 */
export function createResourceStore<Data>(options: ResourceOptions<Data>): ResourceStore<Data> {
  const { cacheKey, schema, load, invalidatedBy, reconcile, reloadDelayMs } = options;
  let currentLoader: Loader | null = null;
  let updateCount = 0;

  const store = createUserStore<ResourceState<Data>>((set, get) => ({
    data: null,
    error: null,
    refresh() {
      if (!currentLoader) {
        currentLoader = { isStale: true };
        void restoreFromCache(currentLoader);
      }
      currentLoader.isStale = true;
      return (currentLoader.activeLoad ??= loadUntilFresh(currentLoader));
    },
    update(updater) {
      const { data } = get();
      if (currentLoader?.activeLoad) currentLoader.isStale = true;
      if (data === null) return;
      updateCount += 1;
      set({ data: updater(data) });
    },
    replace(data) {
      get().update(() => data);
      void get().refresh();
    },
  }));

  async function restoreFromCache(loader: Loader): Promise<void> {
    const data = await offlineCache.readValue(cacheKey, schema);
    if (loader === currentLoader && store.getState().data === null) store.setState({ data });
  }

  async function loadUntilFresh(loader: Loader): Promise<void> {
    while (loader.isStale && loader === currentLoader) {
      loader.isStale = false;
      const updateCountAtStart = updateCount;
      const dataAtStart = store.getState().data;
      try {
        const loaded = await load();
        if (loader !== currentLoader || updateCount !== updateCountAtStart) continue;
        const { data } = store.getState();
        store.setState({
          data: data && reconcile ? reconcile(data, loaded, dataAtStart) : loaded,
          error: null,
        });
      } catch (error) {
        if (loader === currentLoader) store.setState({ error: getErrorMessage(error) });
      }
      if (loader.isStale && reloadDelayMs) await sleep(reloadDelayMs);
    }
    loader.activeLoad = undefined;
  }

  function flushCacheWrite(): void {
    if (currentLoader?.cacheWriteTimer === undefined) return;
    clearTimeout(currentLoader.cacheWriteTimer);
    currentLoader.cacheWriteTimer = undefined;
    void offlineCache.writeValue(cacheKey, store.getState().data);
  }

  function refreshIfInUse(): void {
    if (currentLoader) void store.getState().refresh();
  }

  store.subscribe((state, previous) => {
    if (currentLoader && state.data !== previous.data) {
      currentLoader.cacheWriteTimer ??= setTimeout(flushCacheWrite, CACHE_WRITE_DELAY_MS);
    }
  });
  // Timers stop in the background, where the system may end the process.
  backgroundEvents.subscribe(flushCacheWrite);
  liveEvents.subscribe(events => {
    if (events.some(event => event.type === 'invalidate' && event.resource === invalidatedBy)) {
      refreshIfInUse();
    }
  });
  resyncEvents.subscribe(refreshIfInUse);
  signOutEvents.subscribe(() => {
    clearTimeout(currentLoader?.cacheWriteTimer);
    currentLoader = null;
  });
  return store;
}
