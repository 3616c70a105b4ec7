import {
  idSchema,
  type ParsedRouteRequest,
  type Route,
  type RouteResponse,
} from '@hearthbeam/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, parseInput } from './api-error';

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

export function createApi(http: FastifyInstance, authenticate: Authenticate): Api {
  http.decorateRequest('caller', null);

  async function requireCaller(request: FastifyRequest): Promise<void> {
    const token = getBearerToken(request);
    const caller = token && (await authenticate(token));
    if (!caller) throw new ApiError('unauthorized', 'Sign in to continue.');
    request.setDecorator('caller', caller);
  }

  return {
    handle(route, handler) {
      http.route({
        method: route.method,
        url: route.path,
        // This hook runs before the body is read.
        onRequest: route.isPublic ? [] : requireCaller,
        handler: async request =>
          handler({
            ...(request.getDecorator<Caller | null>('caller') ?? { clientIp: request.ip }),
            params: parseInput(pathParamsSchema, request.params),
            query: route.query && parseInput(route.query, request.query),
            body: route.body && parseInput(route.body, request.body),
          } as unknown as HandlerRequest<typeof route>),
      });
    },
  };
}
