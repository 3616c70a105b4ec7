import {
  buildRoutePath,
  DURATIONS_MS,
  type Route,
  type RouteRequest,
  type RouteResponse,
} from '@hearthbeam/contract';
import axios from 'axios';
import { ApiError, hasErrorCode } from '../domain/api-error';
import { mapError } from './map-error';

export interface ApiClientOptions {
  baseUrl: string;
  /** A call for which this returns false rejects with `offline` and sends nothing. */
  canSend(route: Route): boolean;
  onReachabilityChange(isReachable: boolean): void;
  onUnauthorized(): void;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

type RequestArguments<R extends Route> = unknown extends RouteRequest<R> ? [] : [RouteRequest<R>];

let options: ApiClientOptions;
let accessToken: string | null = null;
let sessionController = new AbortController();

export function configureApiClient(clientOptions: ApiClientOptions): void {
  options = clientOptions;
}

/** Also cancels the calls in flight, so that no response outlives the session that requested it. */
export function setAccessToken(token: string | null): void {
  sessionController.abort();
  sessionController = new AbortController();
  accessToken = token;
}

/** Calls a route of the contract and validates its response. Rejects with an `ApiError`. */
export async function callApi<R extends Route>(
  route: R,
  ...[request]: RequestArguments<R>
): Promise<RouteResponse<R>> {
  if (!options.canSend(route)) {
    throw new ApiError('offline', "You're offline. Try again when you're connected.");
  }
  const { params, query, body } = (request ?? {}) as RequestParts;
  try {
    const response = await axios.request<unknown>({
      baseURL: options.baseUrl,
      url: buildRoutePath(route, params),
      method: route.method,
      params: query,
      data: body,
      // `false` omits a header. Without a body, axios would declare a form on React Native.
      headers: {
        Authorization: !route.isPublic && `Bearer ${accessToken}`,
        'Content-Type': body !== undefined && 'application/json',
      },
      timeout: DURATIONS_MS.requestTimeout,
      signal: sessionController.signal,
    });
    options.onReachabilityChange(true);
    return route.response.parse(response.data) as RouteResponse<R>;
  } catch (cause) {
    const error = mapError(cause);
    if (hasErrorCode(error, 'timeout', 'unreachable', 'unavailable')) {
      options.onReachabilityChange(false);
    }
    if (error.code === 'unauthorized' && !route.isPublic) options.onUnauthorized();
    throw error;
  }
}
