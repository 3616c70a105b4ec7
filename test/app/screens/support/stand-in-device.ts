import { EventEmitter } from 'node:events';
import type { Notice, NoticeLink } from '@hearthbeam/contract';
import type { DeviceServices } from '../../../../src/domain/device/device-services';
import type { HubProvisioner } from '../../../../src/domain/device/hub-provisioner';
import type { FakeApi } from '../../../fake-api/fake-api';

export const API_URL = 'https://api.invalid';
export const DISCOVERED_HUB_NAME = 'Hearthbeam ABCD';
export const DISCOVERED_HUB_IDENTITY = { serial: '00112233abcd', fingerprint: 'f'.repeat(32) };
export const WIFI_SSID = 'Home Wi-Fi';

/** From receiving its Wi-Fi credentials until the hub is online. */
export const HUB_ONLINE_DELAY_MS = 5000;

function createHubProvisioner(api: FakeApi): HubProvisioner {
  return {
    scanForHubs(onHubFound, signal) {
      onHubFound({ deviceId: 'peripheral', name: DISCOVERED_HUB_NAME, rssi: -50 });
      return new Promise(resolve => signal.addEventListener('abort', () => resolve()));
    },
    connect: async () => ({
      waitForAuthorization: async () => undefined,
      readIdentity: async () => DISCOVERED_HUB_IDENTITY,
      scanNetworks: async () => [{ ssid: WIFI_SSID, rssi: -40, isSecured: true }],
      async provision({ hubId }) {
        if (hubId === null) return;
        setTimeout(() => api.setHubConditions(hubId, { status: 'online' }), HUB_ONLINE_DELAY_MS);
      },
      disconnect: async () => undefined,
    }),
  };
}

/** A phone that grants every permission and has one hub in Bluetooth range. */
export class StandInDevice {
  storedToken: string | null = null;
  pendingRevocations: string[] = [];
  hasPushPermission = true;
  readonly services: DeviceServices;

  private isOnline = true;
  private readonly events = new EventEmitter();

  constructor(api: FakeApi) {
    this.services = {
      apiUrl: API_URL,
      deviceName: 'Phone',
      tokenStore: {
        readToken: async () => this.storedToken,
        writeToken: async token => {
          this.storedToken = token;
        },
        clearToken: async () => {
          this.storedToken = null;
        },
        readPendingRevocations: async () => this.pendingRevocations,
        writePendingRevocations: async tokens => {
          this.pendingRevocations = tokens;
        },
      },
      connectivity: {
        subscribe: listener => {
          listener(this.isOnline);
          return this.subscribe('connectivity', listener);
        },
      },
      permissions: {
        requestPairingPermissions: async () => true,
        openAppSettings: async () => undefined,
      },
      hubProvisioner: createHubProvisioner(api),
      passkeys: {
        isSupported: () => true,
        createCredential: async () => ({ id: 'credential' }),
        getCredential: async () => ({ id: 'credential' }),
      },
      push: {
        requestPermission: async () => this.hasPushPermission,
        hasPermission: async () => this.hasPushPermission,
        subscribeToToken: () => () => undefined,
        subscribeToTaps: listener =>
          this.subscribe<Notice>('notificationTap', ({ link, id }) => listener(link, id)),
        displayNotice: async () => undefined,
        clearNotifications: jest.fn(async () => undefined),
      },
    };
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.events.emit('connectivity', isOnline);
  }

  tapNotification(link: NoticeLink, id = 'notice') {
    this.events.emit('notificationTap', { link, id });
  }

  private subscribe<Value>(eventName: string, listener: (value: Value) => void) {
    this.events.on(eventName, listener);
    return () => void this.events.off(eventName, listener);
  }
}
