import { MINUTE_MS, type Share } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { formatExpiry, listSharedAppliances } from '../../../domain/account/shares';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { StatusChip } from '../../components/StatusChip';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServerNow } from '../../hooks/useNow';
import { useIsOffline } from '../../store/connection.store';
import { showSnackbar } from '../../store/feedback.store';
import { endShares, sendInvitation } from '../../store/shares.store';
import { ShareCard } from './ShareCard';

/** An invitation of the user's that is pending, declined or expired. */
export function SentInvitationCard({ share }: { share: Share }): ReactElement {
  const { id, applianceIds, memberEmail, status, expiresAt } = share;
  const isOffline = useIsOffline();
  const nowMs = useServerNow(MINUTE_MS);
  const isPending = status === 'pending';
  const [dismiss, isDismissing] = useAsyncAction(() => endShares([id]));
  const [resend, isResending] = useAsyncAction(async () => {
    await sendInvitation({ applianceIds, memberEmail });
    // The server renews a pending invitation, but makes a new one beside any other.
    if (!isPending) await endShares([id]);
    showSnackbar(`Invitation sent again to ${memberEmail}.`);
  });

  return (
    <ShareCard
      title={memberEmail}
      appliances={listSharedAppliances([share])}
      status={
        isPending ? (
          <StatusChip tone="warning" label={formatExpiry(expiresAt, nowMs)} />
        ) : (
          <StatusChip label={status === 'declined' ? 'Declined' : 'Expired'} />
        )
      }
    >
      <Button
        variant="text"
        label="Resend"
        accessibilityLabel={`Resend the invitation to ${memberEmail}`}
        loading={isResending}
        disabled={isOffline}
        onPress={resend}
      />
      {isPending ? (
        <ConfirmButton
          label="Revoke"
          accessibilityLabel={`Revoke the invitation to ${memberEmail}`}
          question="Revoke this invitation?"
          consequence={`${memberEmail} will no longer be able to accept it.`}
          successMessage="Invitation revoked."
          onConfirm={() => endShares([id])}
        />
      ) : (
        <Button
          variant="text"
          label="Dismiss"
          accessibilityLabel={`Dismiss the invitation to ${memberEmail}`}
          loading={isDismissing}
          disabled={isOffline}
          onPress={dismiss}
        />
      )}
    </ShareCard>
  );
}
