/** Mounted by both the Home and Profile stacks. */
export type SetupParamList = {
  AddHub: undefined;
  Hubs: undefined;
  AddAppliance: { hubId?: string } | undefined;
  EditAppliance: { applianceId: string };
  LearnKey: { applianceId: string };
};
