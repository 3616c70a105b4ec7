export type ScenesStackParamList = {
  Scenes: undefined;
  SceneRun: { sceneId: string };
  /** Without params, the editor creates a scene. */
  SceneEditor: { sceneId: string } | undefined;
};
