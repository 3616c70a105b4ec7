import type { Hub } from '@hearthbeam/contract';
import { useState, type ReactElement } from 'react';
import { describeHubRemoval } from '../../../domain/setup/hub-removal';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SelectionSheet, type SelectionOption } from '../../components/SelectionSheet';
import { Spinner } from '../../components/Spinner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useIsOffline } from '../../store/connection.store';
import { requestConfirmation } from '../../store/feedback.store';
import { deleteHub, useHubAppliances, usePairedHubs } from '../../store/setup.store';

const DELETE_OPTION: SelectionOption<null> = {
  value: null,
  label: 'Delete them with the hub',
  icon: 'delete',
  tone: 'error',
};

export function RemoveHubRow({ hub }: { hub: Hub }): ReactElement {
  const closeScreen = useCloseScreen();
  const isOffline = useIsOffline();
  const appliances = useHubAppliances(hub.id);
  const otherHubs = usePairedHubs().filter(({ id }) => id !== hub.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [confirmAndRemove, isRemoving] = useAsyncAction(async (moveToHubId: string | null) => {
    const destination = otherHubs.find(({ id }) => id === moveToHubId);
    const isConfirmed = await requestConfirmation({
      title: `Remove ${hub.name}?`,
      message: describeHubRemoval(hub, appliances, destination),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteHub(hub.id, destination?.id);
    closeScreen(`${hub.name} was removed.`);
  });

  const moveOptions = otherHubs.map(({ id, name, room }) => ({
    value: id,
    label: `Move to ${name}`,
    detail: room,
    icon: 'router' as const,
  }));
  const canMoveAppliances = appliances.length > 0 && otherHubs.length > 0;
  return (
    <Card flush>
      <ListRow
        dense
        destructive
        icon="delete"
        title="Remove hub"
        accessory={isRemoving && <Spinner color="error" />}
        disabled={isOffline}
        onPress={() => (canMoveAppliances ? setIsSheetOpen(true) : confirmAndRemove(null))}
      />
      <SelectionSheet<string | null>
        visible={isSheetOpen}
        title="Keep its appliances?"
        options={[...moveOptions, DELETE_OPTION]}
        searchable={false}
        onSelect={confirmAndRemove}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
