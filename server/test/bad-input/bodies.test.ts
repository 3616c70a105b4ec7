import { buildRoutePath, routes, SECOND_MS, type Route } from '@hearthbeam/contract';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { setUpEnvironment } from '../support/test-environment';
import type { TestUser } from '../support/test-user';
import { createNestedJson } from './arbitraries';

const OPENADR_TOKEN = 'x'.repeat(32);
const WEBHOOK = { method: 'POST', path: '/openadr/events' } as Route;
const BODY_ROUTES = [...Object.values<Route>(routes).filter(route => route.body), WEBHOOK];

const environment = setUpEnvironment({ settings: { OPENADR_TOKEN } });
let user: TestUser;

beforeAll(async () => {
  user = await environment.signIn();
});

async function sendBody(route: Route, body?: BodyInit, contentType = 'application/json') {
  // Each request gets a new rate-limit window.
  environment.clock.nowMs += 10 * SECOND_MS;
  const token = route === WEBHOOK ? OPENADR_TOKEN : user.token;
  const response = await fetch(user.apiUrl + buildRoutePath(route, { id: 'a', keyId: 'b' }), {
    method: route.method,
    headers: { authorization: `Bearer ${token}`, 'content-type': contentType },
    body,
  });
  return { status: response.status, ...(await response.json()).error };
}

test.each([
  ['of more than 512 KiB', JSON.stringify('x'.repeat(512 * 1024)), 413, /too large/],
  ['nested 33 levels deep', createNestedJson(33), 400, /nested more than 32/],
  ['nested 100,000 levels deep', createNestedJson(100_000), 400, /nested more than 32/],
  ['that is cut short', '{"name":', 400, /not valid JSON/],
  ['that sets a prototype', '{"__proto__":{"name":"x"}}', 400, /not valid JSON/],
  ['that is missing', undefined, 400, /Invalid input/],
  ['that is null', 'null', 400, /Invalid input/],
])('every route refuses a body %s', async (_title, body, status, message) => {
  for (const route of BODY_ROUTES) {
    expect(await sendBody(route, body), route.path).toMatchObject({
      status,
      message: expect.stringMatching(message),
    });
  }
});

test('every route refuses a body of random bytes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...BODY_ROUTES), fc.uint8Array(), async (route, bytes) => {
      expect(await sendBody(route, bytes)).toMatchObject({ code: 'invalid_input' });
    }),
  );
});

test.each([
  ['32 levels', `{"extra":${createNestedJson(31)}}`],
  ['brackets and escapes in strings', JSON.stringify({ a: '\\', b: `"${'['.repeat(40)}` })],
])('the nesting limit allows %s', async (_title, body) => {
  expect(await sendBody(routes.updateAccount, body)).toEqual({ status: 200 });
});

test('a body of another content type is refused by naming the right one', async () => {
  const { message } = await sendBody(routes.updateAccount, '{}', 'text/plain');
  expect(message).toContain('application/json');
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a route without a body accepts the content type %s',
  async contentType => {
    const { sessions } = await (await environment.signIn(user.user)).call(routes.listSessions);
    const route = { ...routes.deleteSession, path: `/sessions/${sessions[0].id}` };
    expect(await sendBody(route, undefined, contentType)).toEqual({ status: 200 });
  },
);

test('a refusal does not quote a large input in full', async () => {
  const params = { ['x'.repeat(100_000)]: true };
  const body = { clientId: 'a', targets: [{ applianceId: 'a', action: 'set', params }] };
  const { status, message } = await sendBody(routes.createCommands, JSON.stringify(body));
  expect(status).toBe(400);
  expect(message.length).toBeLessThanOrEqual(301);
});
