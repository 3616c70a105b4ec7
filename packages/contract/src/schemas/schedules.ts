import { z } from 'zod';
import { commandTargetSchema } from './commands';
import { idSchema, nameSchema, timestampSchema } from './common';
import { runResultSchema } from './scenes';

const sceneRefSchema = z.object({ sceneId: idSchema });

const scheduleTargetSchema = z.discriminatedUnion(
  'targetType',
  [
    z.object({ targetType: z.literal('scene'), targetRef: sceneRefSchema }),
    z.object({ targetType: z.literal('action'), targetRef: commandTargetSchema }),
  ],
  'Choose a scene or an action.',
);
export type ScheduleTarget = z.infer<typeof scheduleTargetSchema>;

export const scheduleInputSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    timeLocal: z
      .string()
      .overwrite(time => time.trim().replace(/^\d:/, '0$&'))
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time from 00:00 to 23:59.'),
    /** 0 is Sunday. With no days, the schedule runs once. */
    days: z
      .array(z.int().min(0).max(6))
      .max(7)
      .overwrite(days => [...new Set(days)].sort()),
    enabled: z.boolean().default(true),
  })
  .and(scheduleTargetSchema);
export type ScheduleInput = z.infer<typeof scheduleInputSchema>;

export const scheduleSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  timeLocal: z.string(),
  days: z.array(z.int()),
  /** The time zone of the target's home. */
  timeZone: z.string(),
  targetType: z.enum(['scene', 'action']),
  /** Null once the target has been deleted. */
  targetRef: z.union([sceneRefSchema, commandTargetSchema]).nullable(),
  enabled: z.boolean(),
  /** Why the server disabled the schedule. */
  disabledReason: z.enum(['target_deleted', 'access_revoked']).nullable(),
  /** True for a "Turn off in…" timer, which is removed once it has run. */
  isTimer: z.boolean(),
  skipNext: z.boolean(),
  /** The next run that will transmit, so a skipped occurrence is passed over. */
  nextRunAt: timestampSchema.nullable(),
  lastRunAt: timestampSchema.nullable(),
  lastResult: runResultSchema.nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;
