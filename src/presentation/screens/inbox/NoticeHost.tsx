export function NoticeHost(): null {
  return null;
}
