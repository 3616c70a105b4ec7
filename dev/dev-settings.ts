import { once } from 'node:events';
import { createServer } from 'node:net';
import { z } from 'zod';
import { StartupError } from './startup-error';

const PORT_NAMES = ['DEV_APP_PORT', 'DEV_API_PORT', 'DEV_HUB_PORT'] as const;
const PORT_MESSAGE = 'Expected a port from 1 to 65535';
const portSchema = z.coerce.number(PORT_MESSAGE).int().min(1).max(65_535);

const devSettingsSchema = z.object({
  DEV_APP_PORT: portSchema.default(5173),
  DEV_API_PORT: portSchema.default(4000),
  DEV_HUB_PORT: portSchema.default(18_830),
  DATABASE_URL: z
    .string()
    .refine(url => url === '' || URL.canParse(url), 'Expected a postgresql:// URL')
    .optional(),
});
type DevSettings = z.infer<typeof devSettingsSchema>;

export function readDevSettings(): DevSettings {
  const { data, error } = devSettingsSchema.safeParse(process.env);
  if (error) throw new StartupError(z.prettifyError(error));
  return data;
}

/** Names every unusable port at once, before anything has been started. */
export async function assertPortsAreFree(settings: DevSettings): Promise<void> {
  const problems: string[] = [];
  for (const name of PORT_NAMES) {
    const listener = createServer().listen(settings[name], '127.0.0.1');
    try {
      await once(listener, 'listening');
      listener.close();
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      const reason = code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`;
      problems.push(`Port ${settings[name]} ${reason}. Free it, or set ${name} to another port.`);
    }
  }
  if (problems.length > 0) throw new StartupError(problems.join('\n'));
}

/** The database named in `DATABASE_URL`, unless that is PostgreSQL's maintenance database. */
export function getDevDatabaseName({ DATABASE_URL }: DevSettings): string {
  const name = DATABASE_URL ? decodeURI(new URL(DATABASE_URL).pathname.slice(1)) : '';
  return name === '' || name === 'postgres' ? 'hearthbeam_dev' : name;
}
