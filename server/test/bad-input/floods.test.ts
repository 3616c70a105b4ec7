import { once } from 'node:events';
import net from 'node:net';
import { routes, SECOND_MS } from '@hearthbeam/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { lockHome } from '../../src/homes/lock-home';
import { sendRequest } from '../access/access-table';
import { setUpEnvironment } from '../support/test-environment';
import { waitUntil } from '../support/wait-until';

const environment = setUpEnvironment({ settings: { TRUSTED_PROXIES: '127.0.0.1' } });

/** Pipelines `count` GET requests on one connection, and counts the responses by status. */
async function sendFlood(count: number, path: string, header: string) {
  const request = `GET ${path} HTTP/1.1\r\nHost: localhost\r\n${header}\r\n`;
  const socket = net.connect(Number(new URL(environment.apiUrl).port), '127.0.0.1');
  let responses = '';
  socket.on('data', chunk => (responses += chunk));
  socket.write(`${`${request}\r\n`.repeat(count - 1)}${request}Connection: close\r\n\r\n`);
  await once(socket, 'close');
  const countsByStatus = {};
  for (const [, status] of responses.matchAll(/HTTP\/1\.1 (\d+)/g))
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}

function waitForBlockedQueries(count: number) {
  return waitUntil(`${count} blocked queries`, async () => {
    const { rows } = await sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `.execute(environment.db);
    return rows.length === count;
  });
}

test('a network gets 1,000 requests to a public route in 10 s, and others keep theirs', async () => {
  const header = 'X-Forwarded-For: 192.0.2.1';
  expect(await sendFlood(1100, '/health', header)).toEqual({ 200: 1000, 429: 100 });
  expect(await sendFlood(1, '/health', 'X-Forwarded-For: 192.0.2.2')).toEqual({ 200: 1 });
  environment.clock.nowMs += 10 * SECOND_MS;
  expect(await sendFlood(1, '/health', header)).toEqual({ 200: 1 });
});

test('a user gets 20,000 requests in 10 s, and others keep theirs', async () => {
  const [user, otherUser] = await Promise.all([environment.signIn(), environment.signIn()]);
  const header = `Authorization: Bearer ${user.token}`;
  for (let second = 0; second < 10; second++)
    expect(await sendFlood(2000, '/commands/!', header)).toEqual({ 400: 2000 });
  await expect(user.call(routes.getAccount)).rejects.toMatchObject({ code: 'rate_limited' });
  await expect(otherUser.call(routes.getAccount)).resolves.toEqual(otherUser.user);
});

test("a user's bodies are refused beyond 5 MiB in 10 s", async () => {
  const { apiUrl, token } = await environment.signIn();
  const body = { text: 'x'.repeat(500_000) };
  const statuses = [];
  while (statuses.length < 11)
    statuses.push((await sendRequest(apiUrl, routes.parseCode, { body }, token)).status);
  expect(statuses).toEqual([...Array(10).fill(400), 429]);
});

test("one user's slow requests leave database connections for the others", async () => {
  const [user, otherUser] = await Promise.all([environment.signIn(), environment.signIn()]);
  const requests = await runTransaction(environment.db, async transaction => {
    await lockHome(transaction, user.user.id);
    const blocked = Array.from({ length: 30 }, () => user.call(routes.updateAccount, { body: {} }));
    await waitForBlockedQueries(4);
    await expect(otherUser.call(routes.getAccount)).resolves.toEqual(otherUser.user);
    return blocked;
  });
  expect(await Promise.all(requests)).toEqual(Array(30).fill(user.user));
});

test('unknown tokens leave database connections for signed-in users', async () => {
  const user = await environment.signIn();
  await user.call(routes.getAccount);
  const { flood } = await runTransaction(environment.db, async ({ db }) => {
    await sql`lock table sessions`.execute(db);
    const blocked = { flood: sendFlood(500, '/account', 'Authorization: Bearer unknown') };
    await waitForBlockedQueries(1);
    await expect(user.call(routes.getAccount)).resolves.toEqual(user.user);
    return blocked;
  });
  expect(await flood).toEqual({ 401: 500 });
});
