import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { ChecklistAppliance } from '../../../domain/account/appliance-checklist';
import { formatApplianceNames, type Invitation } from '../../../domain/account/shares';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import { ApplianceChecklist } from './ApplianceChecklist';

interface AppliancesFieldProps {
  control: Control<Invitation>;
  appliances: readonly ChecklistAppliance[];
}

export function AppliancesField({ control, appliances }: AppliancesFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'applianceIds' });
  const selectedIds = new Set(field.value);
  const selectedAppliances = appliances.filter(({ id }) => selectedIds.has(id));
  return (
    <>
      <SelectField
        label="Appliances"
        placeholder="Choose what to share"
        value={formatApplianceNames(selectedAppliances)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title="Appliances to share"
        scrollable={false}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Text variant="label" color="secondary" centered>
              {selectedAppliances.length} of {appliances.length} selected
            </Text>
            <Button label="Done" onPress={() => setIsOpen(false)} />
          </>
        }
      >
        <ApplianceChecklist
          appliances={appliances}
          selectedIds={selectedIds}
          onChange={ids => field.onChange(appliances.map(({ id }) => id).filter(id => ids.has(id)))}
        />
      </BottomSheet>
    </>
  );
}
