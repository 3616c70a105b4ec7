import type { ReactElement } from 'react';
import { formatApplianceNames, type Membership } from '../../../domain/account/shares';
import { formatCount } from '../../../domain/format-text';
import { ConfirmButton } from '../../components/ConfirmButton';
import { StatusChip } from '../../components/StatusChip';
import { endShares } from '../../store/shares.store';
import { ShareCard } from './ShareCard';

function ApplianceCountChip({ count }: { count: number }): ReactElement {
  return <StatusChip tone="success" label={formatCount(count, 'appliance')} />;
}

/** Someone who controls appliances of the user's. */
export function MemberCard({ membership }: { membership: Membership }): ReactElement {
  const { memberEmail, shareIds, appliances } = membership;
  return (
    <ShareCard
      title={memberEmail}
      appliances={appliances}
      status={<ApplianceCountChip count={appliances.length} />}
    >
      <ConfirmButton
        label="Revoke"
        accessibilityLabel={`Revoke access for ${memberEmail}`}
        question="Revoke access?"
        consequence={`${memberEmail} will lose access to ${formatApplianceNames(appliances)}. Their schedules that rely on this access will be switched off.`}
        successMessage={`${memberEmail} no longer has access.`}
        onConfirm={() => endShares(shareIds)}
      />
    </ShareCard>
  );
}

/** Someone whose appliances the user controls. */
export function OwnerCard({ membership }: { membership: Membership }): ReactElement {
  const { ownerName, ownerEmail, shareIds, appliances } = membership;
  return (
    <ShareCard
      title={ownerName}
      subtitle={ownerEmail}
      appliances={appliances}
      status={<ApplianceCountChip count={appliances.length} />}
    >
      <ConfirmButton
        label="Leave"
        accessibilityLabel={`Leave ${ownerName}'s home`}
        question={`Leave ${ownerName}'s home?`}
        consequence={`You will lose access to ${formatApplianceNames(appliances)} until you're invited again. Your schedules that rely on this access will be switched off.`}
        successMessage={`You left ${ownerName}'s home.`}
        onConfirm={() => endShares(shareIds)}
      />
    </ShareCard>
  );
}
