import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';

const DESTINATIONS = [
  {
    routeName: 'AddAppliance',
    icon: 'settings-remote',
    title: 'Add appliance',
    detail: 'Anything with an infrared remote',
  },
  {
    routeName: 'AddHub',
    icon: 'router',
    title: 'Add hub',
    detail: 'For the appliances in another room',
  },
  {
    routeName: 'Hubs',
    icon: 'tune',
    tone: 'neutral',
    title: 'Manage hubs',
    detail: 'Rename, restart or change Wi-Fi',
  },
] as const;

interface AddDeviceSheetProps {
  visible: boolean;
  onClose: () => void;
  onNavigate: (routeName: (typeof DESTINATIONS)[number]['routeName']) => void;
}

export function AddDeviceSheet({
  visible,
  onClose,
  onNavigate,
}: AddDeviceSheetProps): ReactElement {
  return (
    <BottomSheet visible={visible} title="Add device" onClose={onClose} flush>
      {DESTINATIONS.map(({ routeName, ...rowProps }) => (
        <ListRow
          key={routeName}
          {...rowProps}
          onPress={() => {
            onClose();
            onNavigate(routeName);
          }}
        />
      ))}
    </BottomSheet>
  );
}
