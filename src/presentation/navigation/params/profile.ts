import type { SetupParamList } from './setup';
import type { SharingParamList } from './sharing';

export type ProfileStackParamList = SetupParamList &
  SharingParamList & {
    Profile: undefined;
    Passkeys: undefined;
    SignedInDevices: undefined;
    DeleteAccount: undefined;
  };
