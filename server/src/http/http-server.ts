import cors from '@fastify/cors';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { ApiError } from './api-error';
import { sendError, sendProtocolError } from './error-handler';

const MAX_BODY_BYTES = 512 * 1024;

export function createHttpServer(settings: Settings): FastifyInstance {
  const http = Fastify({
    logger: { level: settings.LOG_LEVEL },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    // Frees the response of a client that has stopped reading.
    connectionTimeout: 120_000,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    frameworkErrors: sendError,
    clientErrorHandler: sendProtocolError,
  });
  if (settings.CORS_ORIGINS.length > 0) {
    void http.register(cors, {
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 7200,
    });
  }
  // iOS would otherwise keep a user's responses on disk after sign-out.
  http.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });
  http.setErrorHandler(sendError);
  http.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is no such route.');
  });
  return http;
}
