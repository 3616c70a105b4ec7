import type { Home } from '@hearthbeam/contract';
import { listRooms } from '../../../server/src/homes/rooms';
import { filterByOwner, listAccessibleAppliances, requireById, requireOwner } from '../access';
import type { Handlers } from '../handler';
import type { FakeState } from '../state';
import { serializeAppliance } from './appliances';

function listHomes(state: FakeState, userId: string): Home[] {
  const accessibleAppliances = listAccessibleAppliances(state, userId);
  const ownerIds = new Set([userId, ...accessibleAppliances.map(({ ownerId }) => ownerId)]);
  return [...ownerIds]
    .flatMap(ownerId => filterByOwner(state.homes, ownerId))
    .map(home => {
      const { displayName, timeZone } = requireById(state.users, home.ownerId);
      const appliances = filterByOwner(accessibleAppliances, home.ownerId);
      const hubs = home.ownerId === userId ? filterByOwner(state.hubs, userId) : [];
      return {
        ...home,
        ownerName: displayName,
        timeZone,
        rooms: listRooms([...appliances, ...hubs]),
        hubs,
        appliances: appliances.map(appliance => serializeAppliance(state, appliance)),
      };
    });
}

export const homeHandlers = {
  listHomes: ({ state, user }) => ({ homes: listHomes(state, user.id) }),

  updateHome({ state, user, params, body }) {
    requireOwner(requireById(listHomes(state, user.id), params.id), user.id);
    requireById(state.homes, params.id).name = body.name;
    return {};
  },
} satisfies Partial<Handlers>;
