import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { RoomSheet } from './RoomSheet';
import { SelectField } from './SelectField';

interface RoomFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  onChange?: (room: string, previousRoom: string) => void;
}

export function RoomField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
}: RoomFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectRoom(room: string): void {
    onChange?.(room, field.value);
    field.onChange(room);
  }

  return (
    <>
      <SelectField
        label="Room"
        value={field.value}
        placeholder="Choose a room"
        error={fieldState.invalid ? 'Choose a room.' : undefined}
        onPress={() => setIsOpen(true)}
      />
      <RoomSheet
        visible={isOpen}
        selected={field.value}
        onSelect={selectRoom}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
