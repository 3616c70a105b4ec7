import { buildRoutePath, routes, type Route } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { SoftwarePasskey } from '../auth/software-passkey';
import type { TestUser } from '../support/test-user';
import {
  createSceneBody,
  createScheduleBody,
  IR_CODE,
  POWER_ON,
  type Household,
  type Role,
} from './household';

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** Builds a request that names the owner's resources. `caller` is unset for the role `nobody`. */
type CreateRequest = (
  household: Household & { eventId: string },
  caller?: TestUser,
) => RequestParts | Promise<RequestParts>;

type Statuses = Record<Role, number>;
type AccessRow = [Pick<Route, 'method' | 'path'>, Statuses, CreateRequest?];

function createStatuses(status: number, overrides: Partial<Statuses> = {}): Statuses {
  return {
    owner: status,
    member: status,
    otherMember: status,
    revokedMember: status,
    stranger: status,
    nobody: status,
    ...overrides,
  };
}

const PUBLIC = createStatuses(200);
const ANY_USER = createStatuses(200, { nobody: 401 });
const OWNER_ONLY = createStatuses(404, { nobody: 401, owner: 200 });
const MEMBER_FORBIDDEN = { ...OWNER_ONLY, member: 403 };
const OWNER_AND_MEMBER = { ...OWNER_ONLY, member: 200 };
const INVITEE_ONLY = { ...OWNER_AND_MEMBER, owner: 404 };

const NAME = { name: 'Renamed' };

const createPublicRow = (path: string): AccessRow => [{ method: 'GET', path }, PUBLIC];
const createIdRequest = ({ id }: { id: string }, body?: unknown) => ({ params: { id }, body });
const createCommandsBody = (applianceId: string) => ({
  clientId: nanoid(),
  targets: [{ applianceId, ...POWER_ON }],
});
const createKeyBody = () => ({ label: nanoid(), irCode: IR_CODE });

async function createKeyParams({ owner, appliance }: Household) {
  const { learnedKeys } = await owner.call(
    routes.createLearnedKey,
    createIdRequest(appliance, createKeyBody()),
  );
  return { id: appliance.id, keyId: learnedKeys[0].id };
}

async function createCaptureRequest({ owner, hub }: Household) {
  return createIdRequest(
    await owner.call(routes.startCapture, createIdRequest(hub, { type: 'tv' })),
  );
}

/** Unlike `ApiClient`, this returns refusals too, and takes routes that are not in the contract. */
export async function sendRequest(
  apiUrl: string,
  route: AccessRow[0],
  { params, query, body }: RequestParts,
  token?: string,
) {
  const response = await fetch(
    `${apiUrl}${buildRoutePath(route, params)}?${new URLSearchParams(query)}`,
    {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    },
  );
  return { status: response.status, text: await response.text() };
}

/** The status that each role gets from each route. */
export const ACCESS_TABLE: AccessRow[] = [
  createPublicRow('/health'),
  createPublicRow('/ready'),
  createPublicRow('/openapi.json'),
  createPublicRow('/.well-known/apple-app-site-association'),
  createPublicRow('/.well-known/assetlinks.json'),
  [{ method: 'GET', path: '/openadr/events' }, PUBLIC, () => ({ query: { echo: '1' } })],
  [{ method: 'POST', path: '/openadr/events' }, createStatuses(401), () => ({ body: {} })],

  [routes.requestSignInCode, PUBLIC, () => ({ body: { email: `user${nanoid()}x@example.com` } })],
  [
    routes.verifySignInCode,
    createStatuses(400),
    ({ owner }) => ({ body: { email: owner.user.email, code: '000000' } }),
  ],
  [routes.createSignInChallenge, PUBLIC],
  [
    routes.verifyPasskey,
    createStatuses(400),
    () => ({ body: { challengeId: nanoid(), credential: {} } }),
  ],
  [routes.signOut, ANY_USER],
  [routes.listSessions, ANY_USER],
  [
    routes.deleteSession,
    OWNER_ONLY,
    async ({ owner }) => createIdRequest((await owner.call(routes.listSessions)).sessions[0]),
  ],
  [routes.listPasskeys, ANY_USER],
  [routes.createEnrolmentChallenge, ANY_USER],
  [
    routes.createPasskey,
    ANY_USER,
    async ({ owner }, caller = owner) => ({
      body: new SoftwarePasskey().createAttestation(
        await caller.call(routes.createEnrolmentChallenge),
      ),
    }),
  ],
  [
    routes.deletePasskey,
    OWNER_ONLY,
    async ({ owner }) => createIdRequest(await new SoftwarePasskey().enrol(owner)),
  ],

  [routes.getAccount, ANY_USER],
  [routes.updateAccount, ANY_USER, () => ({ body: { displayName: 'Renamed' } })],
  [routes.deleteAccount, ANY_USER, () => ({ body: { confirmation: 'DELETE' } })],
  [routes.registerPushToken, ANY_USER, () => ({ body: { platform: 'ios', token: nanoid() } })],
  [routes.listNotices, ANY_USER],
  [routes.markNoticesRead, ANY_USER, () => ({ body: { ids: [] } })],

  [routes.listHomes, ANY_USER],
  [
    routes.updateHome,
    { ...MEMBER_FORBIDDEN, otherMember: 403 },
    async ({ owner }) => createIdRequest((await owner.call(routes.listHomes)).homes[0], NAME),
  ],
  [
    routes.createHub,
    ANY_USER,
    () => ({ body: { serial: 'ab'.repeat(6), fingerprint: 'cd'.repeat(16) } }),
  ],
  [routes.getHub, OWNER_ONLY, ({ hub }) => createIdRequest(hub)],
  [routes.updateHub, OWNER_ONLY, ({ hub }) => createIdRequest(hub, NAME)],
  [routes.restartHub, OWNER_ONLY, ({ hub }) => createIdRequest(hub)],
  [routes.deleteHub, OWNER_ONLY, ({ hub }) => createIdRequest(hub)],

  [
    routes.createAppliance,
    OWNER_ONLY,
    ({ appliance: { hubId, type, codeSetId } }) => ({
      body: { hubId, type, codeSetId, name: 'New unit', room: 'Hall' },
    }),
  ],
  [routes.updateAppliance, MEMBER_FORBIDDEN, ({ appliance }) => createIdRequest(appliance, NAME)],
  [routes.getApplianceDependents, MEMBER_FORBIDDEN, ({ appliance }) => createIdRequest(appliance)],
  [routes.deleteAppliance, MEMBER_FORBIDDEN, ({ appliance }) => createIdRequest(appliance)],
  [
    routes.createLearnedKey,
    MEMBER_FORBIDDEN,
    ({ appliance }) => createIdRequest(appliance, createKeyBody()),
  ],
  [
    routes.updateLearnedKey,
    MEMBER_FORBIDDEN,
    async household => ({ params: await createKeyParams(household), body: { label: 'Renamed' } }),
  ],
  [
    routes.deleteLearnedKey,
    MEMBER_FORBIDDEN,
    async household => ({ params: await createKeyParams(household) }),
  ],

  [routes.listBrands, ANY_USER, () => ({ query: { type: 'ac' } })],
  [routes.listCodeCandidates, ANY_USER, () => ({ query: { type: 'ac', brand: 'Gree' } })],
  [routes.parseCode, ANY_USER, () => ({ body: { text: IR_CODE } })],
  [routes.testCode, OWNER_ONLY, ({ hub }) => createIdRequest(hub, { irCode: IR_CODE })],
  [routes.startCapture, OWNER_ONLY, ({ hub }) => createIdRequest(hub, { type: 'tv' })],
  [routes.getCapture, OWNER_ONLY, createCaptureRequest],
  [routes.cancelCapture, OWNER_ONLY, createCaptureRequest],

  [
    routes.createCommands,
    OWNER_AND_MEMBER,
    ({ appliance }) => ({ body: createCommandsBody(appliance.id) }),
  ],
  [
    routes.getCommand,
    OWNER_AND_MEMBER,
    async ({ owner, appliance }) =>
      createIdRequest(
        await owner.runCommand(appliance, { action: 'mark', params: { power: true } }),
      ),
  ],
  [routes.listApplianceHistory, OWNER_AND_MEMBER, ({ appliance }) => createIdRequest(appliance)],

  [routes.listScenes, ANY_USER],
  [
    routes.saveScene,
    OWNER_AND_MEMBER,
    ({ appliance }) => ({ body: createSceneBody(appliance.id) }),
  ],
  [routes.deleteScene, OWNER_ONLY, ({ scene }) => createIdRequest(scene)],
  [routes.runScene, OWNER_ONLY, ({ scene }) => createIdRequest(scene, { clientId: nanoid() })],
  [routes.stopScene, OWNER_ONLY, ({ scene }) => createIdRequest(scene)],

  [routes.listSchedules, ANY_USER],
  [
    routes.saveSchedule,
    OWNER_AND_MEMBER,
    ({ appliance }) => ({ body: createScheduleBody(appliance.id) }),
  ],
  [
    routes.saveSchedule,
    OWNER_ONLY,
    ({ schedule, scene }) => ({
      body: { ...schedule, id: nanoid(), targetType: 'scene', targetRef: { sceneId: scene.id } },
    }),
  ],
  [
    routes.updateSchedule,
    OWNER_ONLY,
    ({ schedule }) => createIdRequest(schedule, { enabled: false }),
  ],
  [routes.deleteSchedule, OWNER_ONLY, ({ schedule }) => createIdRequest(schedule)],
  [
    routes.setOffTimer,
    OWNER_AND_MEMBER,
    ({ appliance }) => createIdRequest(appliance, { minutes: 30 }),
  ],

  [routes.getMissions, ANY_USER],
  [routes.setMissionOptIn, ANY_USER, () => ({ body: { missionOptIn: true } })],
  [
    routes.setEventOptOut,
    ANY_USER,
    ({ eventId }) => createIdRequest({ id: eventId }, { optedOut: true }),
  ],
  [
    routes.setMissionUnit,
    MEMBER_FORBIDDEN,
    ({ appliance }) => createIdRequest(appliance, { included: false }),
  ],

  [routes.listShares, ANY_USER],
  [
    routes.createShare,
    MEMBER_FORBIDDEN,
    ({ appliance }) => ({
      body: { applianceIds: [appliance.id], memberEmail: 'guest@example.com' },
    }),
  ],
  [routes.acceptShare, INVITEE_ONLY, ({ share }) => createIdRequest(share)],
  [routes.declineShare, INVITEE_ONLY, ({ share }) => createIdRequest(share)],
  [routes.deleteShare, OWNER_AND_MEMBER, ({ share }) => createIdRequest(share)],
];
