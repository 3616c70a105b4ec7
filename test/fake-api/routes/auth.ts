import {
  DURATIONS_MS,
  getDefaultDisplayName,
  type SignInResult,
  type User,
} from '@hearthbeam/contract';
import { findTimeZone } from '@hearthbeam/contract/next-run';
import { customAlphabet, nanoid } from 'nanoid';
import { ApiError } from '../../../server/src/http/api-error';
import { requireRow } from '../access';
import type { Handlers } from '../handler';
import type { FakeState } from '../state';

const generateSignInCode = customAlphabet('0123456789', 6);

function createUser(state: FakeState, email: string, timeZone: string): User {
  const user = {
    id: nanoid(),
    email,
    displayName: getDefaultDisplayName(email),
    timeZone: findTimeZone(timeZone) ?? 'UTC',
    missionOptIn: false,
    noticeSettings: { missions: true, schedules: true, invitations: true },
    createdAt: state.getTimestamp(),
  };
  state.users.push(user);
  state.homes.push({ id: nanoid(), ownerId: user.id, name: 'My home' });
  return user;
}

function createSession(state: FakeState, user: User, deviceName: string): SignInResult {
  const token = nanoid();
  const createdAt = state.getTimestamp();
  state.sessions.push({ id: nanoid(), user, token, deviceName, createdAt, lastUsedAt: createdAt });
  return { token, user };
}

export function signInVerifiedEmail(
  state: FakeState,
  { email, timeZone, deviceName }: Record<'email' | 'timeZone' | 'deviceName', string>,
): SignInResult {
  const existingUser = state.users.find(user => user.email === email);
  return createSession(state, existingUser ?? createUser(state, email, timeZone), deviceName);
}

export const authHandlers = {
  requestSignInCode({ state, body }) {
    state.signInCodesByEmail.set(body.email, {
      code: generateSignInCode(),
      expiresAt: state.getTimestamp(DURATIONS_MS.signInCodeLifetime),
    });
    return {};
  },

  verifySignInCode({ state, body }) {
    const entry = state.signInCodesByEmail.get(body.email);
    if (entry?.code !== body.code || state.hasPassed(entry.expiresAt)) {
      throw new ApiError('invalid_code', 'That code is wrong or has expired.', 'code');
    }
    state.signInCodesByEmail.delete(body.email);
    return signInVerifiedEmail(state, body);
  },

  createSignInChallenge: () => ({ challengeId: nanoid(), options: { challenge: nanoid() } }),

  verifyPasskey({ state, body }) {
    const passkey = state.passkeys.find(({ credentialId }) => credentialId === body.credential.id);
    if (!passkey)
      throw new ApiError('invalid_passkey', 'That passkey is not linked to an account.');
    passkey.lastUsedAt = state.getTimestamp();
    return createSession(state, passkey.user, body.deviceName);
  },

  signOut({ state, session }) {
    state.sessions = state.sessions.filter(other => other !== session);
    return {};
  },

  listSessions: ({ state, user, session: currentSession }) => ({
    sessions: state.sessions
      .filter(session => session.user === user)
      .map(session => ({ ...session, current: session === currentSession })),
  }),

  deleteSession({ state, user, params }) {
    const session = requireRow(state.sessions, row => row.user === user && row.id === params.id);
    state.sessions = state.sessions.filter(other => other !== session);
    return {};
  },

  listPasskeys: ({ state, user }) => ({
    passkeys: state.passkeys.filter(passkey => passkey.user === user),
  }),

  createEnrolmentChallenge: ({ user }) => ({
    challengeId: nanoid(),
    options: { challenge: nanoid(), user: { id: user.id, name: user.email } },
  }),

  createPasskey({ state, user, body }) {
    const passkey = {
      id: nanoid(),
      user,
      credentialId: body.credential.id,
      name: body.deviceName,
      createdAt: state.getTimestamp(),
      lastUsedAt: null,
    };
    state.passkeys.push(passkey);
    return passkey;
  },

  deletePasskey({ state, user, params }) {
    const passkey = requireRow(state.passkeys, row => row.user === user && row.id === params.id);
    state.passkeys = state.passkeys.filter(other => other !== passkey);
    return {};
  },
} satisfies Partial<Handlers>;
