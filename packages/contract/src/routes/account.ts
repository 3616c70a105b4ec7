import { z } from 'zod';
import { userSchema } from '../schemas/account';
import { emptySchema, idSchema, nameSchema, timeZoneSchema } from '../schemas/common';
import { noticeSchema, noticeTopicSchema, pushRegistrationSchema } from '../schemas/notices';
import type { Route } from './route';

export const accountRoutes = {
  getAccount: {
    method: 'GET',
    path: '/account',
    summary: 'Get the signed-in user',
    response: userSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/account',
    summary: 'Change the display name, home time zone or notification settings',
    body: z
      .object({
        displayName: nameSchema,
        timeZone: timeZoneSchema,
        noticeSettings: z.partialRecord(noticeTopicSchema, z.boolean()),
      })
      .partial(),
    response: userSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the account and everything in it',
    body: z.object({
      confirmation: z
        .string()
        .trim()
        .regex(/^DELETE$/, 'Type DELETE in capital letters.'),
    }),
    response: emptySchema,
  },
  registerPushToken: {
    method: 'PUT',
    path: '/push-token',
    summary: "Store this session's push token",
    body: pushRegistrationSchema,
    response: emptySchema,
  },
  listNotices: {
    method: 'GET',
    path: '/notices',
    summary: 'List the latest 100 notices, newest first',
    response: z.object({ notices: z.array(noticeSchema) }),
  },
  markNoticesRead: {
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark notices as read',
    body: z.object({ ids: z.array(idSchema).max(100) }),
    response: emptySchema,
  },
} as const satisfies Record<string, Route>;
