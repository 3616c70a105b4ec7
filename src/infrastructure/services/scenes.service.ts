import { routes, type Scene, type SceneInput, type SceneRun } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { callApi } from '../../data/api-client';

export async function listScenes(): Promise<Scene[]> {
  return (await callApi(routes.listScenes)).scenes;
}

export function saveScene(scene: SceneInput): Promise<Scene> {
  return callApi(routes.saveScene, { body: scene });
}

export async function deleteScene(id: string): Promise<void> {
  await callApi(routes.deleteScene, { params: { id } });
}

export function runScene(id: string): Promise<SceneRun> {
  return callApi(routes.runScene, { params: { id }, body: { clientId: nanoid() } });
}

export function stopScene(id: string): Promise<Scene> {
  return callApi(routes.stopScene, { params: { id } });
}
