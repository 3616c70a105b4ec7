import { timingSafeEqual } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { hashSecret } from '../auth/hash-secret';
import type { ServerContext } from '../context';
import { getBearerToken } from '../http/api';
import { ApiError, parseInput } from '../http/api-error';
import { applySupplierEvent, type SupplierEventResult } from '../missions/supplier-events';
import type { PeriodicTask } from '../runtime/periodic-tasks';
import { parseNotification } from './notification';

const WEBHOOK_PATH = '/openadr/events';

const IGNORE_REASONS: Record<Exclude<SupplierEventResult, 'applied'>, string> = {
  outdated: 'This version of the event, or a newer one, has been received.',
  unchanged: 'The timing and levels are unchanged.',
  already_cancelled: 'The event has been cancelled.',
  no_missions: 'The event has no current or future SIMPLE level above 0.',
};

const echoQuerySchema = z.object({ echo: z.string().max(1024) });

/** Compares hashes, because `timingSafeEqual` needs inputs of equal length. */
function isSameToken(actual: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(actual)), Buffer.from(hashSecret(expected)));
}

/** The callback of an OpenADR 3 subscription. It does not exist until OPENADR_TOKEN is set. */
export function registerOpenAdrWebhook(
  { settings, clock, db, log }: ServerContext,
  http: FastifyInstance,
  missionTask: PeriodicTask,
): void {
  const token = settings.OPENADR_TOKEN;
  if (!token) return;

  // A supplier's server verifies the callback with this request, which carries no bearer token.
  http.get(WEBHOOK_PATH, (request, reply) =>
    reply
      .type('text/plain; charset=utf-8')
      .header('x-content-type-options', 'nosniff')
      .send(parseInput(echoQuerySchema, request.query).echo),
  );

  http.post(WEBHOOK_PATH, {
    onRequest(request, _reply, done) {
      const isAuthorized = isSameToken(getBearerToken(request) ?? '', token);
      done(
        isAuthorized
          ? undefined
          : new ApiError('unauthorized', 'The bearer token is missing or wrong.'),
      );
    },
    onError(_request, _reply, error, done) {
      log.warn({ err: error }, 'OpenADR notification refused');
      done();
    },
    async handler(request) {
      const now = clock.now();
      const event = parseNotification(request.body, settings.OPENADR_OFFSET_C, now);
      if (!event)
        return { result: 'ignored', reason: 'The notification does not change an event.' };
      const result = await applySupplierEvent(db, event, now);
      log.info({ eventId: event.id, operation: event.operation, result }, 'OpenADR notification');
      if (result !== 'applied') return { result: 'ignored', reason: IGNORE_REASONS[result] };
      void missionTask.trigger();
      return { result };
    },
  });
}
