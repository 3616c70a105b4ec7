import { z } from 'zod';
import { emptySchema, idSchema } from '../schemas/common';
import { sceneInputSchema, sceneRunSchema, sceneSchema } from '../schemas/scenes';
import type { Route } from './route';

export const sceneRoutes = {
  listScenes: {
    method: 'GET',
    path: '/scenes',
    summary: 'List scenes, each with its latest run',
    response: z.object({ scenes: z.array(sceneSchema) }),
  },
  saveScene: {
    method: 'PUT',
    path: '/scenes',
    summary: 'Create or replace one scene by id',
    body: sceneInputSchema,
    response: sceneSchema,
  },
  deleteScene: {
    method: 'DELETE',
    path: '/scenes/:id',
    summary: 'Delete a scene and disable the schedules that run it',
    response: emptySchema,
  },
  runScene: {
    method: 'POST',
    path: '/scenes/:id/run',
    summary: 'Start a run; repeating a clientId returns the same run',
    body: z.object({ clientId: idSchema }),
    response: sceneRunSchema,
  },
  stopScene: {
    method: 'POST',
    path: '/scenes/:id/stop',
    summary: 'Skip the remaining actions of a running scene',
    response: sceneSchema,
  },
} as const satisfies Record<string, Route>;
