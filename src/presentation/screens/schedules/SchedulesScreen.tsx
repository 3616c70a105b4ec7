import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function SchedulesScreen(): ReactElement {
  return <Screen title="Schedules" />;
}
