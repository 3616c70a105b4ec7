import { z } from 'zod';
import {
  passkeySchema,
  sessionSchema,
  signInCodeSchema,
  signInResultSchema,
} from '../schemas/account';
import { emailSchema, emptySchema, idSchema, nameSchema, timeZoneSchema } from '../schemas/common';
import type { Route } from './route';

const deviceNameSchema = nameSchema.default('Phone');
const webAuthnJsonSchema = z.record(z.string(), z.unknown());
const challengeSchema = z.object({ challengeId: idSchema, options: webAuthnJsonSchema });
const challengeAnswerSchema = z.object({
  challengeId: idSchema,
  credential: webAuthnJsonSchema,
  deviceName: deviceNameSchema,
});

export const authRoutes = {
  requestSignInCode: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'E-mail a one-time sign-in code',
    isPublic: true,
    body: z.object({ email: emailSchema }),
    response: emptySchema,
  },
  verifySignInCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Sign in with a code; the first sign-in creates the account and its home',
    isPublic: true,
    body: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      timeZone: timeZoneSchema.default('UTC'),
      deviceName: deviceNameSchema,
    }),
    response: signInResultSchema,
  },
  createSignInChallenge: {
    method: 'POST',
    path: '/auth/passkey/challenge',
    summary: 'Start a passkey sign-in',
    isPublic: true,
    response: challengeSchema,
  },
  verifyPasskey: {
    method: 'POST',
    path: '/auth/passkey/verify',
    summary: 'Sign in with a passkey',
    isPublic: true,
    body: challengeAnswerSchema,
    response: signInResultSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session and remove its push token',
    response: emptySchema,
  },
  listSessions: {
    method: 'GET',
    path: '/sessions',
    summary: 'List signed-in devices',
    response: z.object({ sessions: z.array(sessionSchema) }),
  },
  deleteSession: {
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'Sign out one device',
    response: emptySchema,
  },
  listPasskeys: {
    method: 'GET',
    path: '/passkeys',
    summary: 'List passkeys',
    response: z.object({ passkeys: z.array(passkeySchema) }),
  },
  createEnrolmentChallenge: {
    method: 'POST',
    path: '/passkeys/challenge',
    summary: 'Start adding a passkey',
    response: challengeSchema,
  },
  createPasskey: {
    method: 'POST',
    path: '/passkeys',
    summary: 'Add a passkey',
    body: challengeAnswerSchema,
    response: passkeySchema,
  },
  deletePasskey: {
    method: 'DELETE',
    path: '/passkeys/:id',
    summary: 'Remove a passkey',
    response: emptySchema,
  },
} as const satisfies Record<string, Route>;
