import { useState, type ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { NameSheet } from '../../components/NameSheet';
import { useIsOffline } from '../../store/connection.store';

interface NameRowProps {
  icon: IconName;
  title: string;
  name: string;
  onSave: (name: string) => Promise<void>;
}

export function NameRow({ icon, title, name, onSave }: NameRowProps): ReactElement {
  const isOffline = useIsOffline();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        dense
        icon={icon}
        title={title}
        detail={name}
        onPress={isOffline ? undefined : () => setIsEditing(true)}
      />
      {isEditing && (
        <NameSheet
          title={title}
          label="Name"
          initialName={name}
          onSubmit={onSave}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
