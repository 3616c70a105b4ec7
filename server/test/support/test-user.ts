import {
  LIVE_EVENTS_NAME,
  liveEventSchema,
  routes,
  type LiveEvent,
  type SignInResult,
  type User,
  type UserAction,
} from '@hearthbeam/contract';
import { listCandidates } from '@hearthbeam/infrared';
import { nanoid } from 'nanoid';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { waitUntil } from './wait-until';

/** A signed-in user's view of the API. */
export class TestUser extends ApiClient {
  readonly user: User;

  constructor(apiUrl: string, { token, user }: SignInResult) {
    super(apiUrl, token);
    this.user = user;
  }

  /** Adds an appliance with its brand's first code set: by default a Gree air conditioner, off. */
  addAppliance(hub: { id: string }, { type = 'ac', brand = 'Gree', ...overrides } = {}) {
    const codeSetId = listCandidates(type, brand)[0]?.codeSet;
    return this.call(routes.createAppliance, {
      body: {
        hubId: hub.id,
        name: type,
        room: 'Living room',
        type,
        brand,
        codeSetId,
        ...overrides,
      },
    });
  }

  async getAppliance({ id }: { id: string }) {
    const { homes } = await this.call(routes.listHomes);
    return homes.flatMap(home => home.appliances).find(appliance => appliance.id === id);
  }

  async postCommand(appliance: { id: string }, action: UserAction) {
    const { commands } = await this.call(routes.createCommands, {
      body: { clientId: nanoid(), targets: [{ applianceId: appliance.id, ...action }] },
    });
    return commands[0];
  }

  waitForResult({ id }: { id: string }) {
    return waitUntil(`command ${id} to be acked or failed`, async () => {
      const command = await this.call(routes.getCommand, { params: { id } });
      return ['acked', 'failed'].includes(command.status) && command;
    });
  }

  /** Posts a command and returns it once it is acked or failed. */
  async runCommand(appliance: { id: string }, action: UserAction) {
    return this.waitForResult(await this.postCommand(appliance, action));
  }

  /** Invites `member`, who accepts. */
  async shareWith(member: TestUser, appliances: { id: string }[]) {
    const { id } = await this.call(routes.createShare, {
      body: {
        applianceIds: appliances.map(appliance => appliance.id),
        memberEmail: member.user.email,
      },
    });
    return member.call(routes.acceptShare, { params: { id } });
  }

  /** Opens a live connection until the test ends; `events` grows as they arrive. */
  async connectLive(apiUrl = this.apiUrl) {
    const socket = io(apiUrl, {
      auth: { token: this.token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    onTestFinished(() => void socket.close());
    const events: LiveEvent[] = [];
    socket.on(LIVE_EVENTS_NAME, batch => events.push(...liveEventSchema.array().parse(batch)));
    await new Promise((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    return { socket, events };
  }
}
