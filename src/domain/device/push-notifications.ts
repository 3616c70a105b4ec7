import type { Notice, NoticeLink, PushRegistration } from '@hearthbeam/contract';

/** Each `subscribeTo…` method returns its unsubscribe function. */
export interface PushNotifications {
  /** Shows the system prompt if the user has not answered it. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Emits the current push token and each replacement. A build without push credentials emits none. */
  subscribeToToken(listener: (registration: PushRegistration) => void): () => void;
  /** Emits each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (link: NoticeLink, noticeId: string) => void): () => void;
  /** Posts a system notification for a notice received while the app is in the foreground. */
  displayNotice(notice: Notice): Promise<void>;
  /** Removes the app's notifications from the system's list. Never rejects. */
  clearNotifications(): Promise<void>;
}
