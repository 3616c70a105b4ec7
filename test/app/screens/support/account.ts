import { routes, type ApplianceType, type User } from '@hearthbeam/contract';
import { listCandidates } from '@hearthbeam/infrared';
import { ApiClient } from '../../../../dev/api-client';
import { APPLIANCE_TYPE_LABELS } from '../../../../src/domain/labels';
import { createHubIdentity, inviteMember } from '../../../contract/support/requests';
import type { FakeApi } from '../../../fake-api/fake-api';
import { API_URL } from './stand-in-device';

/** A signed-in user, whose data a test arranges and inspects through the fake's routes. */
export class Account extends ApiClient {
  readonly user: User;

  constructor(
    private readonly api: FakeApi,
    email: string,
  ) {
    const { token, user } = api.signIn(email);
    super(API_URL, token);
    this.user = user;
  }

  /** Adds an online hub named "Hall hub". */
  async addHub(identity = createHubIdentity()) {
    const { id } = await this.call(routes.createHub, { body: identity });
    this.api.setHubConditions(id, { status: 'online' });
    return this.call(routes.updateHub, {
      params: { id },
      body: { name: 'Hall hub', room: 'Hall' },
    });
  }

  /** Adds an appliance, named after its type, on a hub of its own. */
  async addAppliance(type: ApplianceType, { power = false } = {}) {
    const { id: hubId, room } = await this.addHub();
    const name = APPLIANCE_TYPE_LABELS[type];
    const codeSetId = listCandidates(type, 'Panasonic')[0].codeSet;
    return this.call(routes.createAppliance, {
      body: { hubId, name, room, type, codeSetId, power },
    });
  }

  async shareWith(member: Account, appliance: { id: string }) {
    const share = await inviteMember(this, member.user.email, [appliance]);
    return member.call(routes.acceptShare, { params: share });
  }
}
