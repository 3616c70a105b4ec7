import { errorResponseSchema } from '@hearthbeam/contract';
import { AxiosError, isAxiosError, isCancel } from 'axios';
import { ApiError } from '../domain/api-error';
import { parseResponse } from './parse-response';

const TIMEOUT_CODES: unknown[] = [AxiosError.ETIMEDOUT, AxiosError.ECONNABORTED];

/** Converts a transport or response validation error to an `ApiError`. */
export function mapError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('cancelled', 'The request was cancelled.');
  if (!isAxiosError(error)) {
    return new ApiError('invalid_response', "Hearthbeam couldn't read the reply. Try again.");
  }
  const body = parseResponse(errorResponseSchema, error.response?.data);
  if (body.success) {
    const { code, message, field } = body.data.error;
    return new ApiError(code, message, field);
  }
  if (TIMEOUT_CODES.includes(error.code)) {
    return new ApiError('timeout', 'Hearthbeam took too long to answer. Try again.');
  }
  // There was no response, or it came from a proxy in front of the server.
  return new ApiError(
    'unreachable',
    "Can't reach Hearthbeam. Check your connection and try again.",
  );
}
