import { routes } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { ApiError } from '../../../domain/api-error';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { Text } from '../../components/Text';
import { EMAIL_INPUT_PROPS, TextField } from '../../components/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getDeviceServices } from '../../store/device-services';
import { requestSignInCode, signInWithPasskey } from '../../store/session.store';

const PASSKEY_ERROR =
  "Couldn't use a passkey on this phone. Sign in with an e-mailed code instead.";

interface EmailStepProps {
  initialEmail: string;
  isOffline: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, isOffline, onCodeSent }: EmailStepProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(routes.requestSignInCode.body),
    defaultValues: { email: initialEmail },
  });
  const [sendCode, isSending] = useFormSubmit(form, async ({ email }) => {
    await requestSignInCode(email);
    onCodeSent(email);
  });
  const [startPasskeySignIn, isVerifyingPasskey] = useAsyncAction(signInWithPasskey, error =>
    form.setError('root', { message: error instanceof ApiError ? error.message : PASSKEY_ERROR }),
  );

  return (
    <>
      <View>
        <Text role="heading" variant="title">
          Sign in
        </Text>
        <Text color="secondary">New here? The same step creates your account.</Text>
      </View>
      <TextField
        control={form.control}
        name="email"
        label="E-mail address"
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        onSubmitEditing={sendCode}
      />
      <FormError control={form.control} />
      <Button label="Send code" loading={isSending} disabled={isOffline} onPress={sendCode} />
      {getDeviceServices().passkeys.isSupported() && (
        <Button
          label="Use a passkey"
          icon="fingerprint"
          variant="outlined"
          loading={isVerifyingPasskey}
          disabled={isOffline}
          onPress={startPasskeySignIn}
        />
      )}
    </>
  );
}
