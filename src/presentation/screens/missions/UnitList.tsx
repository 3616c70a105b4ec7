import type { Appliance, MissionOverview } from '@hearthbeam/contract';
import type { ReactElement, ReactNode } from 'react';
import { APPLIANCE_ICONS } from '../../components/appliance-icons';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/Switch';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { useIsOffline } from '../../store/connection.store';
import { useOwnHome } from '../../store/homes.store';
import { setMissionUnit } from '../../store/missions.store';

/** The user's own air conditioners. `units` omits those whose temperature cannot be set. */
export function UnitList({ units }: Pick<MissionOverview, 'units'>): ReactNode {
  const airConditioners = useOwnHome()?.appliances.filter(({ type }) => type === 'ac');
  return airConditioners?.map(appliance => {
    const unit = units.find(({ applianceId }) => applianceId === appliance.id);
    return unit ? (
      <UnitRow key={appliance.id} appliance={appliance} included={unit.included} />
    ) : (
      <ListRow
        key={appliance.id}
        dense
        icon={APPLIANCE_ICONS.ac}
        tone="neutral"
        title={appliance.name}
        detail={`${appliance.room} · Can't take part with only learned keys`}
      />
    );
  });
}

function UnitRow({
  appliance,
  included,
}: {
  appliance: Appliance;
  included: boolean;
}): ReactElement {
  const isOffline = useIsOffline();
  const [isIncluded, setIsIncluded] = useOptimisticValue(included, value =>
    setMissionUnit(appliance.id, value),
  );
  return (
    <SwitchRow
      icon={APPLIANCE_ICONS.ac}
      tone={isIncluded ? 'primary' : 'neutral'}
      title={appliance.name}
      detail={isIncluded ? appliance.room : `${appliance.room} · Left out`}
      value={isIncluded}
      disabled={isOffline}
      onChange={setIsIncluded}
    />
  );
}
