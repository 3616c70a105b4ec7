import type { ParsedRouteRequest, Route, RouteResponse, routes, User } from '@hearthbeam/contract';
import type { FakeState, StoredSession } from './state';

type Caller<R extends Route> = R extends { isPublic: true }
  ? unknown
  : { user: User; session: StoredSession };

type Handler<R extends Route> = (
  request: ParsedRouteRequest<R> & Caller<R> & { state: FakeState },
) => RouteResponse<R>;

export type RouteName = keyof typeof routes;

export type Handlers = { [Name in RouteName]: Handler<(typeof routes)[Name]> };
