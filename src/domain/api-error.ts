import type { ErrorCode } from '@hearthbeam/contract';

/** `cancelled` means that the session ended before the response arrived. */
type ClientErrorCode = 'offline' | 'timeout' | 'unreachable' | 'invalid_response' | 'cancelled';

/** Every API call rejects with this error. `message` is written for users. */
export class ApiError extends Error {
  readonly code: ErrorCode | ClientErrorCode;
  /** The dotted path of the input field at fault. */
  readonly field?: string;

  constructor(code: ApiError['code'], message: string, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiError['code'][]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}

/** Such an error is not shown, because the app has already returned to Sign in. */
export function isSessionEndError(error: unknown): boolean {
  return hasErrorCode(error, 'cancelled', 'unauthorized');
}
