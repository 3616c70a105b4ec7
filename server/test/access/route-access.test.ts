import { subscribe } from 'node:diagnostics_channel';
import { DAY_MS, routes } from '@hearthbeam/contract';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { PASSKEY_DOMAIN } from '../auth/software-passkey';
import { setUpEnvironment } from '../support/test-environment';
import { ACCESS_TABLE, sendRequest } from './access-table';
import {
  announceEvent,
  createHousehold,
  listLeakedValues,
  OTHER_USER_ROLES,
  type Household,
} from './household';

const OWNER_VIEW_ROUTES = [
  routes.listHomes,
  routes.listScenes,
  routes.listSchedules,
  routes.listShares,
  routes.listPasskeys,
  routes.getMissions,
];

// Fastify publishes each new instance on this channel before any route is added to it.
const registeredRoutes = new Set<string>();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', route => {
    if (route.method !== 'HEAD') registeredRoutes.add(formatRoute(route));
  }),
);

const environment = setUpEnvironment({
  settings: { PASSKEY_DOMAIN, OPENADR_TOKEN: 'x'.repeat(32) },
});
let eventId: string;

beforeAll(async () => {
  eventId = await announceEvent(environment, DAY_MS);
});
afterEach(() => environment.disconnectHubs());

function formatRoute({ method, path }: { method: string; path: string }) {
  return `${method} ${path}`;
}

function getOwnerView({ owner }: Household) {
  return Promise.all(OWNER_VIEW_ROUTES.map(route => owner.call(route)));
}

test('the table has exactly the routes that the server registers', () => {
  expect(new Set(ACCESS_TABLE.map(([route]) => formatRoute(route)))).toEqual(registeredRoutes);
});

test('the server registers every route of the contract', () => {
  expect(
    Object.values(routes)
      .map(formatRoute)
      .filter(route => !registeredRoutes.has(route)),
  ).toEqual([]);
});

for (const [route, expectedStatuses, createRequest] of ACCESS_TABLE) {
  test(`${formatRoute(route)} serves each role only what it may access`, async () => {
    const household = await createHousehold(environment);
    // The owner is last, because an allowed request may delete what it names.
    for (const role of ['nobody', ...OTHER_USER_ROLES, 'owner'] as const) {
      const caller = role === 'nobody' ? undefined : household[role];
      const request = (await createRequest?.({ ...household, eventId }, caller)) ?? {};
      const isDenied = [403, 404].includes(expectedStatuses[role]);
      const ownerView = isDenied && (await getOwnerView(household));

      const { status, text } = await sendRequest(environment.apiUrl, route, request, caller?.token);

      expect(status, `status for ${role}: ${text}`).toBe(expectedStatuses[role]);
      expect(listLeakedValues(household, role, text), `leaked to ${role}`).toEqual([]);
      if (isDenied) expect(await getOwnerView(household), `changed by ${role}`).toEqual(ownerView);
    }
  });
}

test("a member who saves under the ids of the owner's scene and schedule overwrites neither", async () => {
  const household = await createHousehold(environment);
  const { member, scene, schedule } = household;
  const ownerView = await getOwnerView(household);
  await member.call(routes.saveScene, { body: { ...scene, name: 'Renamed' } });
  await member.call(routes.saveSchedule, { body: { ...schedule, name: 'Renamed' } });
  expect(await getOwnerView(household)).toEqual(ownerView);
});
