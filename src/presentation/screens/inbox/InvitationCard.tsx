import { MINUTE_MS, type Share } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import {
  formatApplianceNames,
  formatExpiry,
  listSharedAppliances,
} from '../../../domain/account/shares';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { StatusChip } from '../../components/StatusChip';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useServerNow } from '../../hooks/useNow';
import { useIsOffline } from '../../store/connection.store';
import { showSnackbar } from '../../store/feedback.store';
import { acceptInvitation, declineInvitation, useInvitationCount } from '../../store/shares.store';
import { ShareCard } from '../share/ShareCard';

export function InvitationCard({ share }: { share: Share }): ReactElement {
  const { id, ownerName, ownerEmail, expiresAt } = share;
  const appliances = listSharedAppliances([share]);
  const isOffline = useIsOffline();
  const nowMs = useServerNow(MINUTE_MS);
  const isLastInvitation = useInvitationCount() === 1;
  const closeScreen = useCloseScreen();
  const [accept, isAccepting] = useAsyncAction(async () => {
    await acceptInvitation(id);
    const message = `You can now control ${formatApplianceNames(appliances)}.`;
    if (isLastInvitation) closeScreen(message);
    else showSnackbar(message);
  });

  return (
    <ShareCard
      title={`${ownerName} invited you`}
      subtitle={ownerEmail}
      appliances={appliances}
      status={<StatusChip label={formatExpiry(expiresAt, nowMs)} />}
    >
      <ConfirmButton
        label="Decline"
        accessibilityLabel={`Decline ${ownerName}'s invitation`}
        destructive={false}
        question="Decline this invitation?"
        consequence={`If you change your mind, ${ownerName} will have to invite you again.`}
        successMessage="Invitation declined."
        onConfirm={() => declineInvitation(id)}
      />
      <Button
        compact
        label="Accept"
        accessibilityLabel={`Accept ${ownerName}'s invitation`}
        loading={isAccepting}
        disabled={isOffline}
        onPress={accept}
      />
    </ShareCard>
  );
}
