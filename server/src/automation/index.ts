import { HOUR_MS } from '@hearthbeam/contract';
import type { ServerContext } from '../context';
import { registerSceneRoutes } from '../scenes/scene-routes';
import { pruneSceneRuns } from '../scenes/scene-runs';
import { claimDueSchedules } from '../schedules/claim-schedules';
import { registerScheduleRoutes } from '../schedules/schedule-routes';
import { createApplianceDependents, type ApplianceDependents } from './dependents';
import { addBatchTask, createEngine, type EngineDependencies } from './engine';
import { recordStepResults, startDueSteps } from './run-steps';

/** Starts scenes and schedules. Both execute as runs, so they share one engine. */
export function startAutomation(
  context: ServerContext,
  dependencies: EngineDependencies,
): ApplianceDependents {
  const engine = createEngine('automation', context, dependencies);
  const batchTask = addBatchTask(engine, async transaction => {
    const resultCount = await recordStepResults(engine, transaction);
    const scheduleCount = await claimDueSchedules(engine, transaction);
    const stepCount = await startDueSteps(engine, transaction);
    return resultCount + scheduleCount + stepCount > 0;
  });
  engine.commands.onSettled(({ origin }) => {
    if (origin === 'scene' || origin === 'schedule') void batchTask.trigger();
  });
  context.tasks.add('prune-scene-runs', () => pruneSceneRuns(engine), HOUR_MS);
  registerSceneRoutes(engine, batchTask);
  registerScheduleRoutes(engine);
  return createApplianceDependents(engine);
}
