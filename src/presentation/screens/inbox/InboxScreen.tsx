import type { Notice, Share } from '@hearthbeam/contract';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { filterByStatus } from '../../../domain/account/shares';
import { EmptyState } from '../../components/EmptyState';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useResource } from '../../hooks/useResource';
import { useAccountStore } from '../../store/account.store';
import { useIsOffline } from '../../store/connection.store';
import { markNoticesRead, useNoticesStore } from '../../store/notices.store';
import { useSharesStore } from '../../store/shares.store';
import { SPACING } from '../../theme';
import { InvitationCard } from './InvitationCard';
import { NoticeRow } from './NoticeRow';

interface InboxContent {
  invitations: Share[];
  notices: Notice[];
}

async function refreshInbox(): Promise<void> {
  await Promise.all([useSharesStore.getState().refresh(), useNoticesStore.getState().refresh()]);
}

export function InboxScreen(): ReactElement {
  const shares = useResource(useSharesStore);
  const notices = useResource(useNoticesStore);
  const data = shares.data &&
    notices.data && {
      invitations: filterByStatus(shares.data.received, 'pending'),
      notices: notices.data,
    };
  const hasItems = data !== null && data.invitations.length + data.notices.length > 0;
  return (
    <Screen title="Inbox" scrollable={!hasItems} onRefresh={refreshInbox}>
      <ResourceView
        resource={{ data, error: shares.error ?? notices.error, refresh: refreshInbox }}
        skeleton={<Skeleton rowHeight={96} />}
      >
        {content => (hasItems ? <InboxList {...content} /> : <EmptyInbox />)}
      </ResourceView>
    </Screen>
  );
}

function EmptyInbox(): ReactElement {
  const email = useAccountStore(({ data }) => data?.email ?? 'you');
  return (
    <EmptyState
      icon="notifications-none"
      title="Nothing new"
      message={`Invitations sent to ${email} appear here, with news of energy missions and failed schedules.`}
    />
  );
}

function InboxList({ invitations, notices }: InboxContent): ReactElement {
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(refreshInbox);
  const unreadIds = notices.filter(notice => !notice.read).map(notice => notice.id);
  const markAllAction = {
    label: 'Mark all as read',
    disabled: isOffline,
    onPress: () => markNoticesRead(unreadIds),
  };
  return (
    <FlashList
      data={notices}
      renderItem={({ item }) => <NoticeRow notice={item} />}
      keyExtractor={notice => notice.id}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {invitations.length > 0 && (
            <Section title="Invitations">
              {invitations.map(share => (
                <InvitationCard key={share.id} share={share} />
              ))}
            </Section>
          )}
          {notices.length > 0 && (
            <Section
              title="Notifications"
              action={unreadIds.length > 0 ? markAllAction : undefined}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md },
  header: { gap: SPACING.lg },
});
