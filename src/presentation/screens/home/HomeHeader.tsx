import { MINUTE_MS } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeHome, getGreeting } from '../../../domain/home-rows';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { useAccountStore } from '../../store/account.store';
import { useIsOffline } from '../../store/connection.store';
import { useAppliances, useHomesStore } from '../../store/homes.store';
import { endSelection, setSelected, useSelectedAppliances } from '../../store/selection.store';
import { NARROW_SCREEN_WIDTH, SPACING } from '../../theme';
import { InboxBell } from '../inbox/InboxBell';

export function GreetingHeader({ onAddDevice }: { onAddDevice?: () => void }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hour = new Date(useNow(MINUTE_MS)).getHours();
  const displayName = useAccountStore(({ data }) => data?.displayName);
  const homeText = useHomesStore(({ data }) => data?.[0] && describeHome(data[0]));
  const isOffline = useIsOffline();
  const addButtonProps = {
    icon: 'add',
    label: 'Add device',
    variant: 'tonal',
    disabled: isOffline,
  } as const;
  return (
    <View style={[styles.header, styles.greeting]}>
      <View style={styles.row}>
        <View accessible role="heading" style={styles.grow}>
          <Text variant="detail" color="secondary" maxFontSizeMultiplier={1.3}>
            {getGreeting(hour)}
            {displayName && ','}
          </Text>
          <Text
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {displayName}
          </Text>
        </View>
        {onAddDevice &&
          (width / fontScale < NARROW_SCREEN_WIDTH ? (
            <IconButton {...addButtonProps} onPress={onAddDevice} />
          ) : (
            <Button {...addButtonProps} compact onPress={onAddDevice} />
          ))}
        <InboxBell />
      </View>
      <View style={styles.home}>
        {homeText ? <Icon name="home" size={16} color="primary" /> : null}
        <Text
          variant="label"
          color="primary"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.3}
          style={styles.grow}
        >
          {homeText}
        </Text>
      </View>
    </View>
  );
}

export function SelectionHeader(): ReactElement {
  const applianceIds = useAppliances().map(appliance => appliance.id);
  const selectedCount = useSelectedAppliances().length;
  const areAllSelected = selectedCount === applianceIds.length;
  const title = `${selectedCount} selected`;
  useAnnouncement(title);
  return (
    <View style={[styles.header, styles.row]}>
      <IconButton icon="close" label="Cancel selection" onPress={endSelection} />
      <Text role="heading" variant="headline" maxFontSizeMultiplier={1.3} style={styles.grow}>
        {title}
      </Text>
      <IconButton
        icon={areAllSelected ? 'remove-done' : 'done-all'}
        label={areAllSelected ? 'Deselect everything' : 'Select everything'}
        onPress={() => setSelected(applianceIds, !areAllSelected)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Both headers have this height, so that a long press does not move the card under the finger.
  header: { minHeight: 92, padding: SPACING.sm },
  greeting: { justifyContent: 'center', gap: 2, paddingLeft: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  grow: { flex: 1 },
  name: { minHeight: 30 },
  home: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 18 },
});
