import { DAY_MS, routes } from '@hearthbeam/contract';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../support/test-environment';
import type { TestUser } from '../support/test-user';

const environment = setUpEnvironment();
let owner: TestUser;
let member: TestUser;
let bedroom: { id: string };
let kitchen: { id: string };

beforeEach(async () => {
  owner = await environment.signIn();
  member = await environment.signIn();
  const hub = await environment.pairHub(owner);
  bedroom = await owner.addAppliance(hub, { name: 'Bedroom' });
  kitchen = await owner.addAppliance(hub, { name: 'Kitchen' });
});
afterEach(() => environment.disconnectHubs());

function sendInvitation(memberEmail = member.user.email, appliances = [bedroom]) {
  return owner.call(routes.createShare, {
    body: { memberEmail, applianceIds: appliances.map(({ id }) => id) },
  });
}

function inviteGuests(count: number) {
  return Promise.allSettled(
    Array.from({ length: count }, (_, index) => sendInvitation(`guest${index}@example.com`)),
  );
}

const acceptShare = ({ id }: { id: string }, user = member) =>
  user.call(routes.acceptShare, { params: { id } });
const deleteShare = ({ id }: { id: string }, user = owner) =>
  user.call(routes.deleteShare, { params: { id } });
const listSent = async () => (await owner.call(routes.listShares)).sent;
const listReceived = async (user = member) => (await user.call(routes.listShares)).received;

async function listVisibleNames(user = member) {
  const { homes } = await user.call(routes.listHomes);
  return homes.flatMap(home => home.appliances.map(appliance => appliance.name));
}

describe('inviting', () => {
  test('the mail names the owner and appliances, as plain text', async () => {
    await owner.call(routes.updateAccount, {
      body: { displayName: '<b>所有者</b>\r\nBcc: x@example.com' },
    });
    await sendInvitation(member.user.email, [kitchen, bedroom]);
    expect(await environment.mailbox.waitForMessage(member.user.email)).toMatchObject({
      subject: '<b>所有者</b> Bcc: x@example.com invited you to Hearthbeam',
      text: expect.stringContaining(
        `(${owner.user.email}) invited you to control Bedroom and Kitchen.`,
      ),
      html: '',
    });
  });

  test('an invitee with an account gets a notice that opens the inbox', async () => {
    await sendInvitation();
    expect(await member.call(routes.listNotices)).toMatchObject({
      notices: [{ topic: 'invitations', link: 'inbox' }],
    });
  });

  test('an invitee without an account accepts after signing in, whatever case was typed', async () => {
    await sendInvitation(' NewComer@Example.com ');
    const newcomer = await environment.signIn({ email: 'newcomer@example.com' });
    const [invitation] = await listReceived(newcomer);
    await acceptShare(invitation, newcomer);
    expect(await listVisibleNames(newcomer)).toEqual(['Bedroom']);
  });

  test('a pending invitation gives no access', async () => {
    await sendInvitation();
    expect(await listVisibleNames()).toEqual([]);
  });

  test('inviting oneself is refused', async () => {
    await expect(sendInvitation(owner.user.email.toUpperCase())).rejects.toMatchObject({
      status: 400,
      field: 'memberEmail',
    });
  });

  test('repeating a pending invitation renews it', async () => {
    const { id, expiresAt } = await sendInvitation();
    environment.clock.nowMs += DAY_MS;
    await sendInvitation();
    expect(await listSent()).toMatchObject([
      { id, expiresAt: new Date(Date.parse(expiresAt) + DAY_MS).toISOString() },
    ]);
  });

  test('inviting a member to what they already have is refused', async () => {
    await owner.shareWith(member, [bedroom, kitchen]);
    await expect(sendInvitation()).rejects.toMatchObject({
      code: 'conflict',
      field: 'memberEmail',
    });
  });

  test('an owner sends at most 50 invitations a day', async () => {
    for (let index = 0; index < 50; index++) await sendInvitation();
    await expect(sendInvitation()).rejects.toMatchObject({ status: 429 });
    environment.clock.nowMs += DAY_MS;
    await deleteShare(await sendInvitation());
  });
});

describe('the member limit', () => {
  test('holds under concurrent invitations', async () => {
    const results = await inviteGuests(14);
    const refusals = results.filter(result => result.status === 'rejected');
    expect(refusals.map(refusal => refusal.reason.code)).toEqual(Array(4).fill('limit_reached'));
  });

  test('counts a person with several shares once', async () => {
    await owner.shareWith(member, [bedroom]);
    await sendInvitation(member.user.email, [bedroom, kitchen]);
    const results = await inviteGuests(10);
    expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(9);
  });

  test('does not count expired invitations', async () => {
    await inviteGuests(10);
    environment.clock.nowMs += 7 * DAY_MS;
    expect(await sendInvitation()).toMatchObject({ status: 'pending' });
  });
});

describe('answering', () => {
  test('a pending invitation expires after seven days', async () => {
    const invitation = await sendInvitation();
    environment.clock.nowMs += 7 * DAY_MS;
    await expect(acceptShare(invitation)).rejects.toMatchObject({ code: 'expired' });
    expect(await listReceived()).toEqual([]);
    expect(await listSent()).toMatchObject([{ status: 'expired' }]);
  });

  test('an accepted share outlasts both expiry and clean-up', async () => {
    await owner.shareWith(member, [bedroom]);
    await inviteGuests(1);
    await environment.advanceClock(40 * DAY_MS);
    expect(await listSent()).toMatchObject([{ status: 'accepted', memberId: member.user.id }]);
    expect(await listVisibleNames()).toEqual(['Bedroom']);
  });

  test('accepting twice is harmless', async () => {
    const share = await owner.shareWith(member, [bedroom]);
    expect(await acceptShare(share)).toEqual(share);
  });

  test('a declined invitation cannot be accepted', async () => {
    const { id } = await sendInvitation();
    await member.call(routes.declineShare, { params: { id } });
    await expect(acceptShare({ id })).rejects.toMatchObject({ status: 404 });
    expect(await listSent()).toMatchObject([{ status: 'declined' }]);
  });

  test('an acceptance that races with revocation leaves no access', async () => {
    for (let index = 0; index < 10; index++) {
      const invitation = await sendInvitation();
      await Promise.allSettled([acceptShare(invitation), deleteShare(invitation)]);
      expect(await listVisibleNames()).toEqual([]);
    }
  });
});

describe('ending', () => {
  test('a member can leave', async () => {
    await deleteShare(await owner.shareWith(member, [bedroom]), member);
    expect(await listVisibleNames()).toEqual([]);
    expect(await listReceived()).toEqual([]);
  });

  test('withdrawing an invitation removes its notice', async () => {
    await deleteShare(await sendInvitation());
    expect(await member.call(routes.listNotices)).toEqual({ notices: [] });
  });

  test("deleting an invitation's last appliance removes its notice", async () => {
    const { applianceIds } = await sendInvitation();
    for (const id of applianceIds) await owner.call(routes.deleteAppliance, { params: { id } });
    expect(await member.call(routes.listNotices)).toEqual({ notices: [] });
  });

  test('revoking one of two overlapping shares keeps what the other covers', async () => {
    await owner.shareWith(member, [bedroom]);
    await deleteShare(await owner.shareWith(member, [bedroom, kitchen]));
    expect(await listVisibleNames()).toEqual(['Bedroom']);
  });

  test('deleting an appliance takes only that appliance out of a share of several', async () => {
    await owner.shareWith(member, [bedroom, kitchen]);
    await owner.call(routes.deleteAppliance, { params: { id: bedroom.id } });
    expect(await listReceived()).toMatchObject([
      { status: 'accepted', applianceNames: ['Kitchen'] },
    ]);
  });

  test("deleting a share's last appliance deletes the share and tells its member", async () => {
    await owner.shareWith(member, [bedroom]);
    const { events } = await member.connectLive();
    await owner.call(routes.deleteAppliance, { params: { id: bedroom.id } });
    expect(
      await environment.db
        .selectFrom('shares')
        .select('id')
        .where('ownerId', '=', owner.user.id)
        .execute(),
    ).toEqual([]);
    await expect
      .poll(() => events, { timeout: 10_000 })
      .toContainEqual({ type: 'invalidate', resource: 'shares' });
  });
});
