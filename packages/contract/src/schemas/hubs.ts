import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

export const hubStatusSchema = z.enum(['pairing', 'online', 'offline']);
export type HubStatus = z.infer<typeof hubStatusSchema>;

export const hubSchema = z.object({
  /** 16 random bytes as lower-case hex. */
  id: idSchema,
  homeId: idSchema,
  serial: z.string(),
  name: z.string(),
  /** Empty until the owner picks one. */
  room: z.string(),
  /** Empty until the first heartbeat. */
  firmware: z.string(),
  status: hubStatusSchema,
  lastSeenAt: timestampSchema.nullable(),
});
export type Hub = z.infer<typeof hubSchema>;

const MAX_SSID_BYTES = 32;

/** Validated on the phone only. Spaces are significant in both fields, so neither is trimmed. */
export const wifiCredentialsSchema = z.object({
  ssid: z
    .string()
    .min(1, 'Enter the network name.')
    .refine(
      ssid => new TextEncoder().encode(ssid).length <= MAX_SSID_BYTES,
      'That is too long for a network name.',
    ),
  password: z
    .string()
    .refine(
      password => password === '' || (password.length >= 8 && password.length <= 63),
      'A Wi-Fi password has 8 to 63 characters.',
    ),
});
