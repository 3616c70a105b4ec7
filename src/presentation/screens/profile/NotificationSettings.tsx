import { NOTICE_TOPICS, type NoticeTopic, type User } from '@hearthbeam/contract';
import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SwitchRow } from '../../components/Switch';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { updateAccount } from '../../store/account.store';
import { useIsOffline } from '../../store/connection.store';
import { getDeviceServices } from '../../store/device-services';
import { usePreferencesStore } from '../../store/preferences.store';
import { refreshPushPermission, requestPushPermission, usePushStore } from '../../store/push.store';
import { TOPIC_ICONS } from '../inbox/notice-topics';

const TOPIC_TEXTS: Record<NoticeTopic, { title: string; detail: string }> = {
  missions: { title: 'Energy missions', detail: 'An hour before, and at the start' },
  schedules: { title: 'Failed schedules', detail: "When a schedule didn't run" },
  invitations: { title: 'Invitations', detail: 'When someone shares with you' },
};

export function NotificationSettings({
  noticeSettings,
}: Pick<User, 'noticeSettings'>): ReactElement {
  const isPermissionMissing = usePushStore(state => state.hasPermission === false);
  useFocusEffect(refreshPushPermission);
  return (
    <SettingsGroup
      title="Notifications"
      footnote="What you switch off still arrives in your inbox."
    >
      {isPermissionMissing && <PermissionRow />}
      {NOTICE_TOPICS.map(topic => (
        <TopicRow key={topic} topic={topic} isEnabled={noticeSettings[topic]} />
      ))}
    </SettingsGroup>
  );
}

/** The system shows its permission prompt only once, so afterwards this leads to its settings. */
function PermissionRow(): ReactElement {
  const wasRequested = usePreferencesStore(state => state.notificationPrompt === 'requested');
  const [allowNotifications] = useAsyncAction(() =>
    wasRequested ? getDeviceServices().permissions.openAppSettings() : requestPushPermission(),
  );
  return (
    <ListRow
      dense
      icon="notifications-off"
      tone="warning"
      title={wasRequested ? 'Allow notifications in Settings' : 'Allow notifications'}
      detail="They're off on this phone, so you only see them while the app is open."
      accessory={wasRequested ? <Icon name="open-in-new" color="tertiary" /> : undefined}
      onPress={allowNotifications}
    />
  );
}

function TopicRow({ topic, isEnabled }: { topic: NoticeTopic; isEnabled: boolean }): ReactElement {
  const isOffline = useIsOffline();
  const [isChecked, setIsChecked] = useOptimisticValue(isEnabled, value =>
    updateAccount({ noticeSettings: { [topic]: value } }),
  );
  return (
    <SwitchRow
      {...TOPIC_TEXTS[topic]}
      icon={TOPIC_ICONS[topic].icon}
      value={isChecked}
      disabled={isOffline}
      onChange={setIsChecked}
    />
  );
}
