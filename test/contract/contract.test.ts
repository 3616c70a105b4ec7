import { routes } from '@hearthbeam/contract';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { ApiClient } from '../../dev/api-client';
import { defineAccountTests } from './suites/account';
import { defineCodeTests } from './suites/codes';
import { defineCommandTests } from './suites/commands';
import { defineDeviceTests } from './suites/devices';
import { defineMissionTests } from './suites/missions';
import { defineSceneTests } from './suites/scenes';
import { defineScheduleTests } from './suites/schedules';
import { defineSharingTests } from './suites/sharing';
import { setUpFakeBackend } from './support/fake-backend';
import { setUpServerBackend } from './support/server-backend';

const callSpy = vi.spyOn(ApiClient.prototype, 'call');

// The suites share one file so that they share one server and database.
describe.each([
  ['fake', setUpFakeBackend],
  ['server', setUpServerBackend],
])('%s', (_name, setUpBackend) => {
  const backend = setUpBackend();
  beforeAll(() => void callSpy.mockClear());

  describe('account', () => defineAccountTests(backend));
  describe('devices', () => defineDeviceTests(backend));
  describe('codes', () => defineCodeTests(backend));
  describe('commands', () => defineCommandTests(backend));
  describe('scenes', () => defineSceneTests(backend));
  describe('schedules', () => defineScheduleTests(backend));
  describe('sharing', () => defineSharingTests(backend));
  describe('missions', () => defineMissionTests(backend));

  test('the preceding tests called every route', () => {
    const calledRoutes = new Set(callSpy.mock.calls.map(([route]) => route));
    const uncalledRoutes = Object.entries(routes).filter(([, route]) => !calledRoutes.has(route));

    expect(uncalledRoutes.map(([name]) => name)).toEqual([]);
  });
});
