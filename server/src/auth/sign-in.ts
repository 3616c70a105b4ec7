import { randomBytes } from 'node:crypto';
import { getDefaultDisplayName, type SignInResult } from '@hearthbeam/contract';
import { findTimeZone } from '@hearthbeam/contract/next-run';
import { nanoid } from 'nanoid';
import { convertToUser } from '../account/users';
import type { Database } from '../db/database';
import { hashSecret } from './hash-secret';

const TOKEN_BYTE_COUNT = 32;
const DEFAULT_HOME_NAME = 'My home';

/** Returns the new session's bearer token, of which only the hash is stored. */
export async function createSession(
  db: Database,
  now: Date,
  { userId, deviceName }: { userId: string; deviceName: string },
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      id: nanoid(),
      userId,
      tokenHash: hashSecret(token),
      deviceName,
      createdAt: now,
      lastUsedAt: now,
    })
    .execute();
  return token;
}

/**
 * Starts a session for a normalized `email` that the caller has verified. The first one creates the
 * account and its home in `timeZone`, or in UTC if the phone named an unknown zone.
 */
export async function signInVerifiedEmail(
  db: Database,
  now: Date,
  { email, timeZone, deviceName }: { email: string; timeZone: string; deviceName: string },
): Promise<SignInResult> {
  const user = await db
    .insertInto('users')
    .values({
      id: nanoid(),
      email,
      displayName: getDefaultDisplayName(email),
      timeZone: findTimeZone(timeZone) ?? 'UTC',
      createdAt: now,
    })
    // Unlike DO NOTHING, an update returns the existing row.
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet(eb => ({ createdAt: eb.ref('users.createdAt') })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  await db
    .insertInto('homes')
    .values({ id: nanoid(), ownerId: user.id, name: DEFAULT_HOME_NAME })
    .onConflict(conflict => conflict.column('ownerId').doNothing())
    .execute();
  const token = await createSession(db, now, { userId: user.id, deviceName });
  return { token, user: convertToUser(user) };
}
