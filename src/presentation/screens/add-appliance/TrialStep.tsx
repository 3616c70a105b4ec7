import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../domain/api-error';
import { KEY_LABELS } from '../../../domain/labels';
import { getTrialStep, type CodeTrial } from '../../../domain/setup/code-trials';
import { KEY_ICONS } from '../../components/appliance-icons';
import { Button } from '../../components/Button';
import { FlowScreen } from '../../components/FlowScreen';
import type { IconName } from '../../components/Icon';
import { InlineNotice } from '../../components/InlineNotice';
import { PromptCard } from '../../components/PromptCard';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { testCode } from '../../store/codes.store';
import { SPACING } from '../../theme';
import { RemoteOptions } from './RemoteOptions';
import type { StepProps } from './step-props';

const INSTRUCTIONS = {
  power: {
    title: 'Test power',
    message: 'Switch the appliance off, and check that nothing stands between it and the hub.',
  },
  secondKey: {
    title: 'Check one more key',
    message: 'Similar models share some of their codes. Make sure the appliance is fully on first.',
  },
};

interface TrialStepProps extends StepProps {
  trial: CodeTrial;
  /** The trial that follows a "No". */
  nextTrial: CodeTrial | undefined;
}

function getTrialKey({ secondKey }: CodeTrial): { name: string; icon: IconName } {
  if (secondKey === 'temperature') return { name: 'a new temperature', icon: 'thermostat' };
  const role = secondKey ?? 'power';
  return { name: `“${KEY_LABELS[role].toLowerCase()}”`, icon: KEY_ICONS[role] };
}

export function TrialStep({
  header,
  target,
  dispatch,
  trial,
  nextTrial,
}: TrialStepProps): ReactElement {
  const [attempt, setAttempt] = useState<{ trial: CodeTrial; error?: string }>();
  const [sendTrial, isSending] = useAsyncAction(
    async (sentTrial: CodeTrial) => {
      setAttempt({ trial: sentTrial });
      const { codeSetId } = sentTrial;
      await testCode(target.hubId, { codeSetId, step: getTrialStep(sentTrial) });
    },
    error => setAttempt(current => current && { ...current, error: getErrorMessage(error) }),
  );

  /** The next trial is sent at once unless it needs the appliance in another state. */
  function rejectTrial(): void {
    dispatch({ type: 'trialAnswered', didRespond: false });
    if (nextTrial && getTrialStep(nextTrial) === getTrialStep(trial)) sendTrial(nextTrial);
  }

  const key = getTrialKey(trial);
  const currentAttempt = attempt?.trial === trial ? attempt : undefined;
  const cardProps = { icon: key.icon, chipLabel: trial.label };
  return (
    <FlowScreen {...header}>
      {currentAttempt && !currentAttempt.error ? (
        <PromptCard
          {...cardProps}
          pulsing={isSending}
          title={isSending ? 'Sending…' : 'Did it respond?'}
          message={`The hub ${isSending ? 'is sending' : 'just sent'} ${key.name}. Listen for a beep or look for a change.`}
        >
          <View style={styles.answers}>
            <Button
              label="No"
              variant="outlined"
              disabled={isSending}
              onPress={rejectTrial}
              style={styles.answer}
            />
            <Button
              label="Yes"
              disabled={isSending}
              onPress={() => dispatch({ type: 'trialAnswered', didRespond: true })}
              style={styles.answer}
            />
          </View>
          <Button
            label="Send again"
            variant="text"
            disabled={isSending}
            onPress={() => sendTrial(trial)}
            style={styles.resend}
          />
        </PromptCard>
      ) : (
        <PromptCard {...cardProps} {...INSTRUCTIONS[getTrialStep(trial)]}>
          {currentAttempt?.error ? (
            <InlineNotice tone="error" message={currentAttempt.error} />
          ) : null}
          <Button label={`Send ${key.name}`} onPress={() => sendTrial(trial)} />
        </PromptCard>
      )}
      <RemoteOptions dispatch={dispatch} />
    </FlowScreen>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: SPACING.sm },
  answer: { flex: 1 },
  resend: { alignSelf: 'center', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
