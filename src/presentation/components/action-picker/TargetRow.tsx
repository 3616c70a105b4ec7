import type { CommandTarget } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { describeAction } from '../../../domain/describe';
import { getApplianceLabel } from '../../../domain/labels';
import { useAppliance } from '../../store/homes.store';
import { useTemperatureUnit } from '../../store/preferences.store';
import { APPLIANCE_ICONS } from '../appliance-icons';
import { ListRow, type ListRowProps } from '../ListRow';

interface TargetRowProps extends Omit<ListRowProps, 'title' | 'detail' | 'icon' | 'tone'> {
  target: CommandTarget;
}

/** An appliance and the action chosen for it. */
export function TargetRow({ target, ...rowProps }: TargetRowProps): ReactElement {
  const appliance = useAppliance(target.applianceId);
  const actionText = describeAction(target, appliance, useTemperatureUnit());
  return (
    <ListRow
      dense
      {...rowProps}
      icon={appliance ? APPLIANCE_ICONS[appliance.type] : 'link-off'}
      tone={appliance ? 'primary' : 'warning'}
      title={getApplianceLabel(appliance)}
      detail={appliance ? `${appliance.room} · ${actionText}` : actionText}
    />
  );
}
