import type { ErrorCode } from '@hearthbeam/contract';
import type { z } from 'zod';

/** A refusal. `message` is shown to the user, so it says what to do next. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** Validates `input`, and reports its first problem as an `invalid_input` refusal. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError(
    'invalid_input',
    issue?.message ?? 'Check your input.',
    issue?.path.join('.') || undefined,
  );
}
