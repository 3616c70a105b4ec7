import type { User } from '@hearthbeam/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../../package.json';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useResource } from '../../hooks/useResource';
import type { ProfileStackParamList } from '../../navigation/params/profile';
import type { StackNavigation } from '../../navigation/types';
import { updateAccount, useAccountStore } from '../../store/account.store';
import { requestConfirmation } from '../../store/feedback.store';
import { signOut } from '../../store/session.store';
import { SPACING } from '../../theme';
import { DisplaySettings } from './DisplaySettings';
import { HomeSettings } from './HomeSettings';
import { NameRow } from './NameRow';
import { NotificationSettings } from './NotificationSettings';

export function ProfileScreen(): ReactElement {
  const account = useResource(useAccountStore);
  return (
    <Screen title="Profile" onRefresh={account.refresh}>
      <ResourceView resource={account}>
        {user => (
          <>
            <ProfileHeader user={user} />
            <AccountSettings user={user} />
            <HomeSettings timeZone={user.timeZone} />
            <NotificationSettings noticeSettings={user.noticeSettings} />
          </>
        )}
      </ResourceView>
      <DisplaySettings />
      <AccountActions />
      <Text variant="detail" color="tertiary" centered>
        Hearthbeam {version}
      </Text>
    </Screen>
  );
}

function ProfileHeader({ user }: { user: User }): ReactElement {
  return (
    <View accessible style={styles.header}>
      <Avatar large name={user.displayName} />
      <View style={styles.identity}>
        <Text variant="headline" centered>
          {user.displayName}
        </Text>
        <Text color="secondary" centered>
          {user.email}
        </Text>
      </View>
    </View>
  );
}

function AccountSettings({ user }: { user: User }): ReactElement {
  const navigation = useNavigation<StackNavigation<ProfileStackParamList>>();
  return (
    <SettingsGroup title="Account">
      <NameRow
        icon="person"
        title="Display name"
        name={user.displayName}
        onSave={displayName => updateAccount({ displayName })}
      />
      <ListRow
        dense
        icon="fingerprint"
        title="Passkeys"
        detail="Sign in without a code"
        onPress={() => navigation.navigate('Passkeys')}
      />
      <ListRow
        dense
        icon="devices"
        title="Signed-in devices"
        detail="See where you're signed in"
        onPress={() => navigation.navigate('SignedInDevices')}
      />
    </SettingsGroup>
  );
}

function AccountActions(): ReactElement {
  const navigation = useNavigation<StackNavigation<ProfileStackParamList>>();
  const [startSignOut, isSigningOut] = useAsyncAction(signOut);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'Your schedules and energy missions keep running while you are signed out.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) startSignOut();
  }

  return (
    <SettingsGroup>
      <ListRow
        dense
        icon="logout"
        tone="neutral"
        title="Sign out"
        accessory={isSigningOut && <Spinner />}
        onPress={() => void confirmSignOut()}
      />
      <ListRow
        dense
        destructive
        icon="delete-forever"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  identity: { alignSelf: 'stretch' },
});
