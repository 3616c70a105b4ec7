import { routes, type Passkey, type RouteResponse } from '@hearthbeam/contract';
import type { Selectable } from 'kysely';
import { nanoid } from 'nanoid';
import { changeAccount } from '../account/change-account';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/api-error';
import { getClientNetwork } from '../operations/ip-addresses';
import { addMilliseconds } from '../runtime/clock';
import { consumeRateLimit } from './rate-limits';
import { CHALLENGE_LIFETIME_MS, credentialIdSchema, requireRelyingParty } from './relying-party';
import { createSession } from './sign-in';

const MAX_PASSKEYS_PER_USER = 20;

type PasskeyRow = Selectable<Tables['passkeys']>;

function convertToPasskey({ id, name, createdAt, lastUsedAt }: PasskeyRow): Passkey {
  return {
    id,
    name,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}

function listPasskeyRows(db: Database, userId: string): Promise<PasskeyRow[]> {
  return db
    .selectFrom('passkeys')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

async function requirePasskeyRow(db: Database, credentialId: unknown): Promise<PasskeyRow> {
  const validId = credentialIdSchema.safeParse(credentialId).data;
  const row =
    validId &&
    (await db
      .selectFrom('passkeys')
      .selectAll()
      .where('credentialId', '=', validId)
      .executeTakeFirst());
  if (row) return row;
  throw new ApiError(
    'invalid_passkey',
    'That passkey is no longer linked to an account. Sign in with an e-mailed code.',
  );
}

export function registerPasskeyRoutes({
  api,
  db,
  clock,
  live,
  log,
  settings,
}: ServerContext): void {
  async function storeChallenge(
    challengeDb: Database,
    userId: string | null,
    options: { challenge: string },
  ): Promise<RouteResponse<typeof routes.createSignInChallenge>> {
    const id = nanoid();
    const expiresAt = addMilliseconds(clock.now(), CHALLENGE_LIFETIME_MS);
    await challengeDb
      .insertInto('passkeyChallenges')
      .values({ id, userId, challenge: options.challenge, expiresAt })
      .execute();
    return { challengeId: id, options };
  }

  /** Deletes the challenge before its response is verified, so that it is answered only once. */
  async function consumeChallenge(id: string, userId: string | null): Promise<string> {
    const row = await db
      .deleteFrom('passkeyChallenges')
      .where('id', '=', id)
      .where('userId', 'is not distinct from', userId)
      .where('expiresAt', '>', clock.now())
      .returning('challenge')
      .executeTakeFirst();
    if (!row) throw new ApiError('invalid_passkey', 'That passkey request has expired. Try again.');
    return row.challenge;
  }

  function refusePasskey(error: unknown): never {
    log.info({ reason: String(error) }, 'Passkey verification failed');
    throw new ApiError('invalid_passkey', "That passkey couldn't be verified. Try again.");
  }

  api.handle(routes.createSignInChallenge, async ({ clientIp }) => {
    const options = await requireRelyingParty(settings).createSignInOptions();
    const subject = getClientNetwork(clientIp);
    await consumeRateLimit(db, clock.now(), { name: 'passkeyChallenges', subject });
    return storeChallenge(db, null, options);
  });

  api.handle(routes.verifyPasskey, async ({ body: { challengeId, credential, deviceName } }) => {
    const challenge = await consumeChallenge(challengeId, null);
    const { id, userId, ...row } = await requirePasskeyRow(db, credential.id);
    const signatureCount = await requireRelyingParty(settings)
      .verifySignIn(credential, challenge, {
        id: row.credentialId,
        publicKey: new Uint8Array(row.publicKey),
        counter: Number(row.signatureCount),
      })
      .catch(refusePasskey);
    return changeAccount(db, userId, async (transaction, user) => {
      const now = clock.now();
      await transaction.db
        .updateTable('passkeys')
        .set({ signatureCount, lastUsedAt: now })
        .where('id', '=', id)
        .execute();
      return { user, token: await createSession(transaction.db, now, { userId, deviceName }) };
    });
  });

  api.handle(routes.listPasskeys, async ({ userId }) => ({
    passkeys: (await listPasskeyRows(db, userId)).map(convertToPasskey),
  }));

  api.handle(routes.createEnrolmentChallenge, ({ userId }) =>
    changeAccount(db, userId, async (transaction, user) => {
      await consumeRateLimit(transaction.db, clock.now(), {
        name: 'passkeyChallenges',
        subject: userId,
      });
      const options = await requireRelyingParty(settings).createEnrolmentOptions(
        user,
        (await listPasskeyRows(transaction.db, userId)).map(row => row.credentialId),
      );
      return storeChallenge(transaction.db, userId, options);
    }),
  );

  api.handle(routes.createPasskey, async ({ userId, body }) => {
    const challenge = await consumeChallenge(body.challengeId, userId);
    const credential = await requireRelyingParty(settings)
      .verifyEnrolment(body.credential, challenge)
      .catch(refusePasskey);
    const row = await changeAccount(db, userId, async transaction => {
      if ((await listPasskeyRows(transaction.db, userId)).length >= MAX_PASSKEYS_PER_USER)
        throw new ApiError(
          'limit_reached',
          `You can have up to ${MAX_PASSKEYS_PER_USER} passkeys. Remove one first.`,
        );
      return transaction.db
        .insertInto('passkeys')
        .values({
          id: nanoid(),
          userId,
          credentialId: credential.id,
          publicKey: Buffer.from(credential.publicKey),
          signatureCount: credential.counter,
          name: body.deviceName,
          createdAt: clock.now(),
        })
        .onConflict(conflict => conflict.column('credentialId').doNothing())
        .returningAll()
        .executeTakeFirst();
    });
    if (!row) throw new ApiError('conflict', 'That passkey has already been added.');
    live.invalidate([userId], 'account');
    return convertToPasskey(row);
  });

  api.handle(routes.deletePasskey, async ({ userId, params }) => {
    const { numDeletedRows } = await db
      .deleteFrom('passkeys')
      .where(eb => eb.and({ id: params.id, userId }))
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n)
      throw new ApiError('not_found', 'That passkey has already been removed.');
    live.invalidate([userId], 'account');
    return {};
  });
}
