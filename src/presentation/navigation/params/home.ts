import type { SetupParamList } from './setup';
import type { SharingParamList } from './sharing';

export type HomeStackParamList = SetupParamList &
  SharingParamList & {
    Home: undefined;
    Appliance: { applianceId: string };
  };
