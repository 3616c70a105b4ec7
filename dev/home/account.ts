import {
  routes,
  type Share,
  type SignInResult,
  type User,
  type UserAction,
} from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { ApiClient } from '../api-client';
import { createApplianceRecord, type ApplianceChoice } from '../bench/appliance-models';
import type { BenchHub } from '../bench/bench-hub';
import { SimulatedAppliance } from '../bench/simulated-appliance';
import type { Stack } from '../stack';
import { waitUntil } from '../wait-until';

/** A simulated appliance with the id that the server knows it by. */
export type AddedAppliance = SimulatedAppliance & { id: string };

/** A signed-in user, who sets a home up through the API as the app does. */
export class Account extends ApiClient {
  readonly user: User;

  constructor(
    private readonly stack: Stack,
    { token, user }: SignInResult,
  ) {
    super(stack.apiUrl, token);
    this.user = user;
  }

  /** Puts a new hub on the bench, pairs it, and returns it once it is online. */
  async addHub({
    room = 'Living room',
    name = `${room} hub`,
  }: { room?: string; name?: string } = {}): Promise<BenchHub> {
    const hub = this.stack.bench.addHub({ name, appliances: [] });
    const { serial, fingerprint } = hub.createSnapshot();
    const { id } = await this.call(routes.createHub, {
      body: { serial, fingerprint: fingerprint ?? '' },
    });
    hub.pressButton();
    await hub.provision(id);
    await this.call(routes.updateHub, { params: { id }, body: { name, room } });
    await waitUntil(`hub ${id} to be online`, async () => {
      const { status } = await this.call(routes.getHub, { params: { id } });
      return status === 'online';
    });
    return hub;
  }

  /** Puts an appliance in front of `hub` and adds it to the home, by default in the hub's room. */
  async addAppliance(
    hub: BenchHub,
    {
      room,
      power = false,
      ...choice
    }: Partial<ApplianceChoice> & { room?: string; power?: boolean } = {},
  ): Promise<AddedAppliance> {
    const record = createApplianceRecord({ type: 'ac', ...choice });
    room ??= (await this.call(routes.getHub, { params: { id: hub.id } })).room;
    const { id } = await this.call(routes.createAppliance, {
      body: {
        ...record,
        // The library has no code sets for this type; its keys are learned.
        codeSetId: record.type === 'other' ? null : record.codeSetId,
        hubId: hub.id,
        room,
        power,
      },
    });
    const appliance = Object.assign(new SimulatedAppliance({ ...record, state: { power } }), {
      id,
    });
    hub.appliances.push(appliance);
    return appliance;
  }

  /** Sends a command and waits for its ack. */
  async runCommand(appliance: AddedAppliance, action: UserAction): Promise<void> {
    const { commands } = await this.call(routes.createCommands, {
      body: { clientId: nanoid(), targets: [{ applianceId: appliance.id, ...action }] },
    });
    for (const { id } of commands) {
      await waitUntil(`command ${id} to be acked`, async () => {
        const { status, error } = await this.call(routes.getCommand, { params: { id } });
        if (status === 'failed') throw new Error(`A command to ${appliance.name} failed: ${error}`);
        return status === 'acked';
      });
    }
  }

  /** Invites `member`, who accepts. */
  async shareWith(member: Account, appliances: AddedAppliance[]): Promise<Share> {
    const applianceIds = appliances.map(appliance => appliance.id);
    const { id } = await this.call(routes.createShare, {
      body: { applianceIds, memberEmail: member.user.email },
    });
    return member.call(routes.acceptShare, { params: { id } });
  }
}

/** Returns the next sign-in code mailed to `email`, skipping mail without one. */
export async function waitForSignInCode({ mailbox }: Stack, email: string): Promise<string> {
  for (;;) {
    const { code } = await mailbox.waitForMessage(email);
    if (code) return code;
  }
}

export async function signIn(stack: Stack, email: string, timeZone = 'UTC'): Promise<Account> {
  const client = new ApiClient(stack.apiUrl);
  await client.call(routes.requestSignInCode, { body: { email } });
  const code = await waitForSignInCode(stack, email);
  const result = await client.call(routes.verifySignInCode, { body: { email, code, timeZone } });
  return new Account(stack, result);
}
