import { HTTP_STATUS_BY_ERROR_CODE, routes, type Route, type User } from '@hearthbeam/contract';
import { ApiError, parseInput } from '../../server/src/http/api-error';
import type { RouteName } from './handler';
import { handlers } from './routes';
import type { FakeState, StoredSession } from './state';

const ROUTE_PATTERNS = (Object.entries(routes) as [RouteName, Route][]).map(([name, route]) => ({
  name,
  route,
  pattern: new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

function authenticateRequest(
  state: FakeState,
  request: Request,
): { user: User; session: StoredSession } {
  const header = request.headers.get('authorization');
  const session = state.sessions.find(({ token }) => header === `Bearer ${token}`);
  if (!session) throw new ApiError('unauthorized', 'Sign in to continue.');
  return { user: session.user, session };
}

function callHandler(state: FakeState, request: Request, body: unknown): unknown {
  const { pathname, searchParams } = new URL(request.url);
  const match = ROUTE_PATTERNS.find(
    ({ route, pattern }) => route.method === request.method && pattern.test(pathname),
  );
  if (!match) throw new ApiError('not_found', `There is no route ${request.method} ${pathname}.`);

  const { name, route, pattern } = match;
  const handler = handlers[name] as (request: object) => unknown;
  const response = handler({
    state,
    ...(route.isPublic ? {} : authenticateRequest(state, request)),
    params: pattern.exec(pathname)?.groups,
    query: route.query && parseInput(route.query, Object.fromEntries(searchParams)),
    body: route.body && parseInput(route.body, body),
  });
  return route.response.parse(response);
}

/** Answers `request`, whose parsed JSON content is `body`. */
export function routeRequest(state: FakeState, request: Request, body: unknown): Response {
  try {
    return Response.json(callHandler(state, request, body));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { code, message, field } = error;
    return Response.json(
      { error: { code, message, field } },
      { status: HTTP_STATUS_BY_ERROR_CODE[code] },
    );
  }
}
