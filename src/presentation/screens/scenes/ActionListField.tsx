import { getTotalDelaySec, LIMITS, type SceneAction, type SceneInput } from '@hearthbeam/contract';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { InlineNotice } from '../../components/InlineNotice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { announceMessage } from '../../store/feedback.store';
import { ActionCard } from './ActionCard';
import { ActionSheet } from './ActionSheet';

export function ActionListField({ control }: { control: Control<SceneInput> }): ReactElement {
  const { fields, append, update, remove, move } = useFieldArray({ control, name: 'actions' });
  const fieldError = useFormState({ control, name: 'actions' }).errors.actions;
  const errorMessage = fieldError?.root?.message ?? fieldError?.message;
  /** Equal to `fields.length` while a new action is being added. */
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const actions = fields.map(({ id, ...action }): SceneAction => action);
  const totalDelaySec = getTotalDelaySec(actions);

  function renderMoveButton(index: number, direction: 'up' | 'down'): ReactElement {
    const newIndex = direction === 'up' ? index - 1 : index + 1;
    return (
      <IconButton
        icon={`arrow-${direction}ward`}
        label={`Move action ${index + 1} ${direction}`}
        color="primary"
        disabled={newIndex < 0 || newIndex === fields.length}
        onPress={() => {
          move(index, newIndex);
          announceMessage(`Now action ${newIndex + 1} of ${fields.length}`);
        }}
      />
    );
  }

  return (
    <Section
      title="Actions"
      action={
        fields.length > 1
          ? {
              label: isReordering ? 'Done' : 'Reorder',
              onPress: () => setIsReordering(!isReordering),
            }
          : undefined
      }
    >
      {fields.map((field, index) => (
        <ActionCard
          key={field.id}
          action={field}
          onPress={() => setEditedIndex(index)}
          control={
            isReordering ? (
              <>
                {renderMoveButton(index, 'up')}
                {renderMoveButton(index, 'down')}
              </>
            ) : (
              <IconButton
                icon="remove-circle-outline"
                label={`Remove action ${index + 1}`}
                color="secondary"
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {errorMessage ? <InlineNotice tone="error" message={errorMessage} /> : null}
      <Button
        label="Add action"
        icon="add"
        variant="tonal"
        onPress={() => setEditedIndex(fields.length)}
      />
      <Text variant="detail" color="secondary">
        {totalDelaySec > 0
          ? `Actions run from top to bottom. Delays use ${totalDelaySec} of ${LIMITS.sceneDelaySec} seconds.`
          : 'Actions run from top to bottom, and each can have a delay.'}
      </Text>
      {editedIndex !== null && (
        <ActionSheet
          action={actions[editedIndex]}
          availableDelaySec={
            LIMITS.sceneDelaySec - totalDelaySec + (actions[editedIndex]?.delaySec ?? 0)
          }
          onSubmit={action =>
            editedIndex < fields.length ? update(editedIndex, action) : append(action)
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
