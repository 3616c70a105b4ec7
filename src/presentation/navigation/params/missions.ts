export type MissionsStackParamList = {
  Missions: undefined;
};
