import type { ReactElement } from 'react';
import { listApplianceRoles, type KeyDraft } from '../../../domain/setup/learned-keys';
import { RemovedScreen } from '../../components/RemovedScreen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { SetupParamList } from '../../navigation/params/setup';
import type { ScreenProps } from '../../navigation/types';
import { useAppliance } from '../../store/homes.store';
import { createLearnedKey } from '../../store/setup.store';
import { LearnKeySteps } from './LearnKeySteps';

const TITLE = 'Learn a key';

export function LearnKeyScreen({ route }: ScreenProps<SetupParamList, 'LearnKey'>): ReactElement {
  const { applianceId } = route.params;
  const closeScreen = useCloseScreen();
  const appliance = useAppliance(applianceId);

  async function saveKey(key: KeyDraft): Promise<void> {
    await createLearnedKey(applianceId, key);
    closeScreen(`“${key.label}” was learned.`);
  }

  if (!appliance) return <RemovedScreen title={TITLE} message="This appliance was deleted." />;
  return (
    <LearnKeySteps
      header={{ title: TITLE, subtitle: appliance.name }}
      target={appliance}
      roles={listApplianceRoles(appliance)}
      otherKeys={appliance.learnedKeys}
      onSave={saveKey}
    />
  );
}
