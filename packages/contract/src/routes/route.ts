import type { z } from 'zod';

/** One API endpoint. The server, the app's client and the OpenAPI document all derive from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` segment is an id. */
  path: string;
  summary: string;
  /** Set on routes that take no bearer token. */
  isPublic?: true;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

type ParamsPart<R extends Route> = R['path'] extends `${string}:${string}`
  ? { params: Record<ParamNames<R['path']>, string> }
  : unknown;

/** What a client passes: `params`, `query` and `body`, each only if the route has it. */
export type RouteRequest<R extends Route> = ParamsPart<R> &
  (R extends { query: infer Query } ? { query: z.input<Query> } : unknown) &
  (R extends { body: infer Body } ? { body: z.input<Body> } : unknown);

/** A `RouteRequest` after validation and normalization. */
export type ParsedRouteRequest<R extends Route> = ParamsPart<R> &
  (R extends { query: infer Query } ? { query: z.output<Query> } : unknown) &
  (R extends { body: infer Body } ? { body: z.output<Body> } : unknown);

export type RouteResponse<R extends Route> = z.output<R['response']>;

export function buildRoutePath(route: Route, params: Record<string, string> = {}): string {
  return route.path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}
