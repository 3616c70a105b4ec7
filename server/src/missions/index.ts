import { HOUR_MS } from '@hearthbeam/contract';
import type { FastifyInstance } from 'fastify';
import {
  addBatchTask,
  BATCH_SIZE,
  createEngine,
  type EngineDependencies,
} from '../automation/engine';
import type { ServerContext } from '../context';
import { registerOpenAdrWebhook } from '../openadr/webhook';
import { recordCommandResults, recordOverrides } from './command-results';
import { registerMissionRoutes } from './mission-routes';
import { MISSION_ENGINE_NAME } from './mission-rows';
import { advanceMissions } from './phases';
import { reconcileUnits } from './reconciler';
import { pruneSupplierEvents } from './supplier-events';

export function startMissions(
  context: ServerContext,
  { http, ...dependencies }: EngineDependencies & { http: FastifyInstance },
): void {
  const engine = createEngine(MISSION_ENGINE_NAME, context, dependencies);
  const batchTask = addBatchTask(engine, async transaction => {
    // An outcome is final, so every result and override is recorded before a mission can end.
    if ((await recordCommandResults(engine, transaction)) === BATCH_SIZE) return true;
    await recordOverrides(engine, transaction);
    const hasAdvanced = await advanceMissions(engine, transaction);
    const unitCount = await reconcileUnits(engine, transaction);
    return hasAdvanced || unitCount > 0;
  });
  engine.commands.onSettled((command, endedMission) => {
    if (command.origin === 'mission' || endedMission) void batchTask.trigger();
  });
  context.tasks.add(
    'prune-missions',
    () => pruneSupplierEvents(context.db, context.clock.now()),
    HOUR_MS,
  );
  registerMissionRoutes(engine, batchTask);
  registerOpenAdrWebhook(context, http, batchTask);
}
