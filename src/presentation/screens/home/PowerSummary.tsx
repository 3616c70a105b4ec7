import type { Appliance } from '@hearthbeam/contract';
import { useState, type ReactElement } from 'react';
import { countPoweredOn } from '../../../domain/home-rows';
import { BottomSheet } from '../../components/BottomSheet';
import { HeroCard } from '../../components/HeroCard';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { turnAllOff } from '../../store/bulk-commands.store';
import { useIsOffline } from '../../store/connection.store';
import { useAppliances, useHomesStore } from '../../store/homes.store';

/** With several homes, All off asks which, so that it never reaches another household by accident. */
export function PowerSummary(): ReactElement {
  const homes = useHomesStore(state => state.data) ?? [];
  const appliances = useAppliances();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [startAllOff, isTurningOff] = useAsyncAction(turnAllOff);
  const nonEmptyHomes = homes.filter(home => home.appliances.length > 0);
  const hasSeveralHomes = nonEmptyHomes.length > 1;

  function renderScope(
    key: string,
    icon: IconName,
    title: string,
    scope: Appliance[],
  ): ReactElement {
    return (
      <ListRow
        key={key}
        icon={icon}
        title={title}
        detail={`${countPoweredOn(scope)} of ${scope.length} on`}
        accessory={null}
        onPress={() => {
          setIsSheetOpen(false);
          startAllOff(scope);
        }}
      />
    );
  }

  return (
    <>
      <HeroCard
        caption="On right now"
        figure={`${countPoweredOn(appliances)} of ${appliances.length}`}
        action={{
          label: 'All off',
          icon: 'power-settings-new',
          loading: isTurningOff,
          disabled: isOffline,
          onPress: () => (hasSeveralHomes ? setIsSheetOpen(true) : startAllOff(appliances)),
        }}
      />
      {hasSeveralHomes && (
        <BottomSheet
          visible={isSheetOpen}
          title="Turn off which?"
          onClose={() => setIsSheetOpen(false)}
          flush
        >
          {nonEmptyHomes.map(home =>
            home === homes[0]
              ? renderScope(home.id, 'home', home.name, home.appliances)
              : renderScope(home.id, 'group', `Shared by ${home.ownerName}`, home.appliances),
          )}
          {renderScope('all', 'power-settings-new', 'Everything', appliances)}
        </BottomSheet>
      )}
    </>
  );
}
