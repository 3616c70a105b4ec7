import {
  mergeCapabilities,
  type Appliance,
  type ApplianceSettings,
  type ApplianceState,
  type Capabilities,
} from '@hearthbeam/contract';
import { getCapabilities } from '@hearthbeam/infrared';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

const MAX_CACHED_CODE_SETS = 5000;
const capabilitiesByCodeSetId = new Map<string, Capabilities | null>();

export interface StateRow extends Pick<ApplianceState, 'version' | 'source'> {
  settings: ApplianceSettings;
  updatedAt: Date;
}

type ApplianceRow = Omit<Appliance, 'capabilities' | 'state'> & StateRow;

/** Selects the rows that `toAppliance` takes, in order of creation. */
export function selectAppliances(
  db: Database,
): SelectQueryBuilder<Tables, 'appliances' | 'applianceStates' | 'hubs', ApplianceRow> {
  return db
    .selectFrom('appliances')
    .innerJoin('applianceStates', 'applianceStates.applianceId', 'appliances.id')
    .innerJoin('hubs', 'hubs.id', 'appliances.hubId')
    .select(['appliances.id', 'hubId', 'ownerId', 'appliances.name', 'appliances.room'])
    .select(['type', 'brand', 'codeSetId', 'learnedKeys', 'levelCount', 'status as hubStatus'])
    .select(['settings', 'version', 'source', 'updatedAt'])
    .orderBy('appliances.sequenceNumber');
}

/** Cached, because every command and every listed appliance would otherwise parse its code set. */
function getCodeSetCapabilities(codeSetId: string): Capabilities | null {
  const capabilities = capabilitiesByCodeSetId.get(codeSetId) ?? getCapabilities(codeSetId);
  if (capabilitiesByCodeSetId.size >= MAX_CACHED_CODE_SETS) capabilitiesByCodeSetId.clear();
  capabilitiesByCodeSetId.set(codeSetId, capabilities);
  return capabilities;
}

export function getApplianceCapabilities({
  codeSetId,
  learnedKeys,
}: Pick<Appliance, 'codeSetId' | 'learnedKeys'>): Capabilities {
  return mergeCapabilities(
    codeSetId === null ? null : getCodeSetCapabilities(codeSetId),
    learnedKeys,
  );
}

export function toApplianceState(applianceId: string, row: StateRow): ApplianceState {
  const { settings, version, source, updatedAt } = row;
  return { applianceId, version, source, updatedAt: updatedAt.toISOString(), ...settings };
}

/** Drops the fields that an `ApplianceState` adds to the stored settings. */
export function toSettings(state: ApplianceSettings & Partial<ApplianceState>): ApplianceSettings {
  const { applianceId, version, source, updatedAt, ...settings } = state;
  return settings;
}

export function toAppliance(row: ApplianceRow): Appliance {
  const { settings, version, source, updatedAt, ...appliance } = row;
  return {
    capabilities: getApplianceCapabilities(row),
    state: toApplianceState(row.id, row),
    ...appliance,
  };
}

/** Returns the owner and the members of each appliance. */
export async function getViewerIds(
  db: Database,
  applianceIds: readonly string[],
): Promise<Map<string, string[]>> {
  const { rows } = await sql<{ id: string; viewerIds: string[] }>`
    select id, owner_id || array(
      select user_id from appliance_members where appliance_id = appliances.id
    ) as viewer_ids
    from appliances where id = any(${applianceIds})
  `.execute(db);
  return new Map(rows.map(row => [row.id, row.viewerIds]));
}
