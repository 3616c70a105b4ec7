import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

export const MISSION_LIMITS = {
  minOffsetC: 1,
  maxOffsetC: 5,
  durationHours: 12,
  leadTimeDays: 90,
  windowsPerEvent: 24,
} as const;

const missionParticipationSchema = z.object({
  eventId: idSchema,
  userId: idSchema,
  /** The units taking part. One that is overridden or left out is removed. */
  applianceIds: z.array(idSchema),
  optedOut: z.boolean(),
  /** The temperatures of each unit in `applianceIds` whose adjustment was acked. */
  prevSetTemps: z.array(
    z.object({ applianceId: idSchema, tempC: z.int(), adjustedTempC: z.int() }),
  ),
  /** Null until the outcome is known. */
  achieved: z.boolean().nullable(),
  /** Why `achieved` is false. `missed` means that the server was down for the whole event. */
  reason: z
    .enum([
      'overridden',
      'opted_out',
      'no_units',
      'units_off',
      'hub_offline',
      'cancelled',
      'missed',
    ])
    .nullable(),
});
export type MissionParticipation = z.infer<typeof missionParticipationSchema>;

const missionEventSchema = z.object({
  id: idSchema,
  startAt: timestampSchema,
  endAt: timestampSchema,
  offsetC: z.int(),
  status: z.enum(['upcoming', 'active', 'ended']),
  participation: missionParticipationSchema.nullable(),
});
export type MissionEvent = z.infer<typeof missionEventSchema>;

export const missionOverviewSchema = z.object({
  missionOptIn: z.boolean(),
  /** The user's own air conditioners. */
  units: z.array(z.object({ applianceId: idSchema, included: z.boolean() })),
  /** Upcoming and active events, and the ended ones that the user has a result for, by start. */
  events: z.array(missionEventSchema),
});
export type MissionOverview = z.infer<typeof missionOverviewSchema>;
