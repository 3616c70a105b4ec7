import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hearthbeam/contract';
import { sql } from 'kysely';
import moment from 'moment-timezone';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { addMilliseconds } from '../runtime/clock';

const TOO_MANY_CODES = 'Too many codes were requested.';
const TOO_MANY_TRIES = 'Too many wrong codes were entered.';

/**
 * One network's share of an address's allowance is under half of it, so that a stranger on one
 * network cannot use up the allowance of the address's owner.
 */
const RATE_LIMITS = {
  codesPerAddressAndNetwork: { maxCount: 5, windowMs: 15 * MINUTE_MS, message: TOO_MANY_CODES },
  codesPerAddress: { maxCount: 15, windowMs: 15 * MINUTE_MS, message: TOO_MANY_CODES },
  unusedCodesPerNetwork: { maxCount: 100, windowMs: 15 * MINUTE_MS, message: TOO_MANY_CODES },
  attemptsPerAddressAndNetwork: { maxCount: 10, windowMs: HOUR_MS, message: TOO_MANY_TRIES },
  attemptsPerAddress: { maxCount: 25, windowMs: HOUR_MS, message: TOO_MANY_TRIES },
  passkeyChallenges: {
    maxCount: 100,
    windowMs: 5 * MINUTE_MS,
    message: 'Too many passkey attempts.',
  },
  invitationsPerUser: {
    maxCount: 50,
    windowMs: DAY_MS,
    message: 'You have sent too many invitations.',
  },
} as const;

interface RateLimitKey {
  name: keyof typeof RATE_LIMITS;
  /** The e-mail address, user id or client network that is limited. */
  subject: string;
  /** Set to count each client network separately for `subject`. */
  network?: string;
}

/** Counts one hit in a fixed window shared by all replicas, and refuses it if over the limit. */
export async function consumeRateLimit(
  db: Database,
  now: Date,
  { name, subject, network = '' }: RateLimitKey,
): Promise<void> {
  const { maxCount, windowMs, message } = RATE_LIMITS[name];
  const isWindowOpen = sql`rate_limits.resets_at > ${now}`;
  const { hitCount, resetsAt } = await db
    .insertInto('rateLimits')
    .values({ name, subject, network, hitCount: 1, resetsAt: addMilliseconds(now, windowMs) })
    .onConflict(conflict =>
      conflict.columns(['subject', 'name', 'network']).doUpdateSet({
        hitCount: sql`case when ${isWindowOpen} then rate_limits.hit_count + 1 else 1 end`,
        resetsAt: sql`case when ${isWindowOpen} then rate_limits.resets_at else excluded.resets_at end`,
      }),
    )
    .returning(['hitCount', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (hitCount > maxCount)
    throw new ApiError('rate_limited', `${message} Try again ${moment(resetsAt).from(now)}.`);
}

export async function refundRateLimit(
  db: Database,
  { name, subject, network = '' }: RateLimitKey,
): Promise<void> {
  await db
    .updateTable('rateLimits')
    .set({ hitCount: sql`greatest(hit_count - 1, 0)` })
    .where(eb => eb.and({ subject, name, network }))
    .execute();
}

export async function clearRateLimits(db: Database, subjects: string[]): Promise<void> {
  await db.deleteFrom('rateLimits').where('subject', 'in', subjects).execute();
}
