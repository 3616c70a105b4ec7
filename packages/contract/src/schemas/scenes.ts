import { z } from 'zod';
import { LIMITS } from '../limits';
import { commandTargetSchema } from './commands';
import { idSchema, nameSchema, timestampSchema } from './common';

export const SCENE_ICONS = [
  'sparkle',
  'morning',
  'night',
  'cool',
  'warm',
  'film',
  'music',
  'leave',
  'arrive',
] as const;
const sceneIconSchema = z.enum(SCENE_ICONS);
export type SceneIcon = z.infer<typeof sceneIconSchema>;

/** The delay precedes its action and counts from the previous action's result. */
const sceneActionSchema = commandTargetSchema.and(
  z.object({ delaySec: z.int().min(0).max(LIMITS.sceneDelaySec).default(0) }),
);
export type SceneAction = z.infer<typeof sceneActionSchema>;

export function getTotalDelaySec(actions: readonly { delaySec: number }[]): number {
  return actions.reduce((total, action) => total + action.delaySec, 0);
}

export const sceneInputSchema = z.object({
  id: idSchema,
  name: nameSchema,
  icon: sceneIconSchema.default('sparkle'),
  actions: z
    .array(sceneActionSchema)
    .min(1, 'Add at least one action.')
    .max(LIMITS.actionsPerScene, `A scene can have up to ${LIMITS.actionsPerScene} actions.`)
    .refine(
      actions => getTotalDelaySec(actions) <= LIMITS.sceneDelaySec,
      `Delays can add up to ${LIMITS.sceneDelaySec} seconds at most.`,
    ),
});
export type SceneInput = z.infer<typeof sceneInputSchema>;

export const runResultSchema = z.enum(['ok', 'partial', 'failed']);
export type RunResult = z.infer<typeof runResultSchema>;

const sceneRunStepSchema = sceneActionSchema.and(
  z.object({
    status: z.enum(['waiting', 'running', 'ok', 'failed', 'skipped']),
    error: z.string().nullable(),
    /** When a waiting step starts; null until the previous step has a result. */
    dueAt: timestampSchema.nullable(),
  }),
);
export type SceneRunStep = z.infer<typeof sceneRunStepSchema>;

export const sceneRunSchema = z.object({
  id: idSchema,
  sceneId: idSchema,
  status: z.enum(['running', 'stopped', ...runResultSchema.options]),
  startedAt: timestampSchema,
  steps: z.array(sceneRunStepSchema),
});
export type SceneRun = z.infer<typeof sceneRunSchema>;

export const sceneSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  icon: sceneIconSchema,
  /** Empty once all of its appliances have been deleted. */
  actions: z.array(sceneActionSchema),
  lastRun: sceneRunSchema.nullable(),
});
export type Scene = z.infer<typeof sceneSchema>;
