import { routes, type Command, type CommandTarget } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { callApi } from '../../data/api-client';

/** Resolves to one command per target, in order. */
export async function createCommands(targets: CommandTarget[]): Promise<Command[]> {
  return (await callApi(routes.createCommands, { body: { clientId: nanoid(), targets } })).commands;
}

export function getCommand(id: string): Promise<Command> {
  return callApi(routes.getCommand, { params: { id } });
}

export async function listApplianceHistory(id: string): Promise<Command[]> {
  return (await callApi(routes.listApplianceHistory, { params: { id } })).commands;
}
