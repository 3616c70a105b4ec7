import type { Appliance, Command } from '@hearthbeam/contract';
import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, type ReactElement } from 'react';
import { isSettled } from '../../../domain/commands';
import { describeCommand, describeOrigin } from '../../../domain/describe';
import { formatTimestamp } from '../../../domain/format-time';
import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SettingsGroup } from '../../components/SettingsGroup';
import { Skeleton } from '../../components/Skeleton';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useAccountStore } from '../../store/account.store';
import { resyncEvents } from '../../store/app-events';
import { useIsOffline } from '../../store/connection.store';
import { loadHistory, useHistory } from '../../store/history.store';
import { useTemperatureUnit } from '../../store/preferences.store';

function CommandStatus({ command }: { command: Command }): ReactElement {
  if (!isSettled(command)) return <StatusChip label="Sending…" />;
  if (command.error !== null) return <StatusChip label={command.error} tone="error" />;
  if (command.origin === 'remote') return <StatusChip label="Heard" tone="info" />;
  return <StatusChip label={command.note ?? 'Done'} tone="success" />;
}

const HistoryRow = memo(function HistoryRow({
  command,
  title,
}: {
  command: Command;
  title: string;
}): ReactElement {
  const viewerId = useAccountStore(({ data }) => data?.id);
  return (
    <ListRow
      dense
      testID="history-entry"
      title={title}
      detail={`${describeOrigin(command, viewerId)} · ${formatTimestamp(command.createdAt)}`}
      accessory={<CommandStatus command={command} />}
    />
  );
});

function HistoryContent({ appliance }: { appliance: Appliance }): ReactElement {
  const { commands, isLoaded, error } = useHistory(appliance.id);
  const unit = useTemperatureUnit();
  const isOffline = useIsOffline();
  if (!isLoaded) {
    if (isOffline) return <Text color="secondary">The history loads once you're connected.</Text>;
    if (error === null) return <Skeleton rowCount={3} rowHeight={52} />;
    const retryButton = (
      <Button variant="text" label="Try again" onPress={() => void loadHistory(appliance.id)} />
    );
    return (
      <InlineNotice tone="neutral" message="Couldn't load the history." trailing={retryButton} />
    );
  }
  if (commands.length === 0) return <Text color="secondary">Nothing has been sent yet.</Text>;
  return (
    <SettingsGroup>
      {commands.map(command => (
        <HistoryRow
          key={command.id}
          command={command}
          title={describeCommand(command, appliance, unit)}
        />
      ))}
    </SettingsGroup>
  );
}

export function HistorySection({ appliance }: { appliance: Appliance }): ReactElement {
  useFocusEffect(
    useCallback(() => {
      void loadHistory(appliance.id);
      return resyncEvents.subscribe(() => void loadHistory(appliance.id));
    }, [appliance.id]),
  );
  return (
    <Section title="History" note="Last 20">
      <HistoryContent appliance={appliance} />
    </Section>
  );
}
