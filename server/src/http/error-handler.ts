import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from '@hearthbeam/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../db/database';
import { ApiError } from './api-error';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('too_large', 'That request is too large.');
  if (error.statusCode !== undefined && error.statusCode < 500)
    return new ApiError('invalid_input', error.message);
  if (isConnectionError(error))
    return new ApiError(
      'unavailable',
      'Hearthbeam is unavailable right now. Try again in a moment.',
    );
  return new ApiError('internal', 'Something went wrong on our side. Try again.');
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, field } = convertToApiError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  void reply.status(status).send({ error: { code, message, field } } satisfies ErrorResponse);
}
