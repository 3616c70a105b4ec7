import { useEffect } from 'react';
import { useAccountStore } from '../../store/account.store';
import { requestConfirmation, showError, useFeedbackStore } from '../../store/feedback.store';
import { updatePreferences, usePreferencesStore } from '../../store/preferences.store';
import { requestPushPermission, usePushStore } from '../../store/push.store';
import { useSchedulesStore } from '../../store/schedules.store';

async function offerPermission(): Promise<void> {
  updatePreferences({ notificationPrompt: 'offered' });
  const isAccepted = await requestConfirmation({
    title: 'Turn on notifications?',
    message: "Hearthbeam can tell you when a schedule didn't run, and before each energy mission.",
    confirmLabel: 'Continue',
    cancelLabel: 'Not now',
  });
  if (isAccepted) await requestPushPermission();
}

/** Offers notifications once per installation, when the user first has something that sends them. */
export function usePermissionOffer(): void {
  const isOptedIn = useAccountStore(({ data }) => Boolean(data?.missionOptIn));
  const hasSchedule = useSchedulesStore(({ data }) => Boolean(data?.length));
  const isPermissionMissing = usePushStore(state => state.hasPermission === false);
  const wasOffered = usePreferencesStore(state => state.notificationPrompt !== 'none');
  const isOverlayOpen = useFeedbackStore(
    state => state.openSheetCount > 0 || state.resolveConfirmation !== null,
  );
  const isDue = (isOptedIn || hasSchedule) && isPermissionMissing && !wasOffered && !isOverlayOpen;
  useEffect(() => {
    if (isDue) offerPermission().catch(showError);
  }, [isDue]);
}
