import {
  idSchema,
  routes,
  type ParsedRouteRequest,
  type Route,
  type RouteResponse,
} from '@hearthbeam/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getClientNetwork } from '../operations/ip-addresses';
import type { Clock } from '../runtime/clock';
import { ApiError, parseInput } from './api-error';
import { registerBodyParsers } from './body-parsers';
import { createRateLimit } from './rate-limit';
import { createRateLimitError, createRequestQueue } from './request-queue';

/** Twice the polls of 1,000 commands that stay pending for a whole window. */
const MAX_USER_REQUESTS_PER_WINDOW = 20_000;
const MAX_PUBLIC_REQUESTS_PER_WINDOW = 1000;
const MAX_BODY_BYTES_PER_WINDOW = 5 * 1024 * 1024;

/** Concurrent commands share one statement, on connections that are reserved for them. */
const UNQUEUED_ROUTES = new Set<Route>([routes.createCommands]);

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Resolves to null when `token` belongs to no current session. */
export type Authenticate = (token: string) => Promise<Caller | null>;

type HandlerRequest<R extends Route> = ParsedRouteRequest<R> &
  (R extends { isPublic: true } ? { clientIp: string } : Caller);

export interface Api {
  /** Registers a contract route. `handler` receives an authenticated, validated request. */
  handle<R extends Route>(
    route: R,
    handler: (request: HandlerRequest<R>) => RouteResponse<R> | Promise<RouteResponse<R>>,
  ): void;
}

const pathParamsSchema = z.object({ id: idSchema.optional(), keyId: idSchema.optional() });

export function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Limits apply per user or, without one, per client network and route. */
function getCallerKey(request: FastifyRequest): string {
  return (
    request.getDecorator<Caller | null>('caller')?.userId ??
    `${getClientNetwork(request.ip)} ${request.routeOptions.url}`
  );
}

export function createApi(http: FastifyInstance, clock: Clock, authenticate: Authenticate): Api {
  const tryConsumeUserRequests = createRateLimit(clock, MAX_USER_REQUESTS_PER_WINDOW);
  const tryConsumePublicRequests = createRateLimit(clock, MAX_PUBLIC_REQUESTS_PER_WINDOW);
  const tryConsumeBodyBytes = createRateLimit(clock, MAX_BODY_BYTES_PER_WINDOW);
  const runQueued = createRequestQueue();
  http.decorateRequest('caller', null);
  registerBodyParsers(http, (request, byteCount) =>
    tryConsumeBodyBytes(getCallerKey(request), byteCount),
  );

  async function requireCaller(request: FastifyRequest): Promise<Caller> {
    const token = getBearerToken(request);
    const caller = token && (await authenticate(token));
    if (!caller) throw new ApiError('unauthorized', 'Sign in to continue.');
    return caller;
  }

  return {
    handle(route, handler) {
      const tryConsumeRequests = route.isPublic ? tryConsumePublicRequests : tryConsumeUserRequests;

      async function runHandler(request: FastifyRequest): Promise<unknown> {
        return handler({
          params: parseInput(pathParamsSchema, request.params),
          query: route.query && parseInput(route.query, request.query),
          body: route.body && parseInput(route.body, request.body),
          ...(request.getDecorator<Caller | null>('caller') ?? { clientIp: request.ip }),
        } as unknown as HandlerRequest<typeof route>);
      }

      http.route({
        method: route.method,
        url: route.path,
        // This hook runs before the body is read.
        async onRequest(request) {
          if (!route.isPublic) request.setDecorator('caller', await requireCaller(request));
          if (!tryConsumeRequests(getCallerKey(request), 1)) throw createRateLimitError();
        },
        handler: request =>
          UNQUEUED_ROUTES.has(route)
            ? runHandler(request)
            : runQueued(getCallerKey(request), request.socket, () => runHandler(request)),
      });
    },
  };
}
