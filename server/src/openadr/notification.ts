import { createHash } from 'node:crypto';
import { z } from 'zod';
import { parseInput } from '../http/api-error';
import type { SupplierEvent } from '../missions/supplier-events';
import {
  eventTimingSchema,
  getReductionPeriods,
  instantSchema,
  isCancellationPeriod,
} from './event-timing';

/** The verbs of OpenADR 3.1, then those of 3.0. */
const OPERATIONS = {
  CREATE: 'create',
  UPDATE: 'change',
  DELETE: 'cancel',
  READ: null,
  POST: 'create',
  PUT: 'change',
  GET: null,
} as const;

const keywordSchema = z.string().trim().toUpperCase();

const notificationSchema = z.object({
  objectType: keywordSchema,
  operation: keywordSchema.pipe(z.enum(Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[])),
  object: z.looseObject({}),
});

/** The fields that are read even from an event that is then ignored. */
const eventHeaderSchema = z.object({
  id: z.string().regex(/^[!-~]{1,128}$/, 'Expected an id of 1 to 128 printable ASCII characters.'),
  // The specification's own examples have timestamps that are only a time of day.
  modificationDateTime: instantSchema.optional().catch(undefined),
  intervals: z.array(z.object({ payloads: z.array(z.object({ type: keywordSchema })) })).nullish(),
});

function hashContent(timing: object | null): string {
  // JSON would write an open-ended duration as null, the same as a missing one.
  const json = JSON.stringify(timing, (_key, value: unknown) =>
    value === Infinity ? 'Infinity' : value,
  );
  return createHash('sha256').update(json).digest('hex');
}

/** Null for a notification that does not create, change or delete an event. */
export function parseNotification(body: unknown, offsetC: number, now: Date): SupplierEvent | null {
  const notification = parseInput(notificationSchema, body);
  const operation = OPERATIONS[notification.operation];
  if (notification.objectType !== 'EVENT' || !operation) return null;

  const { object } = notification;
  const id = `openadr:${parseInput(eventHeaderSchema.pick({ id: true }), object).id}`;
  if (operation === 'cancel' || isCancellationPeriod(object.intervalPeriod)) {
    return { id, operation: 'cancel', windows: [] };
  }

  const { intervals, modificationDateTime: modifiedAt } = parseInput(eventHeaderSchema, object);
  const hasSimplePayload = intervals?.some(({ payloads }) =>
    payloads.some(({ type }) => type === 'SIMPLE'),
  );
  if (!hasSimplePayload)
    return { id, operation, modifiedAt, windows: [], contentHash: hashContent(null) };

  const timing = parseInput(eventTimingSchema, object);
  const windows = getReductionPeriods(timing, now).map(period => ({ ...period, offsetC }));
  return { id, operation, modifiedAt, windows, contentHash: hashContent(timing) };
}
