import type { ReactElement } from 'react';
import { listApplianceRoles, type KeyDraft } from '../../../domain/setup/learned-keys';
import { RemovedScreen } from '../../components/RemovedScreen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { SetupParamList } from '../../navigation/params/setup';
import type { ScreenProps } from '../../navigation/types';
import { requestConfirmation } from '../../store/feedback.store';
import { useAppliance } from '../../store/homes.store';
import { deleteLearnedKey, updateLearnedKey } from '../../store/setup.store';
import { KeyForm } from '../learn/KeyForm';

const TITLE = 'Edit key';

export function EditKeyScreen({ route }: ScreenProps<SetupParamList, 'EditKey'>): ReactElement {
  const { applianceId, keyId } = route.params;
  const closeScreen = useCloseScreen();
  const appliance = useAppliance(applianceId);
  const key = appliance?.learnedKeys.find(({ id }) => id === keyId);

  async function saveKey({ label, role }: KeyDraft): Promise<void> {
    await updateLearnedKey(applianceId, keyId, { label, role });
    closeScreen(`“${label}” was saved.`);
  }

  const [confirmAndRemove] = useAsyncAction(async (label: string) => {
    const isConfirmed = await requestConfirmation({
      title: `Remove “${label}”?`,
      message:
        "Scenes and schedules can no longer send it. You'll need the original remote to learn it again.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteLearnedKey(applianceId, keyId);
    closeScreen(`“${label}” was removed.`);
  });

  if (!appliance || !key) return <RemovedScreen title={TITLE} message="This key was removed." />;
  return (
    <KeyForm
      header={{ title: TITLE, subtitle: appliance.name }}
      hubId={appliance.hubId}
      initialKey={key}
      roles={listApplianceRoles(appliance)}
      otherKeys={appliance.learnedKeys.filter(other => other !== key)}
      onSave={saveKey}
      onRemove={() => confirmAndRemove(key.label)}
    />
  );
}
