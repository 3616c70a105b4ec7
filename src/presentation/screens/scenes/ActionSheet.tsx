import type { SceneAction } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { formatDuration } from '../../../domain/automation/format-timing';
import { createDelaySchema } from '../../../domain/automation/scenes';
import { TargetSheet } from '../../components/action-picker/TargetSheet';
import { ChoiceChips } from '../../components/ChoiceChips';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../theme';

const DELAY_PRESETS = [
  { value: 0, label: 'None' },
  ...[5, 30, 60, 300].map(value => ({ value, label: formatDuration(value) })),
];

interface ActionSheetProps {
  /** The action being edited; undefined for a new one. */
  action: SceneAction | undefined;
  /** What the scene's other actions leave of the limit on delays. */
  availableDelaySec: number;
  onSubmit: (action: SceneAction) => void;
  onClose: () => void;
}

/** The shared action picker with a field for the delay. */
export function ActionSheet({
  action,
  availableDelaySec,
  onSubmit,
  onClose,
}: ActionSheetProps): ReactElement {
  const delaySchema = createDelaySchema(availableDelaySec);
  const { control, setValue } = useForm({
    resolver: zodResolver(z.object({ delayText: delaySchema })),
    mode: 'onChange',
    defaultValues: { delayText: String(action?.delaySec ?? 0) },
  });
  const delaySec = delaySchema.safeParse(useWatch({ control, name: 'delayText' })).data;

  return (
    <TargetSheet
      title={action ? 'Edit action' : 'Add action'}
      initialTarget={action}
      canSubmit={delaySec !== undefined}
      onSubmit={target => onSubmit({ ...target, delaySec: delaySec ?? 0 })}
      onClose={onClose}
    >
      <View style={styles.delay}>
        <TextField
          control={control}
          name="delayText"
          label="Delay before this action, in seconds"
          inputMode="numeric"
          placeholder="0"
          selectTextOnFocus
        />
        <ChoiceChips
          label="Common delays"
          stretch
          options={DELAY_PRESETS}
          selected={delaySec}
          onSelect={value => setValue('delayText', String(value), { shouldValidate: true })}
        />
      </View>
    </TargetSheet>
  );
}

const styles = StyleSheet.create({ delay: { gap: SPACING.sm } });
