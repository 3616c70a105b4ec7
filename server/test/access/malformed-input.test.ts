import { DAY_MS, errorResponseSchema, SECOND_MS, type Route } from '@hearthbeam/contract';
import fc from 'fast-check';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { z } from 'zod';
import { PASSKEY_DOMAIN } from '../auth/software-passkey';
import {
  createMutationArbitrary,
  generatePaths,
  MALFORMED_VALUES,
  replacePart,
} from '../bad-input/arbitraries';
import { setUpEnvironment } from '../support/test-environment';
import { ACCESS_TABLE, sendRequest } from './access-table';
import { announceEvent, createHousehold, type Household } from './household';

const OPENADR_TOKEN = 'x'.repeat(32);
const RUNS_PER_PATH = 8;

const environment = setUpEnvironment({ settings: { PASSKEY_DOMAIN, OPENADR_TOKEN } });
let household: Household & { eventId: string };

beforeAll(async () => {
  household = {
    ...(await createHousehold(environment)),
    eventId: await announceEvent(environment, DAY_MS),
  };
});
// Starts a new rate-limit window, so that each request reaches its route.
beforeEach(() => environment.advanceClock(10 * SECOND_MS));

/** The paths of the top-level fields that `schema` declares and `part` omits. */
function listOptionalPaths(schema: z.ZodType | undefined, part: object) {
  const jsonSchema = schema && z.toJSONSchema(schema, { io: 'input' });
  return [...generatePaths(jsonSchema)]
    .filter(path => path.length > 1 && path.indexOf('properties') === path.length - 2)
    .map(path => path.slice(-1))
    .filter(([name]) => !(name in part));
}

/** A URL carries only well-formed text. */
function convertToUrlValues(values: object) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
    ]),
  );
}

/** Sends `request` with each part replaced by each malformed value, then by generated ones. */
async function expectNoServerErrors(route: Route, request: object, token?: string) {
  for (const partName of ['params', 'query', 'body']) {
    const part = request[partName] ?? {};
    const optionalPaths = listOptionalPaths(route[partName], part);
    const paths = [...generatePaths(part), ...optionalPaths];
    if (paths.length === 0) continue;

    async function expectNoServerError(mutation: object) {
      const sentPart = partName === 'body' ? mutation : convertToUrlValues(mutation);
      const mutatedRequest = { ...request, [partName]: sentPart };
      const { status, text } = await sendRequest(environment.apiUrl, route, mutatedRequest, token);
      expect(status, JSON.stringify(mutation).slice(0, 500)).toBeLessThan(500);
      const responseSchema = status === 200 ? route.response : errorResponseSchema;
      expect(responseSchema?.safeParse(JSON.parse(text)).error).toBeUndefined();
    }

    const examples = paths.flatMap(path =>
      MALFORMED_VALUES.map(value => [replacePart(part, path, () => value)]),
    );
    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(part, optionalPaths), expectNoServerError),
      { examples, numRuns: examples.length + paths.length * RUNS_PER_PATH, endOnFailure: true },
    );
  }
}

for (const [route, , createRequest] of ACCESS_TABLE) {
  if (!createRequest) continue;
  test(`${route.method} ${route.path} never answers malformed input with a server error`, async () => {
    const { owner } = household;
    await expectNoServerErrors(route, await createRequest(household, owner), owner.token);
  });
}

test("the webhook never answers the supplier's malformed event with a server error", async () => {
  const intervalPeriod = { start: '2027-01-12T17:00:00Z', duration: 'PT1H' };
  const object = {
    id: 'peak',
    modificationDateTime: '2027-01-11T12:00:00Z',
    duration: 'PT2H',
    intervalPeriod,
    intervals: [{ intervalPeriod, payloads: [{ type: 'SIMPLE', values: [1, 0] }] }],
  };
  await expectNoServerErrors(
    { method: 'POST', path: '/openadr/events' },
    { body: { objectType: 'EVENT', operation: 'UPDATE', object } },
    OPENADR_TOKEN,
  );
});
