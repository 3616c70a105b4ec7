import type { Appliance, ApplianceState, Home, HubStatus } from '@hearthbeam/contract';
import { reconcileById, removeById } from './list-updates';

const applianceIndexes = new WeakMap<Home[], Map<string, Appliance>>();

/** Every appliance of `homes` by id, in order. Memoized per array, so selectors can call it. */
export function indexAppliances(homes: Home[]): Map<string, Appliance> {
  let index = applianceIndexes.get(homes);
  if (!index) {
    index = new Map(homes.flatMap(home => home.appliances).map(item => [item.id, item]));
    applianceIndexes.set(homes, index);
  }
  return index;
}

function mapAppliances(homes: Home[], mapper: (appliance: Appliance) => Appliance): Home[] {
  return homes.map(home => ({ ...home, appliances: home.appliances.map(mapper) }));
}

function applyNewerState(appliance: Appliance, state: ApplianceState | undefined): Appliance {
  return state && state.version > appliance.state.version ? { ...appliance, state } : appliance;
}

/** Ignores a state that is not newer than the known one. Unchanged appliances keep their identity. */
export function applyApplianceStates(homes: Home[], states: ApplianceState[]): Home[] {
  const newestStates = new Map(
    [...states].sort((a, b) => a.version - b.version).map(state => [state.applianceId, state]),
  );
  return mapAppliances(homes, item => applyNewerState(item, newestStates.get(item.id)));
}

export function applyHubStatus(homes: Home[], hubId: string, status: HubStatus): Home[] {
  return mapAppliances(homes, appliance =>
    appliance.hubId === hubId ? { ...appliance, hubStatus: status } : appliance,
  ).map(home => ({
    ...home,
    hubs: home.hubs.map(hub => (hub.id === hubId ? { ...hub, status } : hub)),
  }));
}

/**
 * Keeps the states that arrived since `atLoadStart`, and unchanged appliances' identity. Any other
 * state yields to the loaded one, whose version is lower once the server has restored a backup.
 */
export function reconcileHomes(
  current: Home[],
  loaded: Home[],
  atLoadStart: Home[] | null,
): Home[] {
  const knownAppliances = [...indexAppliances(current).values()];
  const earlierAppliances = indexAppliances(atLoadStart ?? []);
  const arrivedStates = knownAppliances
    .filter(({ id, state }) => state !== earlierAppliances.get(id)?.state)
    .map(({ state }) => state);
  return applyApplianceStates(loaded, arrivedStates).map(home => ({
    ...home,
    appliances: reconcileById(knownAppliances, home.appliances),
  }));
}

export function removeAppliance(homes: Home[], applianceId: string): Home[] {
  return homes.map(home => ({
    ...home,
    appliances: removeById(home.appliances, applianceId),
  }));
}
