import type { Appliance } from '@hearthbeam/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { describeDeletion } from '../../../domain/describe';
import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { HomeStackParamList } from '../../navigation/params/home';
import type { StackNavigation } from '../../navigation/types';
import { useIsOffline } from '../../store/connection.store';
import { requestConfirmation, showSnackbar } from '../../store/feedback.store';
import { deleteAppliance, getApplianceDependents } from '../../store/homes.store';

export function OwnerMenu({ appliance: { id, name } }: { appliance: Appliance }): ReactElement {
  const navigation = useNavigation<StackNavigation<HomeStackParamList>>();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);

  const [confirmAndDelete, isDeleting] = useAsyncAction(async () => {
    setIsOpen(false);
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: describeDeletion(await getApplianceDependents(id)),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAppliance(id);
    navigation.popTo('Home');
    showSnackbar(`${name} was deleted.`);
  });

  function openScreen(routeName: 'EditAppliance' | 'Share'): void {
    setIsOpen(false);
    navigation.navigate(routeName, { applianceId: id });
  }

  return (
    <>
      <IconButton
        icon="more-vert"
        label="More options"
        loading={isDeleting}
        disabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={name} onClose={() => setIsOpen(false)} flush>
        <ListRow dense icon="edit" title="Edit" onPress={() => openScreen('EditAppliance')} />
        <ListRow dense icon="person-add" title="Share" onPress={() => openScreen('Share')} />
        <ListRow dense icon="delete" title="Delete" destructive onPress={confirmAndDelete} />
      </BottomSheet>
    </>
  );
}
