import type { CommandService } from '../commands/types';
import type { ServerContext } from '../context';
import type { HubGateway } from '../gateway/gateway';
import { registerCaptureRoutes } from './captures';
import { startHearing } from './hearing';
import { createLibraryLoader } from './library';
import { registerLibraryRoutes } from './library-routes';
import { registerTrialRoute } from './trials';

interface CodesDependencies {
  gateway: HubGateway;
  commands: CommandService;
}

export function startCodes(
  context: ServerContext,
  { gateway, commands }: CodesDependencies,
): { close(): Promise<void> } {
  const loadLibrary = createLibraryLoader(context.db);
  registerLibraryRoutes(context, loadLibrary);
  registerCaptureRoutes(context, loadLibrary);
  registerTrialRoute(context, gateway);
  return { close: startHearing(context, gateway, commands) };
}
