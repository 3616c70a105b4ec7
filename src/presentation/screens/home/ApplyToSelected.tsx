import type { UserAction } from '@hearthbeam/contract';
import { useState, type ReactElement } from 'react';
import { formatCount, formatList } from '../../../domain/format-text';
import {
  createPowerAction,
  isCompleteAction,
  supportsAction,
} from '../../../domain/shared-actions';
import { ActionPicker } from '../../components/action-picker/ActionPicker';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { applyToAppliances } from '../../store/bulk-commands.store';
import { useIsOffline } from '../../store/connection.store';
import { endSelection, useSelectedAppliances } from '../../store/selection.store';

const DEFAULT_ACTION = createPowerAction(false);

export function ApplyToSelected(): ReactElement {
  const appliances = useSelectedAppliances();
  const isDisabled = useIsOffline() || appliances.length === 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [action, setAction] = useState<UserAction | null>(null);

  function openSheet(): void {
    setAction(
      appliances.every(item => supportsAction(item, DEFAULT_ACTION)) ? DEFAULT_ACTION : null,
    );
    setIsSheetOpen(true);
  }

  function applyAction(): void {
    if (action) void applyToAppliances(appliances, action);
    endSelection();
  }

  return (
    <>
      <Button label="Apply to selected" disabled={isDisabled} onPress={openSheet} />
      <BottomSheet
        visible={isSheetOpen}
        title="Choose an action"
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            label={`Apply to ${formatCount(appliances.length, 'appliance')}`}
            disabled={isDisabled || !isCompleteAction(action)}
            onPress={applyAction}
          />
        }
      >
        <Text color="secondary">{formatList(appliances.map(({ name }) => name))}</Text>
        <ActionPicker appliances={appliances} value={action} onChange={setAction} />
      </BottomSheet>
    </>
  );
}
