import type { RunResult } from '../schemas/scenes';

export function getRunResult(succeededCount: number, actionCount: number): RunResult {
  if (succeededCount === 0) return 'failed';
  return succeededCount === actionCount ? 'ok' : 'partial';
}
