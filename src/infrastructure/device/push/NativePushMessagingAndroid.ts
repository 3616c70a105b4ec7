import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Codegen's input for `PushMessagingModule.kt`. The `Android` suffix excludes it from iOS. */
export interface Spec extends TurboModule {
  /** Resolves to the FCM registration token, or null in a build without `google-services.json`. */
  getToken(): Promise<string | null>;
  /** Resolves to the data of the push that opened the activity, once per tap, otherwise null. */
  consumeTappedPush(): Promise<{ link: string; noticeId: string } | null>;
}

export default TurboModuleRegistry.get<Spec>('PushMessagingAndroid');
