import { routes, type Share } from '@hearthbeam/contract';
import { callApi } from '../../data/api-client';
import type { Invitation, ShareLists } from '../../domain/account/shares';

export function listShares(): Promise<ShareLists> {
  return callApi(routes.listShares);
}

export function createShare(invitation: Invitation): Promise<Share> {
  return callApi(routes.createShare, { body: invitation });
}

export function acceptShare(id: string): Promise<Share> {
  return callApi(routes.acceptShare, { params: { id } });
}

export async function declineShare(id: string): Promise<void> {
  await callApi(routes.declineShare, { params: { id } });
}

export async function deleteShare(id: string): Promise<void> {
  await callApi(routes.deleteShare, { params: { id } });
}
