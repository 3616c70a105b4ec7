import type { KeyRole } from '@hearthbeam/contract';
import { useState, type ReactElement } from 'react';
import { KEY_LABELS } from '../../../domain/labels';
import type { SetupTarget } from '../../../domain/setup/appliance-setup';
import { suggestKeyLabel } from '../../../domain/setup/suggestions';
import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { StepHeading } from '../../components/StepHeading';
import { KeyForm, type KeyFormProps } from './KeyForm';
import { ListenStep } from './ListenStep';
import { PasteCodeStep } from './PasteCodeStep';

const CAPTURED_HEADING = { title: 'Got it', message: 'Name the key, and try it before you save.' };
const UNMATCHED_HEADING = {
  title: "Let's learn this remote",
  message:
    "It isn't in the code library, so the hub will learn its keys, starting with the one you pressed.",
};

interface LearnKeyStepsProps extends Pick<
  KeyFormProps,
  'header' | 'roles' | 'otherKeys' | 'onSave'
> {
  target: SetupTarget;
  initialRole?: KeyRole | null;
  /** A press that one-press matching has already captured. */
  unmatchedIrCode?: string;
}

/** Captures or pastes one code, then names it. */
export function LearnKeySteps({
  target,
  initialRole = null,
  unmatchedIrCode,
  ...formProps
}: LearnKeyStepsProps): ReactElement {
  const { header } = formProps;
  const [step, setStep] = useState<'listen' | 'paste' | 'review'>(
    unmatchedIrCode ? 'review' : 'listen',
  );
  const [key, setKey] = useState({
    label: suggestKeyLabel(initialRole),
    role: initialRole,
    irCode: unmatchedIrCode ?? '',
  });

  function reviewCode(irCode: string): void {
    setKey({ ...key, irCode });
    setStep('review');
  }

  switch (step) {
    case 'listen':
      return (
        <ListenStep
          header={header}
          target={target}
          title={key.role ? `Press “${KEY_LABELS[key.role]}”` : 'Press the key to learn'}
          onCaptured={press => reviewCode(press.irCode)}
        >
          {target.type === 'ac' && (
            <InlineNotice message="An air conditioner's remote sends its mode and temperature with every key, so the learned key sets them too." />
          )}
          <Card flush>
            <ListRow
              icon="content-paste"
              tone="neutral"
              title="Paste a code"
              detail="If you don't have the remote"
              onPress={() => setStep('paste')}
            />
          </Card>
        </ListenStep>
      );
    case 'paste':
      return (
        <PasteCodeStep
          header={{ ...header, onBack: () => setStep('listen') }}
          onParsed={reviewCode}
        />
      );
    case 'review':
      return (
        <KeyForm
          {...formProps}
          hubId={target.hubId}
          initialKey={key}
          onRelearn={currentKey => {
            setKey(currentKey);
            setStep('listen');
          }}
        >
          <StepHeading
            {...(key.irCode === unmatchedIrCode ? UNMATCHED_HEADING : CAPTURED_HEADING)}
          />
        </KeyForm>
      );
  }
}
