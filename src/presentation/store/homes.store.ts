import { homeSchema, type Appliance, type ApplianceState, type Home } from '@hearthbeam/contract';
import { useMemo } from 'react';
import { z } from 'zod';
import {
  applyApplianceStates,
  applyHubStatus,
  indexAppliances,
  reconcileHomes,
  removeAppliance,
} from '../../domain/homes';
import * as appliancesService from '../../infrastructure/services/appliances.service';
import * as homesService from '../../infrastructure/services/homes.service';
import { liveEvents } from './app-events';
import { createResourceStore } from './create-resource-store';

/** The user's own home first, then the homes that share appliances with them. */
export const useHomesStore = createResourceStore({
  cacheKey: 'homes',
  schema: z.array(homeSchema),
  load: homesService.listHomes,
  invalidatedBy: 'homes',
  reconcile: reconcileHomes,
});

export function useOwnHome(): Home | undefined {
  return useHomesStore(({ data }) => data?.[0]);
}

export function useAppliance(applianceId: string): Appliance | undefined {
  return useHomesStore(({ data }) => (data ? indexAppliances(data).get(applianceId) : undefined));
}

export function getAppliance(applianceId: string): Appliance | undefined {
  const { data } = useHomesStore.getState();
  return data ? indexAppliances(data).get(applianceId) : undefined;
}

/** Owned and shared appliances. The caller re-renders whenever any of them changes. */
export function useAppliances(): Appliance[] {
  const homes = useHomesStore(state => state.data);
  return useMemo(() => homes?.flatMap(home => home.appliances) ?? [], [homes]);
}

export async function renameHome(homeId: string, name: string): Promise<void> {
  await homesService.renameHome(homeId, name);
  useHomesStore
    .getState()
    .update(homes => homes.map(home => (home.id === homeId ? { ...home, name } : home)));
}

export const { getApplianceDependents } = appliancesService;

export async function deleteAppliance(applianceId: string): Promise<void> {
  await appliancesService.deleteAppliance(applianceId);
  useHomesStore.getState().update(homes => removeAppliance(homes, applianceId));
}

/** States are versioned, so unlike `update` this does not need to repeat a load in flight. */
function storeApplianceStates(states: ApplianceState[]): void {
  if (states.length === 0) return;
  useHomesStore.setState(({ data }) => ({ data: data && applyApplianceStates(data, states) }));
  // The load that brings a new appliance may have read it before this change.
  if (states.some(({ applianceId }) => !getAppliance(applianceId))) {
    void useHomesStore.getState().refresh();
  }
}

liveEvents.subscribe(events => {
  const states: ApplianceState[] = [];
  for (const event of events) {
    if (event.type === 'state') {
      states.push(event.state);
    } else if (event.type === 'command' && event.command.resultState) {
      states.push(event.command.resultState);
    } else if (event.type === 'hubStatus') {
      useHomesStore.getState().update(homes => applyHubStatus(homes, event.hubId, event.status));
    }
  }
  storeApplianceStates(states);
});
