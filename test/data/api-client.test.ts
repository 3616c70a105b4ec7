import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { routes } from '@hearthbeam/contract';
import axios, { AxiosError } from 'axios';
import { expect, onTestFinished, test, vi } from 'vitest';
import { callApi, configureApiClient, setAccessToken } from '../../src/data/api-client';

async function connectClient(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const options = {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    canSend: () => true,
    onReachabilityChange: vi.fn(),
    onUnauthorized: vi.fn(),
  };
  configureApiClient(options);
  setAccessToken('token');
  return options;
}

function respondWith(status: number, body: unknown): RequestListener {
  return (_request, response) => response.writeHead(status).end(JSON.stringify(body));
}

const UNAUTHORIZED = { error: { code: 'unauthorized', message: 'Sign in again.' } };

test('the bearer token is sent to private routes only', async () => {
  const authorizations: unknown[] = [];
  await connectClient((request, response) => {
    authorizations.push(request.headers.authorization);
    response.end('{}');
  });

  await callApi(routes.signOut);
  await callApi(routes.requestSignInCode, { body: { email: 'person@example.com' } });

  expect(authorizations).toEqual(['Bearer token', undefined]);
});

test("a refusal keeps the server's code, message and field", async () => {
  const error = { code: 'invalid_input', message: 'Enter a name.', field: 'name' };
  await connectClient(respondWith(400, { error }));

  await expect(callApi(routes.listHomes)).rejects.toMatchObject(error);
});

test('a response that breaks the contract is rejected', async () => {
  await connectClient(respondWith(200, { homes: [{ id: 1 }] }));

  await expect(callApi(routes.listHomes)).rejects.toMatchObject({ code: 'invalid_response' });
});

test("a proxy's 401 counts as unreachable and does not sign out", async () => {
  const { onReachabilityChange, onUnauthorized } = await connectClient(
    respondWith(401, 'Hotel Wi-Fi'),
  );

  await expect(callApi(routes.listHomes)).rejects.toMatchObject({ code: 'unreachable' });
  expect(onReachabilityChange.mock.calls).toEqual([[false]]);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a 401 for the previous session does not end the next one', async () => {
  const { onUnauthorized } = await connectClient((request, response) => {
    setAccessToken('next-token');
    respondWith(401, UNAUTHORIZED)(request, response);
  });

  await expect(callApi(routes.listHomes)).rejects.toMatchObject({ code: 'cancelled' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('the 15 s timeout marks the server as unreachable', async () => {
  const { onReachabilityChange } = await connectClient(() => undefined);
  const request = vi
    .spyOn(axios, 'request')
    .mockRejectedValueOnce(new AxiosError('timeout', AxiosError.ECONNABORTED));

  await expect(callApi(routes.listHomes)).rejects.toMatchObject({ code: 'timeout' });
  expect(request).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
  expect(onReachabilityChange.mock.calls).toEqual([[false]]);
});
