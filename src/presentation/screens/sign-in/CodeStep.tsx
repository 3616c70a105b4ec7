import { routes, SECOND_MS } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { getErrorMessage, hasErrorCode } from '../../../domain/api-error';
import { formatCountdown } from '../../../domain/format-time';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useNow } from '../../hooks/useNow';
import { showSnackbar } from '../../store/feedback.store';
import { requestSignInCode, signInWithCode } from '../../store/session.store';
import { CodeInput } from './CodeInput';

const RESEND_DELAY_MS = 30 * SECOND_MS;
const codeFormSchema = routes.verifySignInCode.body.pick({ code: true });

interface CodeStepProps {
  email: string;
  isOffline: boolean;
  onChangeEmail: () => void;
}

export function CodeStep({ email, isOffline, onChangeEmail }: CodeStepProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const resendWaitMs = Math.min(RESEND_DELAY_MS, sentAtMs + RESEND_DELAY_MS - useNow());
  useHardwareBack(onChangeEmail);

  function showCodeError(error: unknown): void {
    if (hasErrorCode(error, 'invalid_code')) form.setValue('code', '');
    form.setError('code', { message: getErrorMessage(error) }, { shouldFocus: true });
  }
  const [signIn, isSigningIn] = useAsyncAction(
    () => form.handleSubmit(({ code }) => signInWithCode(email, code))(),
    showCodeError,
  );
  const [resendCode, isResending] = useAsyncAction(async () => {
    await requestSignInCode(email);
    setSentAtMs(Date.now());
    form.reset();
    showSnackbar('A new code is on its way.');
  }, showCodeError);

  return (
    <>
      <View>
        <Text role="heading" variant="title">
          Enter your code
        </Text>
        <Text color="secondary">
          We sent six digits to <Text variant="strong">{email}</Text>. They work for 10 minutes.
        </Text>
      </View>
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <CodeInput
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message}
            onChange={code => {
              form.clearErrors();
              field.onChange(code);
            }}
            onComplete={signIn}
          />
        )}
      />
      <Button label="Sign in" loading={isSigningIn} disabled={isOffline} onPress={signIn} />
      <View>
        <Button
          variant="text"
          label={
            resendWaitMs > 0
              ? `Send a new code in ${formatCountdown(resendWaitMs)}`
              : 'Send a new code'
          }
          loading={isResending}
          disabled={isOffline || resendWaitMs > 0}
          onPress={resendCode}
        />
        <Button variant="text" label="Use another address" onPress={onChangeEmail} />
      </View>
    </>
  );
}
