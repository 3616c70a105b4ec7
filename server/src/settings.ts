import { existsSync } from 'node:fs';
import { DEFAULT_MISSION_OFFSET_C, MISSION_LIMITS } from '@hearthbeam/contract';
import { z } from 'zod';
import { isLoopbackHost } from './operations/ip-addresses';

type Environment = Record<string, string | undefined>;

const PORT_ERROR = 'must be a port number from 0 to 65535';
const portSchema = z.coerce
  .number(PORT_ERROR)
  .int(PORT_ERROR)
  .min(0, PORT_ERROR)
  .max(65_535, PORT_ERROR);
const OFFSET_ERROR = `must be a whole number from ${MISSION_LIMITS.minOffsetC} to ${MISSION_LIMITS.maxOffsetC}`;
const offsetSchema = z.coerce
  .number(OFFSET_ERROR)
  .int(OFFSET_ERROR)
  .min(MISSION_LIMITS.minOffsetC, OFFSET_ERROR)
  .max(MISSION_LIMITS.maxOffsetC, OFFSET_ERROR);
const fileSchema = z
  .string()
  .refine(path => existsSync(path), 'must be the path of an existing file');
const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });
const originSchema = z
  .url({ protocol: /^https?$/, error: 'must list origins such as https://example.com' })
  .transform(url => new URL(url).origin);
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);
/** Normalized to the form that Digital Asset Links requires: upper case, with colons. */
const fingerprintSchema = z
  .string()
  .overwrite(text => text.replaceAll(':', '').toUpperCase())
  .regex(/^[0-9A-F]{64}$/, 'must list SHA-256 fingerprints in hex')
  .transform(hex => hex.replace(/..(?!$)/g, '$&:'));

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema))
    .default([]);
}

const settingsSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  SMTP_URL: z
    .string('is required')
    .pipe(
      z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' }),
    ),
  SMTP_ALLOW_PLAINTEXT: z.stringbool('must be true or false').default(false),
  MAIL_FROM: z.string('is required').regex(/\S@\S/, 'must contain an e-mail address'),
  HTTP_HOST: z.string().default('127.0.0.1'),
  HTTP_PORT: portSchema.default(4000),
  HUB_HOST: z.string().default('127.0.0.1'),
  HUB_PORT: portSchema.default(8883),
  HUB_TLS_CERT_FILE: fileSchema.optional(),
  HUB_TLS_KEY_FILE: fileSchema.optional(),
  TRUSTED_PROXIES: createListSchema(proxySchema),
  CORS_ORIGINS: createListSchema(originSchema),
  APP_ID: z.string().default('app.hearthbeam'),
  APPLE_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[0-9A-Z]{10}$/, 'must be 10 letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: createListSchema(fingerprintSchema),
  PASSKEY_DOMAIN: z
    .hostname('must be a host name without a scheme or port')
    .toLowerCase()
    .optional(),
  PASSKEY_EXTRA_ORIGINS: createListSchema(originSchema),
  APNS_KEY_FILE: fileSchema.optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_URL: httpsUrlSchema.default('https://api.push.apple.com'),
  FCM_SERVICE_ACCOUNT_FILE: fileSchema.optional(),
  FCM_URL: httpsUrlSchema.default('https://fcm.googleapis.com'),
  OPENADR_TOKEN: z.string().regex(/^\S+$/, 'must not contain whitespace').optional(),
  OPENADR_OFFSET_C: offsetSchema.default(DEFAULT_MISSION_OFFSET_C),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(
      z.enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      ),
    )
    .default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

const DEPENDENCIES: [dependent: keyof Settings, required: keyof Settings][] = [
  ['HUB_TLS_CERT_FILE', 'HUB_TLS_KEY_FILE'],
  ['HUB_TLS_KEY_FILE', 'HUB_TLS_CERT_FILE'],
  ['APNS_KEY_FILE', 'APNS_KEY_ID'],
  ['APNS_KEY_FILE', 'APPLE_TEAM_ID'],
  ['APNS_KEY_ID', 'APNS_KEY_FILE'],
  ['PASSKEY_EXTRA_ORIGINS', 'PASSKEY_DOMAIN'],
];

/** Reads the raw variables, so that these problems are reported together with the schema's. */
function listMissingDependencies(variables: Environment): string[] {
  const problems = DEPENDENCIES.filter(
    ([dependent, required]) => variables[dependent] && !variables[required],
  ).map(([dependent, required]) => `${required} is required when ${dependent} is set`);
  const { HUB_HOST, HUB_TLS_CERT_FILE, HUB_TLS_KEY_FILE } = variables;
  if (HUB_HOST && !isLoopbackHost(HUB_HOST) && !HUB_TLS_CERT_FILE && !HUB_TLS_KEY_FILE)
    problems.push(
      'HUB_TLS_CERT_FILE and HUB_TLS_KEY_FILE are required unless HUB_HOST is loopback',
    );
  return problems;
}

/** Throws one error that lists every problem and quotes no value. A blank variable is unset. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
  listOtherProblems: (variables: Environment) => string[] = () => [],
): Output {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(variables);
  const problems = new Set([
    ...(result.error?.issues ?? []).map(issue => `${String(issue.path[0])} ${issue.message}`),
    ...listOtherProblems(variables),
  ]);
  if (result.success && problems.size === 0) return result.data;
  throw new Error(['Invalid settings:', ...problems].join('\n  '));
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment, listMissingDependencies);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
