import { DEFAULT_MISSION_OFFSET_C } from '@hearthbeam/contract';
import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const listSchema = z
  .string()
  .default('')
  .transform(text => text.split(/[\s,]+/).filter(Boolean));

const settingsSchema = z.object({
  DATABASE_URL: z.string(),
  SMTP_URL: z.string(),
  MAIL_FROM: z.string(),
  HTTP_HOST: z.string().default('127.0.0.1'),
  HTTP_PORT: portSchema.default(4000),
  HUB_HOST: z.string().default('127.0.0.1'),
  HUB_PORT: portSchema.default(8883),
  HUB_TLS_CERT_FILE: z.string().optional(),
  HUB_TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: listSchema,
  CORS_ORIGINS: listSchema,
  PASSKEY_DOMAIN: z.string().optional(),
  OPENADR_TOKEN: z.string().optional(),
  OPENADR_OFFSET_C: z.coerce.number().int().default(DEFAULT_MISSION_OFFSET_C),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  return settingsSchema.parse(environment);
}
