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
import { parseResponse } from './parse-response';
import { recordServerDate } from './server-clock';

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

interface RequestOptions extends RequestParts {
  token: string | null;
  signal?: AbortSignal;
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

/** Sends one request and validates its response. Rejects with an `ApiError`. */
export async function sendRequest<R extends Route>(
  route: R,
  { token, signal, params, query, body }: RequestOptions,
): Promise<RouteResponse<R>> {
  const sentAtMs = Date.now();
  const response = await axios
    .request<unknown>({
      baseURL: options.baseUrl,
      url: buildRoutePath(route, params),
      method: route.method,
      params: query,
      data: body,
      // `false` omits a header. Without a body, axios would declare a form on React Native.
      headers: {
        Authorization: !route.isPublic && `Bearer ${token}`,
        'Content-Type': body !== undefined && 'application/json',
      },
      timeout: DURATIONS_MS.requestTimeout,
      signal,
    })
    .catch((cause: unknown) => Promise.reject(mapError(cause)));
  recordServerDate(response.headers.date, sentAtMs);
  const result = parseResponse(route.response, response.data);
  if (!result.success) throw mapError(result.error);
  return result.data as RouteResponse<R>;
}

/** `sendRequest` within the current session. Reports lost connections and a refused token. */
export async function callApi<R extends Route>(
  route: R,
  ...[request]: RequestArguments<R>
): Promise<RouteResponse<R>> {
  // A queued save or an unmounting screen can still call after sign-out.
  if (!route.isPublic && accessToken === null) {
    throw new ApiError('cancelled', "You've been signed out.");
  }
  if (!options.canSend(route)) {
    throw new ApiError('offline', "You're offline. Try again when you're connected.");
  }
  try {
    const response = await sendRequest(route, {
      ...(request as RequestParts | undefined),
      token: accessToken,
      signal: sessionController.signal,
    });
    options.onReachabilityChange(true);
    return response;
  } catch (error) {
    if (hasErrorCode(error, 'timeout', 'unreachable', 'unavailable')) {
      options.onReachabilityChange(false);
    }
    if (hasErrorCode(error, 'unauthorized') && !route.isPublic) options.onUnauthorized();
    throw error;
  }
}
