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

/** 802.11 limits network names and passphrases in bytes, not characters. */
function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Validated on the phone only. Spaces are significant in both fields, so neither is trimmed. */
export const wifiCredentialsSchema = z.object({
  ssid: z
    .string()
    .min(1, 'Enter the network name.')
    .refine(ssid => countUtf8Bytes(ssid) <= 32, 'That is too long for a network name.'),
  password: z.string().refine(password => {
    const byteCount = countUtf8Bytes(password);
    return byteCount === 0 || (byteCount >= 8 && byteCount <= 63);
  }, 'A Wi-Fi password has 8 to 63 characters.'),
});
