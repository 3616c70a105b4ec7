import { useState, type ReactElement } from 'react';
import { SelectField } from '../../components/SelectField';
import { SelectionSheet } from '../../components/SelectionSheet';
import { usePairedHubs } from '../../store/setup.store';
import { HUB_STATUS_CHIPS } from './hub-status';

interface HubFieldProps {
  hubId: string;
  onChange: (hubId: string) => void;
  hint?: string;
  error?: string;
}

export function HubField({ hubId, onChange, hint, error }: HubFieldProps): ReactElement {
  const hubs = usePairedHubs();
  const [isOpen, setIsOpen] = useState(false);
  const options = hubs.map(({ id, name, room, status }) => ({
    value: id,
    label: name,
    detail: [room, HUB_STATUS_CHIPS[status].label].filter(Boolean).join(' · '),
    icon: 'router' as const,
    tone: HUB_STATUS_CHIPS[status].tone,
  }));
  return (
    <>
      <SelectField
        label="Hub"
        value={hubs.find(hub => hub.id === hubId)?.name}
        placeholder="Choose a hub"
        hint={hint}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <SelectionSheet
        visible={isOpen}
        title="Choose a hub"
        options={options}
        selected={hubId}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
