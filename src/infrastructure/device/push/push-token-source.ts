import type { PushRegistration } from '@hearthbeam/contract';
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Platform } from 'react-native';
import { addForegroundListener } from './app-foreground';
import PushMessagingAndroid from './NativePushMessagingAndroid';

type TokenListener = (registration: PushRegistration) => void;

interface PushTokenSource {
  subscribe(listener: TokenListener): () => void;
  /** Asks the platform for its token, and emits it to each listener that has not received it. */
  refreshToken(): void;
}

export function createPushTokenSource(): PushTokenSource {
  const lastTokenByListener = new Map<TokenListener, string | null>();

  function emitRegistration(registration: PushRegistration): void {
    lastTokenByListener.forEach((lastToken, listener) => {
      if (lastToken !== registration.token) {
        lastTokenByListener.set(listener, registration.token);
        listener(registration);
      }
    });
  }

  async function requestAndroidToken(): Promise<void> {
    const token = await PushMessagingAndroid?.getToken();
    if (token) {
      emitRegistration({ platform: 'android', token });
    }
  }

  async function requestIosToken(): Promise<void> {
    // The library registers with APNs only in `requestPermissions`, which shows the system prompt
    // unless the user has already answered it.
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus !== AuthorizationStatus.NOT_DETERMINED) {
      await PushNotificationIOS.requestPermissions();
    }
  }

  function refreshToken(): void {
    if (lastTokenByListener.size === 0) {
      return;
    }
    const request = Platform.OS === 'ios' ? requestIosToken() : requestAndroidToken();
    // Expected while offline. The next return to the foreground retries.
    request.catch((error: unknown) => console.warn('Push token request failed', error));
  }

  if (Platform.OS === 'ios') {
    PushNotificationIOS.addEventListener('register', token =>
      emitRegistration({ platform: 'ios', token }),
    );
  }
  addForegroundListener(refreshToken);

  return {
    subscribe(listener) {
      lastTokenByListener.set(listener, null);
      refreshToken();
      return () => lastTokenByListener.delete(listener);
    },
    refreshToken,
  };
}
