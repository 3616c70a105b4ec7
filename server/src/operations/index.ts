import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { Settings } from '../settings';
import { createOpenApiDocument } from './openapi';

function createAppleAssociation({ APPLE_TEAM_ID, APP_ID }: Settings): object {
  return { webcredentials: { apps: APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APP_ID}`] : [] } };
}

function createAndroidAssetLinks({ ANDROID_CERT_FINGERPRINTS, APP_ID }: Settings): object[] {
  if (ANDROID_CERT_FINGERPRINTS.length === 0) return [];
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
      },
    },
  ];
}

/** The public routes that are read by load balancers, Apple, Google and API tools, not by the app. */
export function registerOperationsRoutes({ api, db, bus, settings }: ServerContext): void {
  function serveJson(path: string, summary: string, getBody: () => unknown): void {
    api.handle({ method: 'GET', path, summary, isPublic: true, response: z.unknown() }, getBody);
  }

  serveJson('/health', 'Check that the process is alive', () => ({ status: 'ok' }));

  serveJson('/ready', 'Check that this replica can serve requests', async () => {
    const result = await sql`select 1`.execute(db).catch(() => null);
    if (!result || !bus.isConnected)
      throw new ApiError('unavailable', 'The database is unreachable.');
    return { status: 'ok' };
  });

  serveJson('/.well-known/apple-app-site-association', 'Let the iOS app use passkeys', () =>
    createAppleAssociation(settings),
  );
  serveJson('/.well-known/assetlinks.json', 'Let the Android app use passkeys', () =>
    createAndroidAssetLinks(settings),
  );

  let openApiDocument: object | undefined;
  serveJson(
    '/openapi.json',
    'Describe the API',
    () => (openApiDocument ??= createOpenApiDocument()),
  );
}
