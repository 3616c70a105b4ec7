import { DAY_MS, routes } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import type { PushSender } from '../../src';
import { retryFailedJobs, waitForJobs } from '../account/database-inspection';
import { setUpEnvironment } from '../support/test-environment';
import type { TestUser } from '../support/test-user';
import { waitUntil } from '../support/wait-until';

const sendPush = vi.fn<PushSender['sendPush']>();
const environment = setUpEnvironment({ pushSender: { sendPush } });
let recipient: TestUser;
let pushToken: string;

async function registerPushToken(user: TestUser, token = nanoid()) {
  await user.call(routes.registerPushToken, { body: { platform: 'android', token } });
  return token;
}

/** Causes a notice by inviting `recipient`. Returns a function that repeats the same invitation. */
async function causeNotice(name = 'Bedroom') {
  const owner = await environment.signIn();
  const { id } = await owner.addAppliance(await environment.pairHub(owner), { name });
  async function sendInvitation() {
    await owner.call(routes.createShare, {
      body: { applianceIds: [id], memberEmail: recipient.user.email },
    });
    await waitForJobs(environment);
  }
  await sendInvitation();
  return sendInvitation;
}

const listNotices = async () => (await recipient.call(routes.listNotices)).notices;
const listPushedTokens = () => sendPush.mock.calls.map(([registration]) => registration.token);

beforeEach(async () => {
  sendPush.mockReset().mockResolvedValue('sent');
  recipient = await environment.signIn();
  pushToken = await registerPushToken(recipient);
});
afterEach(() => environment.disconnectHubs());

describe('inbox', () => {
  test('a notice reaches the inbox, the live connection and the push sender', async () => {
    const { events } = await recipient.connectLive();
    await causeNotice();
    const [notice] = await listNotices();
    const staleAt = new Date(environment.clock.nowMs + 7 * DAY_MS);
    expect(sendPush.mock.calls).toEqual([
      [{ platform: 'android', token: pushToken }, notice, staleAt],
    ]);
    expect(
      await waitUntil('a notice event', () => events.find(event => event.type === 'notice')),
    ).toEqual({ type: 'notice', notice });
  });

  test('a repeated notice is stored and pushed once', async () => {
    const repeatNotice = await causeNotice();
    await repeatNotice();
    expect(await listNotices()).toHaveLength(1);
    expect(sendPush).toHaveBeenCalledOnce();
  });

  test('a notice on a muted topic appears only in the inbox', async () => {
    await recipient.call(routes.updateAccount, {
      body: { noticeSettings: { invitations: false } },
    });
    const { events } = await recipient.connectLive();
    await causeNotice();
    await waitUntil('the inbox to be invalidated', () =>
      events.some(event => event.resource === 'notices'),
    );
    expect(await listNotices()).toHaveLength(1);
    expect(events.map(event => event.type)).not.toContain('notice');
    expect(sendPush).not.toHaveBeenCalled();
  });

  test('notices are listed newest first, and marked read one by one', async () => {
    await causeNotice('Older');
    await causeNotice('Newer');
    const [newest] = await listNotices();
    await recipient.call(routes.markNoticesRead, { body: { ids: [newest.id] } });
    expect(await listNotices()).toMatchObject([
      { body: expect.stringContaining('Newer'), read: true },
      { body: expect.stringContaining('Older'), read: false },
    ]);
  });

  test("nobody else can mark a user's notices read", async () => {
    await causeNotice();
    const [notice] = await listNotices();
    await (await environment.signIn()).call(routes.markNoticesRead, { body: { ids: [notice.id] } });
    expect(await listNotices()).toMatchObject([{ read: false }]);
  });

  test('notices are deleted after 90 days', async () => {
    await causeNotice();
    await environment.advanceClock(91 * DAY_MS);
    expect(await environment.db.selectFrom('notices').selectAll().execute()).toEqual([]);
  });
});

describe('push delivery', () => {
  test('a failed push is retried without repeating the one that another phone received', async () => {
    await registerPushToken(await environment.signIn({ email: recipient.user.email }));
    sendPush.mockRejectedValueOnce(new Error('Service unavailable'));
    await causeNotice();
    const [failedToken, deliveredToken] = listPushedTokens();
    await retryFailedJobs(environment);
    expect(listPushedTokens()).toEqual([failedToken, deliveredToken, failedToken]);
  });

  test.each([
    ['it has gone stale', () => (environment.clock.nowMs += 7 * DAY_MS)],
    ['the phone has signed out', () => recipient.call(routes.signOut)],
    [
      'its topic is muted',
      () =>
        recipient.call(routes.updateAccount, { body: { noticeSettings: { invitations: false } } }),
    ],
  ])('a failed push is dropped once %s', async (_condition, causeCondition) => {
    sendPush.mockRejectedValueOnce(new Error('Service unavailable'));
    await causeNotice();
    await causeCondition();
    await retryFailedJobs(environment);
    expect(await waitForJobs(environment)).toBe(0);
    expect(sendPush).toHaveBeenCalledOnce();
  });

  test('a token that the platform reports as invalid is not used again', async () => {
    sendPush.mockResolvedValue('token_invalid');
    await causeNotice();
    await causeNotice();
    expect(sendPush).toHaveBeenCalledOnce();
  });

  test("a new token replaces the session's previous one", async () => {
    const newToken = await registerPushToken(recipient);
    await causeNotice();
    expect(listPushedTokens()).toEqual([newToken]);
  });

  test("a phone that another user has signed in on stops getting the previous user's notices", async () => {
    await registerPushToken(await environment.signIn(), pushToken);
    await causeNotice();
    expect(sendPush).not.toHaveBeenCalled();
  });
});
