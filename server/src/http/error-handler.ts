import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from '@hearthbeam/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../db/database';
import { ApiError } from './api-error';

/** A validation message or field path can quote input of any length. */
const MAX_TEXT_LENGTH = 300;

function truncateText(text: string): string {
  return text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH)}…` : text;
}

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
  void reply.status(status).send({
    error: { code, message: truncateText(message), field: field && truncateText(field) },
  } satisfies ErrorResponse);
}

/** Answers a request that Node's HTTP parser rejected, for which Fastify has no reply object. */
export function sendProtocolError(cause: { code: string }, socket: Socket): void {
  const error: ErrorResponse['error'] =
    cause.code === 'HPE_HEADER_OVERFLOW'
      ? { code: 'too_large', message: "That request's URL and headers are too large." }
      : { code: 'invalid_input', message: 'That request is incomplete or is not valid HTTP.' };
  const status = HTTP_STATUS_BY_ERROR_CODE[error.code];
  const body = JSON.stringify({ error });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
