import { randomInt } from 'node:crypto';
import { DURATIONS_MS, MINUTE_MS, routes } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../context';
import { acquireLock, runTransaction, type Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import type { JobQueues } from '../jobs/job-queues';
import type { Mailer } from '../mail/mailer';
import { getClientNetwork } from '../operations/ip-addresses';
import { addMilliseconds } from '../runtime/clock';
import { hashSecret } from './hash-secret';
import { clearRateLimits, consumeRateLimit, refundRateLimit } from './rate-limits';
import { signInVerifiedEmail } from './sign-in';

const CODE_DIGIT_COUNT = 6;
const MAX_ATTEMPTS_PER_CODE = 5;

interface SignInClient {
  email: string;
  network: string;
}

/** Replaces the address's code with one that is not generated yet, and returns its id. */
async function storeCodeRequest(
  transaction: Transaction,
  now: Date,
  { email, network }: SignInClient,
): Promise<string> {
  const { db } = transaction;
  await acquireLock(transaction, `sign-in:${email}`);
  await consumeRateLimit(db, now, { name: 'codesPerAddressAndNetwork', subject: email, network });
  await consumeRateLimit(db, now, { name: 'codesPerAddress', subject: email });
  await consumeRateLimit(db, now, { name: 'unusedCodesPerNetwork', subject: network });
  const row = {
    id: nanoid(),
    email,
    codeHash: null,
    failedAttemptCount: 0,
    expiresAt: addMilliseconds(now, DURATIONS_MS.signInCodeLifetime),
  };
  await db
    .insertInto('signInCodes')
    .values(row)
    .onConflict(conflict => conflict.column('email').doUpdateSet(row))
    .execute();
  return row.id;
}

/** Generates the code here, so that it is never stored. Skips a replaced or expired request. */
async function sendCode(
  { db, clock }: ServerContext,
  mailer: Mailer,
  codeId: string,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const row = await db
    .updateTable('signInCodes')
    .set({ codeHash: hashSecret(codeId + code) })
    .where('id', '=', codeId)
    .where('expiresAt', '>', clock.now())
    .returning('email')
    .executeTakeFirst();
  if (!row) return;
  await mailer.sendMail({
    to: row.email,
    subject: 'Your Hearthbeam sign-in code',
    text: [
      `Your Hearthbeam sign-in code is ${code}`,
      `It works once, for ${DURATIONS_MS.signInCodeLifetime / MINUTE_MS} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  });
}

/** Returns false for a wrong `code` instead of throwing, so that the failed attempt is committed. */
async function redeemCode(
  transaction: Transaction,
  now: Date,
  { email, network }: SignInClient,
  code: string,
): Promise<boolean> {
  const { db } = transaction;
  await acquireLock(transaction, `sign-in:${email}`);
  const row = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .where('expiresAt', '>', now)
    .where('failedAttemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .executeTakeFirst();
  if (!row) return false;
  await consumeRateLimit(db, now, {
    name: 'attemptsPerAddressAndNetwork',
    subject: email,
    network,
  });
  await consumeRateLimit(db, now, { name: 'attemptsPerAddress', subject: email });

  if (row.codeHash !== hashSecret(row.id + code)) {
    await db
      .updateTable('signInCodes')
      .set({ failedAttemptCount: row.failedAttemptCount + 1 })
      .where('id', '=', row.id)
      .execute();
    return false;
  }
  await db.deleteFrom('signInCodes').where('id', '=', row.id).execute();
  await clearRateLimits(db, [email]);
  await refundRateLimit(db, { name: 'unusedCodesPerNetwork', subject: network });
  return true;
}

export function registerSignInCodeRoutes(
  context: ServerContext,
  { jobs, mailer }: { jobs: JobQueues; mailer: Mailer },
): void {
  const { api, db, clock } = context;
  const mailQueue = jobs.openQueue<{ codeId: string }>('sign-in-mail', batch =>
    Promise.allSettled(batch.map(({ codeId }) => sendCode(context, mailer, codeId))),
  );

  api.handle(routes.requestSignInCode, async ({ body, clientIp }) => {
    const client = { email: body.email, network: getClientNetwork(clientIp) };
    await runTransaction(db, async transaction => {
      const codeId = await storeCodeRequest(transaction, clock.now(), client);
      await mailQueue.addJobs(transaction, [{ codeId }]);
    });
    return {};
  });

  api.handle(routes.verifySignInCode, async ({ body, clientIp }) => {
    const client = { email: body.email, network: getClientNetwork(clientIp) };
    const result = await runTransaction(db, async transaction => {
      const isRedeemed = await redeemCode(transaction, clock.now(), client, body.code);
      return isRedeemed ? signInVerifiedEmail(transaction.db, clock.now(), body) : null;
    });
    if (result) return result;
    throw new ApiError(
      'invalid_code',
      'That code is wrong or has expired. Check the newest e-mail, or ask for a new code.',
      'code',
    );
  });
}
