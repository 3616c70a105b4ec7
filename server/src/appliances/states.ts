import type { Appliance, ApplianceSettings, ApplianceState } from '@hearthbeam/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Transaction } from '../db/transaction';
import {
  getViewerIds,
  selectAppliances,
  toAppliance,
  toApplianceState,
  toSettings,
} from './queries';

/**
 * Changes stored settings without a command, and returns the new states. `getSettings` sees each
 * appliance under a row lock, and returns null to leave it unchanged.
 */
export async function updateApplianceSettings(
  { clock, live }: Pick<ServerContext, 'clock' | 'live'>,
  transaction: Transaction,
  applianceIds: readonly string[],
  source: ApplianceState['source'],
  getSettings: (appliance: Appliance) => ApplianceSettings | null,
): Promise<ApplianceState[]> {
  const { db } = transaction;
  const rows = await selectAppliances(db)
    .where(sql<boolean>`appliances.id = any(${applianceIds})`)
    .forNoKeyUpdate('applianceStates')
    .execute();
  const updatedAt = clock.now();
  const changes = rows.flatMap(row => {
    const settings = getSettings(toAppliance(row));
    return settings ? { id: row.id, settings: toSettings(settings), version: row.version + 1 } : [];
  });
  if (changes.length === 0) return [];

  await sql`
    update appliance_states
    set settings = change.settings, version = change.version,
      source = ${source}, updated_at = ${updatedAt}
    from json_to_recordset(${JSON.stringify(changes)})
      as change(id text, settings jsonb, version integer)
    where appliance_id = change.id
  `.execute(db);
  const viewerIds = await getViewerIds(db, applianceIds);
  const states = changes.map(change =>
    toApplianceState(change.id, { ...change, source, updatedAt }),
  );
  transaction.afterCommit(() => {
    for (const state of states) {
      live.publish(viewerIds.get(state.applianceId) ?? [], { type: 'state', state });
    }
  });
  return states;
}
