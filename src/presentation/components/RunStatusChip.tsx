import type { SceneRun, SceneRunStep } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import type { Tone } from '../theme';
import { StatusChip } from './StatusChip';

type RunStatus = SceneRun['status'] | SceneRunStep['status'];

const CHIPS: Record<RunStatus, { label: string; tone: Tone }> = {
  waiting: { label: 'Waiting', tone: 'neutral' },
  running: { label: 'Running', tone: 'info' },
  ok: { label: 'Done', tone: 'success' },
  partial: { label: 'Partly done', tone: 'warning' },
  failed: { label: 'Failed', tone: 'error' },
  stopped: { label: 'Stopped', tone: 'neutral' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

/** The status of a schedule's run, a scene's run or one of its steps. */
export function RunStatusChip({ status }: { status: RunStatus }): ReactElement {
  return <StatusChip {...CHIPS[status]} />;
}
