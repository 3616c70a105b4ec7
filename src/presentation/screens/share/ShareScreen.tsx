import type { ReactElement } from 'react';
import { filterByStatus, listMemberships, type ShareLists } from '../../../domain/account/shares';
import { formatCount } from '../../../domain/format-text';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { useResource } from '../../hooks/useResource';
import type { SharingParamList } from '../../navigation/params/sharing';
import type { ScreenProps } from '../../navigation/types';
import { useOwnHome } from '../../store/homes.store';
import { useInvitationCount, useSharesStore } from '../../store/shares.store';
import { InviteForm } from './InviteForm';
import { MemberCard, OwnerCard } from './MembershipCards';
import { SentInvitationCard } from './SentInvitationCard';

export function ShareScreen({
  navigation,
  route,
}: ScreenProps<SharingParamList, 'Share'>): ReactElement {
  const shares = useResource(useSharesStore);
  const invitationCount = useInvitationCount();
  const appliances = useOwnHome()?.appliances ?? [];
  return (
    <Screen title="Share" onRefresh={shares.refresh}>
      {invitationCount > 0 && (
        <Card flush>
          <ListRow
            icon="mail"
            title={`${formatCount(invitationCount, 'invitation')} for you`}
            detail="Accept or decline in your inbox"
            onPress={() => navigation.navigate('Inbox')}
          />
        </Card>
      )}
      {appliances.length > 0 && (
        <InviteForm appliances={appliances} initialApplianceId={route.params?.applianceId} />
      )}
      <ResourceView resource={shares} skeleton={<Skeleton rowCount={2} rowHeight={136} />}>
        {data =>
          appliances.length === 0 && data.received.length === 0 ? (
            <EmptyState
              icon="group"
              title="Nothing to share yet"
              message="Add an appliance on Home, then come back to invite your family to control it."
            />
          ) : (
            <ShareSections {...data} />
          )
        }
      </ResourceView>
    </Screen>
  );
}

function ShareSections({ sent, received }: ShareLists): ReactElement {
  return (
    <>
      <CardSection title="Members">
        {listMemberships(sent).map(membership => (
          <MemberCard key={membership.key} membership={membership} />
        ))}
      </CardSection>
      <CardSection title="Pending invitations">
        {filterByStatus(sent, 'pending').map(share => (
          <SentInvitationCard key={share.id} share={share} />
        ))}
      </CardSection>
      <CardSection title="Not accepted">
        {filterByStatus(sent, 'declined', 'expired').map(share => (
          <SentInvitationCard key={share.id} share={share} />
        ))}
      </CardSection>
      <CardSection title="Shared with you">
        {listMemberships(received).map(membership => (
          <OwnerCard key={membership.key} membership={membership} />
        ))}
      </CardSection>
    </>
  );
}

function CardSection(props: { title: string; children: ReactElement[] }): ReactElement | null {
  return props.children.length > 0 ? <Section {...props} /> : null;
}
