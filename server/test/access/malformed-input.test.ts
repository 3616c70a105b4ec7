import { DAY_MS } from '@hearthbeam/contract';
import { beforeAll, expect, test } from 'vitest';
import { PASSKEY_DOMAIN } from '../auth/software-passkey';
import { setUpEnvironment } from '../support/test-environment';
import { ACCESS_TABLE, sendRequest } from './access-table';
import { announceEvent, createHousehold, type Household } from './household';

const MALFORMED_VALUES = [
  null,
  '',
  'a\u0000',
  'constructor',
  '__proto__',
  'x'.repeat(20_000),
  -1,
  2 ** 40,
  [],
  {},
];

const environment = setUpEnvironment({ settings: { PASSKEY_DOMAIN } });
let household: Household & { eventId: string };

beforeAll(async () => {
  household = {
    ...(await createHousehold(environment)),
    eventId: await announceEvent(environment, DAY_MS),
  };
});

/** Yields copies of `value` in which one part, at any depth, is replaced with a malformed value. */
function* generateMutations(value: unknown) {
  if (typeof value !== 'object' || value === null) return;
  for (const [key, part] of Object.entries(value)) {
    for (const replacement of [...MALFORMED_VALUES, ...generateMutations(part)])
      yield Object.assign(structuredClone(value), { [key]: replacement });
  }
}

for (const [route, , createRequest] of ACCESS_TABLE) {
  if (!createRequest) continue;
  test(`${route.method} ${route.path} never answers malformed input with a server error`, async () => {
    const request = await createRequest(household, household.owner);
    for (const [partName, part] of Object.entries(request)) {
      for (const mutation of generateMutations(part)) {
        const { status } = await sendRequest(
          environment.apiUrl,
          route,
          { ...request, [partName]: mutation },
          household.owner.token,
        );
        expect(status, JSON.stringify(mutation).slice(0, 500)).toBeLessThan(500);
      }
    }
  });
}
