import { routes } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FlowScreen, type FlowHeader } from '../../components/FlowScreen';
import { FormError } from '../../components/FormError';
import { StepHeading } from '../../components/StepHeading';
import { TextField } from '../../components/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { parseCode } from '../../store/codes.store';

interface PasteCodeStepProps {
  header: FlowHeader;
  onParsed: (irCode: string) => void;
}

export function PasteCodeStep({ header, onParsed }: PasteCodeStepProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(routes.parseCode.body),
    defaultValues: { text: '' },
  });
  const [submit, isParsing] = useFormSubmit(form, async ({ text }) =>
    onParsed(await parseCode(text)),
  );
  return (
    <FlowScreen
      {...header}
      hasChanges={form.formState.isDirty}
      footer={<Button label="Continue" loading={isParsing} onPress={submit} />}
    >
      <StepHeading
        title="Paste a code"
        message="Use a code from the maker's documents or from another infrared remote app."
      />
      <Card>
        <TextField
          control={form.control}
          name="text"
          label="Infrared code"
          hint="Pronto hex, Broadlink base64 or raw timings."
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.codeInput}
        />
        <FormError control={form.control} />
      </Card>
    </FlowScreen>
  );
}

const styles = StyleSheet.create({ codeInput: { height: 132, fontSize: 15 } });
