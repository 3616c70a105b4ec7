import { randomBytes } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { preview } from 'vite';
import { attachBenchSocket } from '../../../dev/bench/bench-socket';
import { createDatabase, dropDatabase } from '../../../dev/database';
import { startStack, type Stack } from '../../../dev/stack';

/** Runs `callback` with a stack on a temporary database, serving the output of `buildApp`. */
export async function runWithServedStack(
  callback: (stack: Stack) => Promise<void>,
  clockOffsetMs = 0,
) {
  const databaseName = `hearthbeam_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await createDatabase(databaseName);
  try {
    const web = await preview({
      configFile: false,
      build: { outDir: process.env.E2E_APP_DIRECTORY },
      preview: { host: '127.0.0.1', port: 0 },
    });
    const appPort = (web.httpServer.address() as AddressInfo).port;
    const stack = await startStack({ databaseUrl, appPort, clockOffsetMs });
    const closeBenchSocket = attachBenchSocket(web.httpServer, stack);
    try {
      await callback(stack);
    } finally {
      closeBenchSocket();
      await Promise.all([web.close(), stack.close()]);
    }
  } finally {
    await dropDatabase(databaseName);
  }
}
