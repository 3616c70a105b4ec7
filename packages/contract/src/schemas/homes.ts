import { z } from 'zod';
import { applianceSchema } from './appliances';
import { idSchema } from './common';
import { hubSchema } from './hubs';

/** For a member, `hubs` is empty, and `rooms` and `appliances` cover only what is shared. */
export const homeSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  ownerName: z.string(),
  name: z.string(),
  timeZone: z.string(),
  rooms: z.array(z.string()),
  hubs: z.array(hubSchema),
  appliances: z.array(applianceSchema),
});
export type Home = z.infer<typeof homeSchema>;
