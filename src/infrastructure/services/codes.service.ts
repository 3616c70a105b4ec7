import {
  routes,
  type ApplianceType,
  type Capture,
  type CodeCandidate,
  type RouteRequest,
} from '@hearthbeam/contract';
import { callApi } from '../../data/api-client';
import type { SetupTarget } from '../../domain/setup/appliance-setup';

export async function listBrands(type: ApplianceType): Promise<string[]> {
  return (await callApi(routes.listBrands, { query: { type } })).brands;
}

export async function listCodeCandidates(
  type: ApplianceType,
  brand: string,
): Promise<CodeCandidate[]> {
  return (await callApi(routes.listCodeCandidates, { query: { type, brand } })).candidates;
}

export async function parseCode(text: string): Promise<string> {
  return (await callApi(routes.parseCode, { body: { text } })).irCode;
}

/** Resolves once the hub has acknowledged the frame. */
export async function testCode(
  hubId: string,
  body: RouteRequest<typeof routes.testCode>['body'],
): Promise<void> {
  await callApi(routes.testCode, { params: { id: hubId }, body });
}

export function startCapture({ hubId, type, brand }: SetupTarget): Promise<Capture> {
  return callApi(routes.startCapture, {
    params: { id: hubId },
    body: { type, brand: brand || undefined },
  });
}

export function getCapture(id: string): Promise<Capture> {
  return callApi(routes.getCapture, { params: { id } });
}

export async function cancelCapture(id: string): Promise<void> {
  await callApi(routes.cancelCapture, { params: { id } });
}
