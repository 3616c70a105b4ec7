export type ScenesStackParamList = {
  Scenes: undefined;
};
