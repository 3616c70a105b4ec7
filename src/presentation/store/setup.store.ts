import type { Appliance, Hub } from '@hearthbeam/contract';
import { useShallow } from 'zustand/react/shallow';
import { PairingFlow, type PairingOptions } from '../../domain/setup/pairing-flow';
import * as appliancesService from '../../infrastructure/services/appliances.service';
import * as hubsService from '../../infrastructure/services/hubs.service';
import { getDeviceServices } from './device-services';
import { useHomesStore } from './homes.store';

/** The returned function resolves once the homes store shows the result of `save`. */
function addHomesRefresh<Args extends unknown[]>(
  save: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  return async (...args) => {
    await save(...args);
    await useHomesStore.getState().refresh();
  };
}

export const { restartHub } = hubsService;
export const updateHub = addHomesRefresh(hubsService.updateHub);
export const deleteHub = addHomesRefresh(hubsService.deleteHub);
export const createAppliance = addHomesRefresh(appliancesService.createAppliance);
export const updateAppliance = addHomesRefresh(appliancesService.updateAppliance);
export const createLearnedKey = addHomesRefresh(appliancesService.createLearnedKey);
export const updateLearnedKey = addHomesRefresh(appliancesService.updateLearnedKey);
export const deleteLearnedKey = addHomesRefresh(appliancesService.deleteLearnedKey);

export function createPairingFlow(
  options: Pick<PairingOptions, 'existingHub' | 'onStateChange' | 'onSendError'>,
): PairingFlow {
  const { permissions, hubProvisioner } = getDeviceServices();
  return new PairingFlow({
    ...options,
    permissions,
    hubProvisioner,
    hubsService: {
      createHub: hubsService.createHub,
      getHub: hubsService.getHub,
      deleteHub: hubsService.deleteHub,
    },
  });
}

export function useHub(hubId: string): Hub | undefined {
  return useHomesStore(({ data }) => data?.[0]?.hubs.find(hub => hub.id === hubId));
}

/** The hubs that can take appliances. */
export function usePairedHubs(): Hub[] {
  return useHomesStore(
    useShallow(({ data }) => data?.[0]?.hubs.filter(hub => hub.status !== 'pairing') ?? []),
  );
}

export function useHubAppliances(hubId: string): Appliance[] {
  return useHomesStore(
    useShallow(({ data }) => data?.[0]?.appliances.filter(item => item.hubId === hubId) ?? []),
  );
}
