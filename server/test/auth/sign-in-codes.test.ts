import { randomBytes } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, routes } from '@hearthbeam/contract';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { startMailbox } from '../../../dev/mailbox';
import { listTablesContaining, retryFailedJobs, waitForJobs } from '../account/database-inspection';
import { setUpEnvironment } from '../support/test-environment';

const environment = setUpEnvironment({ settings: { TRUSTED_PROXIES: '127.0.0.1' } });
const OWNER_IP = '192.0.2.1';
const STRANGER_IP = '198.51.100.1';
let email: string;
let requestCount = 0;

beforeAll(() => environment.startReplica().then(() => undefined));
beforeEach(async () => {
  email = `${randomBytes(6).toString('hex')}@example.com`;
  await environment.advanceClock(HOUR_MS);
});

/** Posts as a proxy would for a client at `ip`, alternating between the replicas. */
async function postJson(path: string, body: object, ip: string) {
  const response = await fetch(environment.replicas[requestCount++ % 2].apiUrl + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': ip },
    body: JSON.stringify({ email, ...body }),
  });
  return { status: response.status, ...(await response.json()) };
}

const requestCode = (ip = OWNER_IP, body = {}) => postJson(routes.requestSignInCode.path, body, ip);
const verifyCode = (code: string, ip = OWNER_IP, body = {}) =>
  postJson(routes.verifySignInCode.path, { code, ...body }, ip);

async function receiveCode(ip = OWNER_IP) {
  expect(await requestCode(ip)).toEqual({ status: 200 });
  return (await environment.mailbox.waitForMessage(email)).code!;
}

function submitWrongCodes(code: string, count: number, ip = OWNER_IP) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: count }, () => verifyCode(wrongCode, ip)));
}

test("the first sign-in creates the account and its home in the phone's time zone", async () => {
  const { token, user } = await verifyCode(await receiveCode(), OWNER_IP, {
    timeZone: 'Asia/Tokyo',
  });
  const { homes } = await new ApiClient(environment.apiUrl, token).call(routes.listHomes);
  expect(homes).toMatchObject([{ ownerId: user.id, timeZone: 'Asia/Tokyo', appliances: [] }]);
});

test('a later sign-in from another zone keeps the account and its zone', async () => {
  const first = await verifyCode(await receiveCode(), OWNER_IP, { timeZone: 'Asia/Tokyo' });
  const second = await verifyCode(await receiveCode(), OWNER_IP, { timeZone: 'Europe/Berlin' });
  expect(second.user).toEqual(first.user);
});

test.each(['Mars/Olympus', 'constructor'])(
  'the unknown zone %s gives a home in UTC',
  async timeZone => {
    const { user } = await verifyCode(await receiveCode(), OWNER_IP, { timeZone });
    expect(user.timeZone).toBe('UTC');
  },
);

test('case and spaces in the address and code are ignored', async () => {
  const code = await receiveCode();
  const { user } = await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}\n`, OWNER_IP, {
    email: ` ${email.toUpperCase()} `,
  });
  expect(user.email).toBe(email);
});

test('a code works once, even when submitted concurrently', async () => {
  const code = await receiveCode();
  const results = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);
  expect(results.map(result => result.status).sort()).toEqual([200, 400, 400]);
});

test.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 400],
])('a code that is %i ms old gets status %i', async (ageMs, status) => {
  const code = await receiveCode();
  environment.clock.nowMs += ageMs;
  expect(await verifyCode(code)).toMatchObject({ status });
});

test.each([
  [4, 200],
  [5, 400],
])('the right code after %i concurrent wrong ones gets status %i', async (wrongCount, status) => {
  const code = await receiveCode();
  await submitWrongCodes(code, wrongCount);
  expect(await verifyCode(code)).toMatchObject({ status });
});

test('a new code replaces the previous one', async () => {
  const oldCode = await receiveCode();
  const newCode = await receiveCode();
  expect(await verifyCode(oldCode)).toMatchObject({ error: { code: 'invalid_code' } });
  expect(await verifyCode(newCode)).toMatchObject({ status: 200 });
});

test('wrong tries are limited across fresh codes, for an hour', async () => {
  await submitWrongCodes(await receiveCode(), 5);
  await submitWrongCodes(await receiveCode(), 5);
  expect(await verifyCode(await receiveCode())).toMatchObject({
    status: 429,
    error: { message: 'Too many wrong codes were entered. Try again in an hour.' },
  });
  environment.clock.nowMs += HOUR_MS;
  expect(await verifyCode(await receiveCode())).toMatchObject({ status: 200 });
});

test('wrong tries on one address are limited across networks', async () => {
  for (const ip of [1, 2, 3, 4, 5].map(index => `198.51.100.${index}`))
    await submitWrongCodes(await receiveCode(ip), 5, ip);
  expect(await verifyCode(await receiveCode())).toMatchObject({ status: 429 });
});

test.each([
  ['one IPv4 address', () => STRANGER_IP, 5],
  ['one IPv6 /64', (index: number) => `2001:db8::${index}`, 5],
  ['many networks', (index: number) => `198.51.100.${index}`, 15],
])(
  'concurrent requests for one address from %s are limited',
  async (_source, getIp, expectedCount) => {
    const results = await Promise.all(
      Array.from({ length: 20 }, (_, index) => requestCode(getIp(index))),
    );
    expect(results.filter(result => result.status === 200)).toHaveLength(expectedCount);
    expect(results.filter(result => result.status === 429)).toHaveLength(20 - expectedCount);
  },
);

test('a stranger who exhausts their limits does not lock the owner out', async () => {
  for (let index = 0; index < 5; index++)
    await submitWrongCodes(await receiveCode(STRANGER_IP), 6, STRANGER_IP);
  const code = await receiveCode();
  for (let index = 0; index < 15; index++) await requestCode(STRANGER_IP);
  await submitWrongCodes(code, 20, STRANGER_IP);
  expect(await verifyCode(code)).toMatchObject({ status: 200 });
});

test('successful sign-ins do not count toward the limits', async () => {
  for (let index = 0; index < 12; index++)
    expect(await verifyCode(await receiveCode())).toMatchObject({ status: 200 });
});

test('replies do not reveal whether an address has an account', async () => {
  const getReplies = async () => [await requestCode(), await submitWrongCodes('', 1)];
  const repliesWithoutAccount = await getReplies();
  await environment.signIn({ email });
  expect(await getReplies()).toEqual(repliesWithoutAccount);
});

test('a code is stored only as a hash', async () => {
  const code = await receiveCode();
  const row = await environment.db
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  expect(row.codeHash).toMatch(/^[0-9a-f]{64}$/);
  expect(Object.values(row)).not.toContain(code);
});

test('a session token is stored in no table', async () => {
  const { token } = await verifyCode(await receiveCode());
  expect(await listTablesContaining(environment.db, [token])).toEqual([]);
});

test('a code requested while SMTP is down is sent later, from a job that holds no address', async () => {
  const { port } = environment.mailbox;
  await environment.mailbox.close();
  await requestCode();
  expect(await waitForJobs(environment)).toBe(1);
  expect(await listTablesContaining(environment.db, [email])).toEqual([
    'public.rate_limits',
    'public.sign_in_codes',
  ]);

  environment.mailbox = await startMailbox({ port });
  await retryFailedJobs(environment);
  const { code } = await environment.mailbox.waitForMessage(email);
  expect(await verifyCode(code!)).toMatchObject({ status: 200 });
});

test('one network cannot request codes for more than 100 addresses', async () => {
  const results = await Promise.all(
    Array.from({ length: 101 }, (_, index) =>
      requestCode(STRANGER_IP, { email: `${index}@example.com` }),
    ),
  );
  expect(results.filter(result => result.status === 429)).toHaveLength(1);
});
