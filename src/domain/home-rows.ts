import type { Appliance, Home } from '@hearthbeam/contract';

/** One item of Home's list. It holds no appliance state, so a state change leaves the rows equal. */
export type HomeRow = { key: string } & (
  | { kind: 'sharedHome'; ownerName: string }
  | { kind: 'room'; name: string; applianceIds: string[] }
  | { kind: 'appliance'; applianceId: string }
);

function buildRoomRows(home: Home): HomeRow[] {
  const idsByRoom = new Map(home.rooms.map(room => [room, [] as string[]]));
  for (const { id, room } of home.appliances) {
    const ids = idsByRoom.get(room);
    if (ids) ids.push(id);
    else idsByRoom.set(room, [id]);
  }
  return [...idsByRoom]
    .filter(([, applianceIds]) => applianceIds.length > 0)
    .flatMap(([name, applianceIds]): HomeRow[] => [
      { kind: 'room', key: `room/${home.id}/${name}`, name, applianceIds },
      ...applianceIds.map(id => ({ kind: 'appliance', key: id, applianceId: id }) as const),
    ]);
}

/** Lists the rooms that have appliances. Each home after the first, the user's own, gets a heading. */
function buildHomeRows(homes: readonly Home[]): HomeRow[] {
  return homes.flatMap((home, index): HomeRow[] => {
    const { id, ownerName } = home;
    const rows = buildRoomRows(home);
    if (index === 0 || rows.length === 0) return rows;
    return [{ kind: 'sharedHome', key: `home/${id}/${ownerName}`, ownerName }, ...rows];
  });
}

/** The selector returns the same array for as long as the rows are equal. */
export function createHomeRowsSelector(): (homes: readonly Home[]) => HomeRow[] {
  let currentRows: HomeRow[] = [];
  return homes => {
    const rows = buildHomeRows(homes);
    const isEqual =
      rows.length === currentRows.length &&
      rows.every((row, index) => row.key === currentRows[index]?.key);
    if (!isEqual) currentRows = rows;
    return currentRows;
  };
}

export function countPoweredOn(appliances: readonly Appliance[]): number {
  return appliances.filter(appliance => appliance.state.power).length;
}

export function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** "1 of 2 hubs online", or null without hubs. A hub that is still pairing is not counted. */
export function describeHubs(hubs: Home['hubs']): string | null {
  const pairedCount = hubs.filter(hub => hub.status !== 'pairing').length;
  const onlineCount = hubs.filter(hub => hub.status === 'online').length;
  if (pairedCount === 0) return null;
  if (pairedCount === 1) return `1 hub ${onlineCount === 1 ? 'online' : 'offline'}`;
  return `${onlineCount} of ${pairedCount} hubs online`;
}

/** "My home · 1 of 2 hubs online". */
export function describeHome({ name, hubs }: Home): string {
  const hubsText = describeHubs(hubs);
  return hubsText ? `${name} · ${hubsText}` : name;
}
