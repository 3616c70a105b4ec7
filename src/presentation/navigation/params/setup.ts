/** Mounted by both the Home and Profile stacks. */
export type SetupParamList = {
  AddHub: undefined;
  Hubs: undefined;
  HubSettings: { hubId: string };
  HubWifi: { hubId: string };
  AddAppliance: { hubId?: string } | undefined;
  EditAppliance: { applianceId: string };
  LearnKey: { applianceId: string };
  EditKey: { applianceId: string; keyId: string };
};
