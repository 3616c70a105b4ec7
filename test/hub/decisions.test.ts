import { expect, test } from 'vitest';
import { decideCommand, updateRecentIds } from '../../dev/hub/decide-command';
import { CaptureFilter } from '../../dev/hub/receiver';
import { CASES } from './cases';

test.each(Object.entries(CASES))('the simulated hub %s', (_title, steps) => {
  const captureFilter = new CaptureFilter();
  let recentIds: readonly string[] = [];

  const results = steps.map(step => {
    if (step.kind === 'transmission') {
      captureFilter.recordTransmission(step.uptimeMs);
      return 'recorded';
    }
    if (step.kind === 'capture') {
      return captureFilter.acceptCapture(step.timingCount, step.uptimeMs) ? 'publish' : 'drop';
    }
    const decision = decideCommand(step.message, recentIds, step.uptimeMs);
    recentIds = updateRecentIds(recentIds, decision);
    return decision.outcome;
  });

  expect(results).toEqual(steps.map(step => step.expected));
});
