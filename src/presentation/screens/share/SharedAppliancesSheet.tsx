import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedAppliance } from '../../../domain/account/shares';
import { formatCount } from '../../../domain/format-text';
import { APPLIANCE_ICONS } from '../../components/appliance-icons';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { useAppliance } from '../../store/homes.store';
import { getSheetListStyle } from './sheet-list';

interface SharedAppliancesSheetProps {
  appliances: readonly SharedAppliance[];
  onClose: () => void;
}

export function SharedAppliancesSheet({
  appliances,
  onClose,
}: SharedAppliancesSheetProps): ReactElement {
  return (
    <BottomSheet
      visible
      title={formatCount(appliances.length, 'appliance')}
      scrollable={false}
      onClose={onClose}
    >
      <View style={getSheetListStyle(appliances.length)}>
        <FlashList
          data={appliances}
          renderItem={({ item }) => <SharedApplianceRow {...item} />}
          keyExtractor={appliance => appliance.id}
          // The rows are not focusable, so a keyboard needs this to scroll.
          tabIndex={0}
        />
      </View>
    </BottomSheet>
  );
}

/** Until an invitation is accepted, the invitee knows only the name. */
function SharedApplianceRow({ id, name }: SharedAppliance): ReactElement {
  const appliance = useAppliance(id);
  return (
    <ListRow
      dense
      icon={APPLIANCE_ICONS[appliance?.type ?? 'other']}
      title={name}
      detail={appliance?.room}
    />
  );
}
