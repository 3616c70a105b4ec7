import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function MissionsScreen(): ReactElement {
  return <Screen title="Missions" />;
}
