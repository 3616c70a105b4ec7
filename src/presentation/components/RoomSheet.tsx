import { useState, type ReactElement } from 'react';
import { listRoomChoices } from '../../domain/setup/suggestions';
import { useOwnHome } from '../store/homes.store';
import { Button } from './Button';
import { NameSheet } from './NameSheet';
import { SelectionSheet } from './SelectionSheet';

interface RoomSheetProps {
  visible: boolean;
  selected: string;
  onSelect: (room: string) => void;
  onClose: () => void;
}

/** Picks a room of the user's home, or names a new one. */
export function RoomSheet(props: RoomSheetProps): ReactElement {
  const { selected, onSelect, onClose } = props;
  const rooms = listRoomChoices([...(useOwnHome()?.rooms ?? []), selected]);
  const [isAdding, setIsAdding] = useState(false);

  function startAdding(): void {
    onClose();
    setIsAdding(true);
  }

  return (
    <>
      <SelectionSheet
        {...props}
        title="Choose a room"
        options={rooms.map(room => ({ value: room, label: room }))}
        searchable={false}
        footer={<Button label="New room" icon="add" variant="tonal" onPress={startAdding} />}
      />
      {isAdding && (
        <NameSheet
          title="New room"
          label="Room name"
          submitLabel="Add room"
          onSubmit={onSelect}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
