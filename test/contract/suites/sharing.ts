import { DURATIONS_MS, LIMITS, routes, type Appliance } from '@hearthbeam/contract';
import { beforeEach, expect, test } from 'vitest';
import type { TestUser } from '../../../server/test/support/test-user';
import type { Backend } from '../support/backend';
import { createHome } from '../support/fixtures';
import {
  addScene,
  addSchedule,
  createPowerTarget,
  createSetAction,
  inviteMember,
} from '../support/requests';

const FORBIDDEN = { status: 403, code: 'forbidden' };

export function defineSharingTests(backend: Backend) {
  let owner: TestUser;
  let member: TestUser;
  let ac: Appliance;
  let fan: Appliance;

  beforeEach(async () => {
    ({ owner, ac, fan } = await createHome(backend));
    member = await backend.signIn();
  });

  test('a pending invitation is listed for both sides and grants nothing', async () => {
    const share = await inviteMember(owner, member.user.email.toUpperCase(), [fan]);

    expect(share).toMatchObject({
      status: 'pending',
      memberId: null,
      applianceNames: ['fan'],
      ownerEmail: owner.user.email,
    });
    expect(await owner.call(routes.listShares)).toEqual({ sent: [share], received: [] });
    expect(await member.call(routes.listShares)).toEqual({ sent: [], received: [share] });
    expect(await member.getAppliance(fan)).toBeUndefined();
  });

  test('an invitation creates a notice that can be marked as read', async () => {
    await inviteMember(owner, member.user.email, [fan]);
    const [notice] = (await member.call(routes.listNotices)).notices;
    expect(notice).toMatchObject({ topic: 'invitations', link: 'inbox', read: false });

    await member.call(routes.markNoticesRead, { body: { ids: [notice.id] } });

    expect((await member.call(routes.listNotices)).notices).toEqual([{ ...notice, read: true }]);
  });

  test('repeating a pending invitation keeps its id', async () => {
    const { id } = await inviteMember(owner, member.user.email, [fan, ac]);

    expect(await inviteMember(owner, member.user.email, [ac, fan])).toMatchObject({ id });
  });

  test('inviting oneself is refused', async () => {
    await expect(inviteMember(owner, owner.user.email, [fan])).rejects.toMatchObject({
      code: 'invalid_input',
      field: 'memberEmail',
    });
  });

  test('inviting someone who has access is refused', async () => {
    await owner.shareWith(member, [fan]);

    await expect(inviteMember(owner, member.user.email, [fan])).rejects.toMatchObject({
      code: 'conflict',
      field: 'memberEmail',
    });
  });

  test('pending invitations count toward the member limit', async () => {
    for (let index = 0; index < LIMITS.membersPerAppliance; index++) {
      await inviteMember(owner, `invitee${index}@example.com`, [fan]);
    }

    await expect(inviteMember(owner, member.user.email, [fan])).rejects.toMatchObject({
      code: 'limit_reached',
    });
  });

  test('a declined invitation is listed only for its owner', async () => {
    const share = await inviteMember(owner, member.user.email, [fan]);
    await member.call(routes.declineShare, { params: share });

    expect((await member.call(routes.listShares)).received).toEqual([]);
    expect((await owner.call(routes.listShares)).sent).toMatchObject([{ status: 'declined' }]);
  });

  test('an invitation expires after 7 days', async () => {
    const share = await inviteMember(owner, member.user.email, [fan]);
    await backend.advanceClock(DURATIONS_MS.invitationLifetime);

    await expect(member.call(routes.acceptShare, { params: share })).rejects.toMatchObject({
      status: 410,
      code: 'expired',
    });
    expect((await owner.call(routes.listShares)).sent).toMatchObject([{ status: 'expired' }]);
  });

  test('a member sees the shared appliances and nothing else of the home', async () => {
    await owner.shareWith(member, [fan]);

    expect((await member.call(routes.listHomes)).homes).toMatchObject([
      { ownerId: member.user.id },
      { ownerName: owner.user.displayName, hubs: [], appliances: [fan] },
    ]);
  });

  test('a member can control a shared appliance', async () => {
    await owner.shareWith(member, [fan]);

    expect(await member.runCommand(fan, createSetAction({ power: true }))).toMatchObject({
      status: 'acked',
      originName: member.user.displayName,
    });
  });

  test('a member cannot edit, share or delete a shared appliance', async () => {
    await owner.shareWith(member, [fan]);

    await expect(
      member.call(routes.updateAppliance, { params: fan, body: { name: 'Renamed' } }),
    ).rejects.toMatchObject(FORBIDDEN);
    await expect(inviteMember(member, 'other@example.com', [fan])).rejects.toMatchObject(FORBIDDEN);
    await expect(member.call(routes.deleteAppliance, { params: fan })).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test('a member can leave a share', async () => {
    const share = await owner.shareWith(member, [fan]);
    await member.call(routes.deleteShare, { params: share });

    expect(await member.getAppliance(fan)).toBeUndefined();
  });

  test("revoking disables the member's schedule, which cannot be enabled again", async () => {
    const share = await owner.shareWith(member, [fan]);
    const scene = await addScene(member, [createPowerTarget(fan, true)]);
    const schedule = await addSchedule(member, { sceneId: scene.id });

    await owner.call(routes.deleteShare, { params: share });

    expect((await member.call(routes.listSchedules)).schedules).toMatchObject([
      { enabled: false, disabledReason: 'access_revoked' },
    ]);
    await expect(
      member.call(routes.updateSchedule, { params: schedule, body: { enabled: true } }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  test("an appliance's dependents omit the member's scenes and schedules", async () => {
    await owner.shareWith(member, [fan]);
    for (const user of [owner, member]) {
      const scene = await addScene(user, [createPowerTarget(fan, true)]);
      await addSchedule(user, { sceneId: scene.id });
    }

    expect(await owner.call(routes.getApplianceDependents, { params: fan })).toEqual({
      memberEmails: [member.user.email],
      sceneNames: ['Evening'],
      scheduleNames: ['Morning'],
    });
  });

  test('deleting an appliance removes it from shares, scenes and schedules', async () => {
    await owner.shareWith(member, [ac, fan]);
    await addScene(member, [createPowerTarget(ac, true), createPowerTarget(fan, true)]);
    await addSchedule(member, createPowerTarget(fan, true));

    await owner.call(routes.deleteAppliance, { params: fan });

    expect((await member.call(routes.listShares)).received).toMatchObject([
      { applianceIds: [ac.id] },
    ]);
    expect((await member.call(routes.listScenes)).scenes).toMatchObject([
      { actions: [{ applianceId: ac.id }] },
    ]);
    expect((await member.call(routes.listSchedules)).schedules).toMatchObject([
      { targetRef: null, disabledReason: 'target_deleted' },
    ]);
  });
}
