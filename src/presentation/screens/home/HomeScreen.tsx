import { useState, type ReactElement } from 'react';
import { createHomeRowsSelector } from '../../../domain/home-rows';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useRefreshOnFocus } from '../../hooks/useResource';
import type { HomeStackParamList } from '../../navigation/params/home';
import type { ScreenProps } from '../../navigation/types';
import { useHomesStore } from '../../store/homes.store';
import { endSelection, useIsSelecting } from '../../store/selection.store';
import { AddDeviceSheet } from './AddDeviceSheet';
import { ApplianceList } from './ApplianceList';
import { ApplyToSelected } from './ApplyToSelected';
import { EmptyHome } from './EmptyHome';
import { GreetingHeader, SelectionHeader } from './HomeHeader';
import { ResultSummarySheet } from './ResultSummarySheet';

export function HomeScreen({ navigation }: ScreenProps<HomeStackParamList, 'Home'>): ReactElement {
  const [selectRows] = useState(createHomeRowsSelector);
  const rows = useHomesStore(({ data }) => data && selectRows(data));
  const hasHub = useHomesStore(
    ({ data }) => data?.[0]?.hubs.some(hub => hub.status !== 'pairing') ?? false,
  );
  const error = useHomesStore(state => state.error);
  const refresh = useHomesStore(state => state.refresh);
  const isSelecting = useIsSelecting();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  useRefreshOnFocus(useHomesStore);
  useHardwareBack(isSelecting ? endSelection : undefined);

  function addDevice(): void {
    if (hasHub) setIsAddSheetOpen(true);
    else navigation.navigate('AddHub');
  }

  const hasAppliances = Boolean(rows?.length);
  return (
    <Screen
      header={
        isSelecting ? (
          <SelectionHeader />
        ) : (
          <GreetingHeader onAddDevice={hasAppliances ? addDevice : undefined} />
        )
      }
      footer={isSelecting && <ApplyToSelected />}
      scrollable={!hasAppliances}
      onRefresh={refresh}
    >
      <ResourceView
        resource={{ data: rows, error, refresh }}
        skeleton={
          <>
            <Skeleton rowCount={1} rowHeight={88} />
            <Skeleton rowCount={5} rowHeight={72} />
          </>
        }
      >
        {data =>
          hasAppliances ? (
            <ApplianceList rows={data} onRefresh={refresh} />
          ) : (
            <EmptyHome hasHub={hasHub} onAddDevice={addDevice} />
          )
        }
      </ResourceView>
      <AddDeviceSheet
        visible={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
        onNavigate={name => navigation.navigate(name)}
      />
      <ResultSummarySheet />
    </Screen>
  );
}
