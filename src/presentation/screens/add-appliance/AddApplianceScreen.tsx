import { useNavigation } from '@react-navigation/native';
import { useReducer, type ReactElement } from 'react';
import { createApplianceSetup, reduceApplianceSetup } from '../../../domain/setup/appliance-setup';
import { listTypeRoles } from '../../../domain/setup/learned-keys';
import type { FlowHeader } from '../../components/FlowScreen';
import { Screen } from '../../components/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSetupGuard } from '../../hooks/useSetupGuard';
import type { SetupParamList } from '../../navigation/params/setup';
import type { ScreenProps } from '../../navigation/types';
import { createAppliance, usePairedHubs } from '../../store/setup.store';
import { NoHubs } from '../hubs/NoHubs';
import { KeyForm } from '../learn/KeyForm';
import { LearnKeySteps } from '../learn/LearnKeySteps';
import { DetailsStep } from './DetailsStep';
import { KeyListStep } from './KeyListStep';
import { MatchStep } from './MatchStep';
import { NoResponseStep } from './NoResponseStep';
import { TargetStep } from './TargetStep';
import { TrialStep } from './TrialStep';

const TITLE = 'Add appliance';
const STEP_COUNT = 3;

export function AddApplianceScreen({
  navigation,
  route,
}: ScreenProps<SetupParamList, 'AddAppliance'>): ReactElement {
  const hubs = usePairedHubs();
  const defaultHub = hubs.find(hub => hub.status === 'online') ?? hubs[0];
  if (!defaultHub) {
    return (
      <Screen title={TITLE}>
        <NoHubs onAddHub={() => navigation.replace('AddHub')} />
      </Screen>
    );
  }
  return <SetupSteps initialHubId={route.params?.hubId ?? defaultHub.id} />;
}

function SetupSteps({ initialHubId }: { initialHubId: string }): ReactElement {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const [setup, dispatch] = useReducer(reduceApplianceSetup, initialHubId, createApplianceSetup);
  const { step, target, learnedKeys } = setup;
  const disableGuard = useSetupGuard(
    step.name !== 'target',
    "This appliance hasn't been added yet.",
  );

  function createHeader(stepNumber: number): FlowHeader {
    const progress = { stepNumber, stepCount: STEP_COUNT };
    if (stepNumber === 1) return { title: TITLE, progress };
    return {
      title: TITLE,
      progress,
      onBack: () => dispatch({ type: 'backPressed' }),
      onCancel: () => navigation.goBack(),
    };
  }
  const header = createHeader(2);
  const stepProps = { header, target, dispatch };

  switch (step.name) {
    case 'target':
      return <TargetStep {...stepProps} header={createHeader(1)} />;
    case 'trial':
      return (
        <TrialStep {...stepProps} trial={step.trial} nextTrial={step.search.remainingTrials[0]} />
      );
    case 'noResponse':
      return <NoResponseStep {...stepProps} powerCodeSetId={step.powerCodeSetId} />;
    case 'match':
      return <MatchStep {...stepProps} />;
    case 'keys':
      return <KeyListStep {...stepProps} learnedKeys={learnedKeys} />;
    case 'learnKey':
      return (
        <LearnKeySteps
          header={header}
          target={target}
          initialRole={step.role}
          unmatchedIrCode={step.unmatchedIrCode}
          roles={listTypeRoles(target.type)}
          otherKeys={learnedKeys}
          onSave={key => dispatch({ type: 'keySaved', key })}
        />
      );
    case 'editKey':
      return (
        <KeyForm
          header={header}
          hubId={target.hubId}
          initialKey={step.key}
          roles={listTypeRoles(target.type)}
          otherKeys={learnedKeys.filter(key => key !== step.key)}
          onSave={key => dispatch({ type: 'keySaved', key, index: step.index })}
          onRemove={() => dispatch({ type: 'keyRemoved', index: step.index })}
        />
      );
    case 'details':
      return (
        <DetailsStep
          header={createHeader(STEP_COUNT)}
          target={target}
          onSave={async details => {
            await createAppliance({
              ...target,
              ...details,
              codeSetId: step.codeSetId,
              learnedKeys,
            });
            disableGuard();
            closeScreen(`${details.name} was added.`);
          }}
        />
      );
  }
}
