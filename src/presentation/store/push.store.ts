import type { Notice, PushRegistration } from '@hearthbeam/contract';
import { registerPushToken } from '../../infrastructure/services/notices.service';
import { liveEvents, resyncEvents } from './app-events';
import { createUserStore } from './create-user-store';
import { getDeviceServices } from './device-services';
import { updatePreferences } from './preferences.store';
import { useSessionStore } from './session.store';

interface PushState {
  /** The system's notification permission when it was last checked. */
  hasPermission: boolean | null;
  bannerNotice: Notice | null;
}

export const usePushStore = createUserStore<PushState>(() => ({
  hasPermission: null,
  bannerNotice: null,
}));

async function checkPushPermission(): Promise<boolean> {
  const hasPermission = await getDeviceServices().push.hasPermission();
  usePushStore.setState({ hasPermission });
  return hasPermission;
}

export function refreshPushPermission(): void {
  void checkPushPermission();
}

export async function requestPushPermission(): Promise<void> {
  usePushStore.setState({ hasPermission: await getDeviceServices().push.requestPermission() });
  updatePreferences({ notificationPrompt: 'requested' });
}

export function hideBanner(): void {
  usePushStore.setState({ bannerNotice: null });
}

/**
 * Sends each push token to the server and tracks the permission, which can change in the system's
 * settings. Each resync retries a failed registration. Returns the function that stops both.
 */
export function startPushSync(): () => void {
  let unsentRegistration: PushRegistration | null = null;

  function sendRegistration(registration: PushRegistration): void {
    unsentRegistration = registration;
    registerPushToken(registration).then(
      () => {
        if (unsentRegistration === registration) unsentRegistration = null;
      },
      () => undefined,
    );
  }

  const unsubscribeFromToken = getDeviceServices().push.subscribeToToken(sendRegistration);
  const unsubscribeFromResync = resyncEvents.subscribe(() => {
    if (unsentRegistration) sendRegistration(unsentRegistration);
    refreshPushPermission();
  });
  refreshPushPermission();
  return () => {
    unsubscribeFromToken();
    unsubscribeFromResync();
  };
}

/** Resolves to whether the system displayed `notice`. */
async function postSystemNotification(notice: Notice): Promise<boolean> {
  if (!(await checkPushPermission())) return false;
  await getDeviceServices().push.displayNotice(notice);
  return true;
}

async function presentNotice(notice: Notice): Promise<void> {
  const isDisplayed = await postSystemNotification(notice).catch(() => false);
  // The session can end while the system answers, and the next user must not see this notice.
  const isSignedIn = useSessionStore.getState().status === 'signedIn';
  if (!isDisplayed && isSignedIn) usePushStore.setState({ bannerNotice: notice });
}

liveEvents.subscribe(events => {
  for (const event of events) {
    if (event.type === 'notice') void presentNotice(event.notice);
  }
});
