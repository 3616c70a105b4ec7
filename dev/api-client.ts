import {
  buildRoutePath,
  errorResponseSchema,
  type ErrorResponse,
  type Route,
  type RouteRequest,
  type RouteResponse,
} from '@hearthbeam/contract';

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** A response with a status of 400 or more. */
export class ApiResponseError extends Error {
  readonly code: ErrorResponse['error']['code'];
  readonly field: string | undefined;

  constructor(
    readonly status: number,
    { error }: ErrorResponse,
  ) {
    super(error.message);
    this.code = error.code;
    this.field = error.field;
  }
}

/** Calls the API from Node, and validates each response against the contract. */
export class ApiClient {
  constructor(
    readonly apiUrl: string,
    readonly token?: string,
  ) {}

  async call<R extends Route>(route: R, request?: RouteRequest<R>): Promise<RouteResponse<R>> {
    const { params, query, body } = (request ?? {}) as RequestParts;
    const url = new URL(buildRoutePath(route, params), this.apiUrl);
    url.search = new URLSearchParams(query).toString();
    const headers = new Headers();
    if (this.token) headers.set('authorization', `Bearer ${this.token}`);
    if (body !== undefined) headers.set('content-type', 'application/json');

    const response = await fetch(url, {
      method: route.method,
      headers,
      body: JSON.stringify(body),
    });
    const json: unknown = await response.json();
    if (!response.ok) throw new ApiResponseError(response.status, errorResponseSchema.parse(json));
    return route.response.parse(json) as RouteResponse<R>;
  }
}
