import { routes } from '@hearthbeam/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { getDatabaseUrl } from '../../../dev/database';
import { connectDatabase } from '../../src/db/database';
import { setUpEnvironment } from '../support/test-environment';
import { waitUntil } from '../support/wait-until';

const FINGERPRINT = Array(32).fill('AB').join(':');
const environment = setUpEnvironment({
  settings: {
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
    LOG_LEVEL: 'silent',
  },
});

const getJson = async (path: string) => (await fetch(environment.apiUrl + path)).json();
const getStatus = async (path: string) => (await fetch(environment.apiUrl + path)).status;

test("Apple's association file names the app", async () => {
  expect(await getJson('/.well-known/apple-app-site-association')).toEqual({
    webcredentials: { apps: ['TEAM123456.app.hearthbeam'] },
  });
});

test("Android's asset links name the app and its signing certificate", async () => {
  expect(await getJson('/.well-known/assetlinks.json')).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: 'app.hearthbeam',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test('the OpenAPI document has an operation for each route of the contract', async () => {
  const { paths } = await getJson('/openapi.json');
  const operationIds = Object.values(paths).flatMap(methods =>
    Object.values(methods).map(operation => operation.operationId),
  );
  expect(operationIds.sort()).toEqual(Object.keys(routes).sort());
});

test('an OpenAPI operation describes its parameters, body and security', async () => {
  const { paths } = await getJson('/openapi.json');
  expect(paths['/hubs/{id}'].delete).toMatchObject({
    security: [{ session: [] }],
    parameters: [
      { name: 'id', in: 'path', required: true },
      { name: 'moveToHubId', in: 'query', required: false },
    ],
  });
  expect(paths['/auth/otp/verify'].post).toMatchObject({
    security: [],
    requestBody: { content: { 'application/json': { schema: { required: ['email', 'code'] } } } },
  });
});

test('a replica is alive but not ready during a database outage, and ready after it', async () => {
  const name = new URL(environment.databaseUrl).pathname.slice(1);
  const { db } = connectDatabase(getDatabaseUrl('postgres'), () => undefined);
  await sql`alter database ${sql.id(name)} allow_connections false`.execute(db);
  await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${name}`.execute(
    db,
  );
  await waitUntil('readiness to fail', async () => (await getStatus('/ready')) !== 200);
  const statusesInOutage = [await getStatus('/health'), await getStatus('/ready')];
  await sql`alter database ${sql.id(name)} allow_connections true`.execute(db);
  await db.destroy();

  expect(statusesInOutage).toEqual([200, 503]);
  await waitUntil('readiness to return', async () => (await getStatus('/ready')) === 200);
});
