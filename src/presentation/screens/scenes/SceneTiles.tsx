export function SceneTiles(): null {
  return null;
}
