import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalid_input',
  'invalid_code',
  'invalid_passkey',
  'unauthorized',
  'forbidden',
  'not_found',
  'conflict',
  'limit_reached',
  'hub_offline',
  'hub_failed',
  'expired',
  'too_large',
  'rate_limited',
  'internal',
  'unavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const HTTP_STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_input: 400,
  invalid_code: 400,
  invalid_passkey: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  limit_reached: 409,
  hub_offline: 409,
  hub_failed: 409,
  expired: 410,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

/** The body of every response with a status of 400 or more. `message` is written for users. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    /** The dotted path of the input field at fault. */
    field: z.string().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
