import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

export const NOTICE_TOPICS = ['missions', 'schedules', 'invitations'] as const;
export const noticeTopicSchema = z.enum(NOTICE_TOPICS);
export type NoticeTopic = z.infer<typeof noticeTopicSchema>;

/** The screen that a notice opens when tapped. */
export const noticeLinkSchema = z.enum(['missions', 'schedules', 'inbox']);
export type NoticeLink = z.infer<typeof noticeLinkSchema>;

export const noticeSchema = z.object({
  id: idSchema,
  topic: noticeTopicSchema,
  title: z.string(),
  body: z.string(),
  link: noticeLinkSchema,
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

export const pushRegistrationSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z
    .string()
    .regex(/^[\w:-]{1,1024}$/, 'A push token is 1 to 1024 letters, digits, :, - or _.'),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
