import type { Appliance, ApplianceType } from '@hearthbeam/contract';
import { createSearchMatcher, normalizeSearchText } from '../format-text';

export type ChecklistAppliance = Pick<Appliance, 'id' | 'name' | 'room' | 'type'>;

/** A checkbox that stands for all of `applianceIds`. */
export type ChecklistRow = { key: string; label: string; applianceIds: string[] } & (
  { kind: 'all' | 'room' } | { kind: 'appliance'; type: ApplianceType }
);

/** Lists the appliances that match `query` under their rooms, after a row for all of the rooms. */
export function buildChecklistRows(
  appliances: readonly ChecklistAppliance[],
  query: string,
): ChecklistRow[] {
  const isMatch = createSearchMatcher(query);
  const matches = appliances.filter(({ name, room }) => isMatch(normalizeSearchText(room + name)));
  const matchesByRoom = new Map(matches.map(({ room }) => [room, [] as ChecklistAppliance[]]));
  for (const appliance of matches) matchesByRoom.get(appliance.room)?.push(appliance);

  const rows = [...matchesByRoom].flatMap(([room, roomAppliances]) => [
    createGroupRow('room', room, roomAppliances),
    ...roomAppliances.map(createApplianceRow),
  ]);
  const allLabel = matches.length === appliances.length ? 'All appliances' : 'All matches';
  return matchesByRoom.size > 1 ? [createGroupRow('all', allLabel, matches), ...rows] : rows;
}

function createGroupRow(
  kind: 'all' | 'room',
  label: string,
  items: ChecklistAppliance[],
): ChecklistRow {
  return { kind, key: `${kind}/${label}`, label, applianceIds: items.map(({ id }) => id) };
}

function createApplianceRow({ id, name, type }: ChecklistAppliance): ChecklistRow {
  return { kind: 'appliance', key: `appliance/${id}`, label: name, applianceIds: [id], type };
}

/** Deselects `toggledIds` if all of them are selected, and selects them otherwise. */
export function toggleSelection(
  selectedIds: ReadonlySet<string>,
  toggledIds: readonly string[],
): Set<string> {
  const nextIds = new Set([...selectedIds, ...toggledIds]);
  if (nextIds.size === selectedIds.size) toggledIds.forEach(id => nextIds.delete(id));
  return nextIds;
}
