import { HOUR_MS } from '@hearthbeam/contract';
import type { ServerContext } from '../context';
import type { JobQueues } from '../jobs/job-queues';
import type { Mailer } from '../mail/mailer';
import type { Authenticator } from './authenticator';
import { registerPasskeyRoutes } from './passkeys';
import { startSessions, type SessionService } from './sessions';
import { registerSignInCodeRoutes } from './sign-in-codes';

interface AuthDependencies {
  authenticator: Authenticator;
  jobs: JobQueues;
  mailer: Mailer;
}

async function deleteExpiredRows({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('passkeyChallenges').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute();
}

export function startAuth(context: ServerContext, dependencies: AuthDependencies): SessionService {
  registerSignInCodeRoutes(context, dependencies);
  registerPasskeyRoutes(context);
  context.tasks.add('prune-auth', () => deleteExpiredRows(context), HOUR_MS);
  return startSessions(context, dependencies.authenticator);
}
