import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { noticeTopicSchema } from './notices';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  /** The time zone of the user's home. */
  timeZone: z.string(),
  missionOptIn: z.boolean(),
  noticeSettings: z.record(noticeTopicSchema, z.boolean()),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const signInCodeSchema = z
  .string()
  .overwrite(text => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the e-mail.');

export const signInResultSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;

export const sessionSchema = z.object({
  id: idSchema,
  deviceName: z.string(),
  current: z.boolean(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const passkeySchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;
