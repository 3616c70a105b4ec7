/** Mounted by both the Home and Profile stacks. */
export type SharingParamList = {
  Inbox: undefined;
  /** `applianceId` preselects that appliance. */
  Share: { applianceId?: string } | undefined;
};
