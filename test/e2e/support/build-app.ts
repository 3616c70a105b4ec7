import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'vite';

/** Playwright's global set-up: builds the browser entry once, into a directory of this run. */
export default async function buildApp() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'hearthbeam-e2e-'));
  await build({
    configFile: join(import.meta.dirname, '../../../dev/vite.config.ts'),
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false, reportCompressedSize: false },
  });
  process.env.E2E_APP_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
