import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HomeRow } from '../../../domain/home-rows';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { SPACING } from '../../theme';
import { SceneTiles } from '../scenes/SceneTiles';
import { ApplianceCard } from './ApplianceCard';
import { RoomHeading, SharedHomeHeading } from './ListHeadings';
import { PowerSummary } from './PowerSummary';
import { SelectionHint } from './SelectionHint';

interface ApplianceListProps {
  rows: HomeRow[];
  onRefresh: () => Promise<void>;
}

function renderRow({ item }: ListRenderItemInfo<HomeRow>): ReactElement {
  switch (item.kind) {
    case 'sharedHome':
      return <SharedHomeHeading ownerName={item.ownerName} />;
    case 'room':
      return <RoomHeading name={item.name} applianceIds={item.applianceIds} />;
    case 'appliance':
      return <ApplianceCard applianceId={item.applianceId} />;
  }
}

function ListHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <PowerSummary />
      <SceneTiles />
      <SelectionHint />
    </View>
  );
}

/** Each card subscribes to its own appliance, so a state change does not re-render the list. */
export const ApplianceList = memo(function ApplianceList({
  rows,
  onRefresh,
}: ApplianceListProps): ReactElement {
  const listRef = useRef<FlashListRef<HomeRow>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      ListHeaderComponent={ListHeader}
      // Otherwise the list scrolls the hero card out of view when the scene tiles load above the rows.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { padding: SPACING.md },
  header: { gap: SPACING.lg, paddingBottom: SPACING.sm },
});
