import type { CommandTarget, UserAction } from '@hearthbeam/contract';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  createPowerAction,
  isCompleteAction,
  supportsAction,
} from '../../../domain/shared-actions';
import { useAppliances } from '../../store/homes.store';
import { APPLIANCE_ICONS } from '../appliance-icons';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { SelectField } from '../SelectField';
import { SelectionSheet } from '../SelectionSheet';
import { ActionPicker } from './ActionPicker';

interface TargetSheetProps {
  title: string;
  /** The target being edited. Without one, the sheet starts at the list of appliances. */
  initialTarget?: CommandTarget;
  /** Followed by `onClose`. */
  onSubmit: (target: CommandTarget) => void;
  onClose: () => void;
  /** Further fields, such as a scene action's delay. */
  children?: ReactNode;
  /** False while a field in `children` is invalid. */
  canSubmit?: boolean;
}

/** Picks an appliance and an action for it. The sheet is open for as long as it is mounted. */
export function TargetSheet({
  title,
  initialTarget,
  onSubmit,
  onClose,
  children,
  canSubmit = true,
}: TargetSheetProps): ReactElement {
  const appliances = useAppliances();
  const [applianceId, setApplianceId] = useState(initialTarget?.applianceId);
  const [action, setAction] = useState<UserAction>(initialTarget ?? createPowerAction(true));
  const [isChangingAppliance, setIsChangingAppliance] = useState(false);
  const selection = useMemo(
    () => appliances.filter(item => item.id === applianceId),
    [appliances, applianceId],
  );
  const [appliance] = selection;

  if (!appliance || isChangingAppliance) {
    return (
      <SelectionSheet
        visible
        title="Choose an appliance"
        emptyMessage={appliances.length === 0 ? 'Add an appliance on Home first.' : undefined}
        options={appliances.map(({ id, name, room, type }) => ({
          value: id,
          label: name,
          detail: room,
          icon: APPLIANCE_ICONS[type],
        }))}
        selected={applianceId}
        closeOnSelect={false}
        onSelect={id => {
          setApplianceId(id);
          setIsChangingAppliance(false);
        }}
        onClose={appliance ? () => setIsChangingAppliance(false) : onClose}
      />
    );
  }

  const value = supportsAction(appliance, action) ? action : null;
  const submitTarget = (): void => {
    onSubmit({ ...action, applianceId: appliance.id });
    onClose();
  };
  return (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          label="Done"
          disabled={!canSubmit || !isCompleteAction(value)}
          onPress={submitTarget}
        />
      }
    >
      <SelectField
        label="Appliance"
        value={`${appliance.name} · ${appliance.room}`}
        onPress={() => setIsChangingAppliance(true)}
      />
      <ActionPicker appliances={selection} value={value} onChange={setAction} />
      {children}
    </BottomSheet>
  );
}
