import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ScenesScreen(): ReactElement {
  return <Screen title="Scenes" />;
}
