import type { Notice } from '@hearthbeam/contract';

type NoticeRow = Omit<Notice, 'createdAt'> & { createdAt: Date };

export function convertToNotice({
  id,
  topic,
  title,
  body,
  link,
  read,
  createdAt,
}: NoticeRow): Notice {
  return { id, topic, title, body, link, read, createdAt: createdAt.toISOString() };
}
