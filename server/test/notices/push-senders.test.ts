import { verify } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { HOUR_MS, type Notice } from '@hearthbeam/contract';
import { OAuth2Client } from 'google-auth-library';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createApnsSender } from '../../src/notices/apns-sender';
import { createFcmSender } from '../../src/notices/fcm-sender';
import { createPushSender } from '../../src/notices/push-sender';
import { writeCertificate } from '../operations/certificate';
import { ManualClock } from '../support/manual-clock';

const directory = mkdtempSync(path.join(tmpdir(), 'hearthbeam-push-'));
const { cert, key, keyFile } = writeCertificate(directory);
const clock = new ManualClock(1_800_000_000_000);
const staleAt = new Date(clock.nowMs + HOUR_MS);
const notice: Notice = {
  id: 'notice-1',
  topic: 'invitations',
  title: 'New invitation',
  body: '寝室 "fan"',
  link: 'inbox',
  read: false,
  createdAt: clock.now().toISOString(),
};
let requests: { url: string; headers: Record<string, string>; body: unknown }[];

beforeEach(() => {
  requests = [];
});
afterAll(() => rmSync(directory, { recursive: true }));

/** Makes `server` record each request and answer with `status` and `body`. Returns its port. */
async function startVendorServer(server, status: number, body?: object) {
  server.on('connection', socket => onTestFinished(() => void socket.destroy()));
  server.on('request', async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

describe('APNs', () => {
  async function sendPush(status: number, body?: object) {
    const port = await startVendorServer(createSecureServer({ cert, key }), status, body);
    const sender = createApnsSender('app.hearthbeam', {
      token: { key: keyFile, keyId: 'KEY1234567', teamId: 'TEAM123456' },
      address: '127.0.0.1',
      port,
      ca: [cert],
    });
    return sender.sendPush({ platform: 'ios', token: 'abc123' }, notice, staleAt);
  }

  test('the request is an alert that expires when the notice goes stale', async () => {
    expect(await sendPush(200)).toBe('sent');
    expect(requests).toMatchObject([
      {
        url: '/3/device/abc123',
        headers: {
          'apns-topic': 'app.hearthbeam',
          'apns-push-type': 'alert',
          'apns-expiration': '1800003600',
          'apns-collapse-id': 'notice-1',
        },
        body: {
          aps: { alert: { title: notice.title, body: notice.body } },
          link: 'inbox',
          noticeId: 'notice-1',
        },
      },
    ]);
  });

  test("the provider token is signed with the team's key", async () => {
    await sendPush(200);
    const [header, claims, signature] = requests[0].headers.authorization
      .replace('bearer ', '')
      .split('.');
    expect(JSON.parse(Buffer.from(header, 'base64url').toString())).toMatchObject({
      alg: 'ES256',
      kid: 'KEY1234567',
    });
    expect(JSON.parse(Buffer.from(claims, 'base64url').toString())).toMatchObject({
      iss: 'TEAM123456',
    });
    const publicKey = { key: cert, dsaEncoding: 'ieee-p1363' } as const;
    expect(
      verify(
        'sha256',
        Buffer.from(`${header}.${claims}`),
        publicKey,
        Buffer.from(signature, 'base64url'),
      ),
    ).toBe(true);
  });

  test.each([
    [400, 'BadDeviceToken'],
    [410, 'Unregistered'],
    [410, 'ExpiredToken'],
  ])('%i %s invalidates the token', async (status, reason) => {
    expect(await sendPush(status, { reason })).toBe('token_invalid');
  });

  test.each([
    [400, 'DeviceTokenNotForTopic'],
    [403, 'ExpiredProviderToken'],
    [429, 'TooManyRequests'],
    [500, 'InternalServerError'],
    [503, 'ServiceUnavailable'],
  ])('%i %s rejects after one request, for the queue to retry', async (status, reason) => {
    await expect(sendPush(status, { reason })).rejects.toThrow(`status ${status}`);
    expect(requests).toHaveLength(1);
  });
});

describe('FCM', () => {
  async function sendPush(status: number, body: object) {
    const port = await startVendorServer(createServer(), status, body);
    const sender = createFcmSender({
      baseUrl: `http://127.0.0.1:${port}`,
      projectId: 'hearthbeam',
      authClient: new OAuth2Client({ credentials: { access_token: 'access-token' } }),
      clock,
    });
    return sender.sendPush({ platform: 'android', token: 'abc:123' }, notice, staleAt);
  }

  function createErrorBody(errorCode: string, message: string, field?: string) {
    const details: object[] = [
      { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
    ];
    if (field)
      details.push({
        '@type': 'type.googleapis.com/google.rpc.BadRequest',
        fieldViolations: [{ field }],
      });
    return { error: { message, details } };
  }

  test("the request uses the topic's channel and lives until the notice goes stale", async () => {
    expect(await sendPush(200, { name: 'projects/hearthbeam/messages/1' })).toBe('sent');
    expect(requests).toMatchObject([
      {
        url: '/v1/projects/hearthbeam/messages:send',
        headers: { authorization: 'Bearer access-token' },
        body: {
          message: {
            token: 'abc:123',
            notification: { title: notice.title, body: notice.body },
            data: { link: 'inbox', noticeId: 'notice-1' },
            android: { ttl: '3600s', notification: { channel_id: 'invitations' } },
          },
        },
      },
    ]);
  });

  test.each([
    [404, 'UNREGISTERED', 'Requested entity was not found.', undefined],
    [
      400,
      'INVALID_ARGUMENT',
      'The registration token is not a valid FCM registration token',
      undefined,
    ],
    [400, 'INVALID_ARGUMENT', 'Request contains an invalid argument.', 'message.token'],
  ])('%i %s (%s) invalidates the token', async (status, errorCode, message, field) => {
    expect(await sendPush(status, createErrorBody(errorCode, message, field))).toBe(
      'token_invalid',
    );
  });

  test.each([
    [400, 'INVALID_ARGUMENT'],
    [403, 'SENDER_ID_MISMATCH'],
    [429, 'QUOTA_EXCEEDED'],
    [503, 'UNAVAILABLE'],
  ])('%i %s that does not name the token rejects after one request', async (status, errorCode) => {
    await expect(sendPush(status, createErrorBody(errorCode, 'Refused'))).rejects.toThrow(
      'Refused',
    );
    expect(requests).toHaveLength(1);
  });
});

test.each(['ios', 'android'] as const)('%s is skipped without credentials', async platform => {
  expect(
    await createPushSender({}, clock).sendPush({ platform, token: 'abc' }, notice, staleAt),
  ).toBe('skipped');
});

test('a wrong service account file is reported without its content', () => {
  expect(() => createPushSender({ FCM_SERVICE_ACCOUNT_FILE: keyFile }, clock)).toThrow(
    new Error('FCM_SERVICE_ACCOUNT_FILE is not JSON with project_id, client_email and private_key'),
  );
});
