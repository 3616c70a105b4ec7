import { DURATIONS_MS, SECOND_MS, type Hub } from '@hearthbeam/contract';
import { ApiError, hasErrorCode } from '../api-error';
import type { DeviceServices } from '../device/device-services';
import {
  PairingError,
  type DiscoveredHub,
  type HubConnection,
  type HubIdentity,
  type PairingErrorCode,
  type WifiNetwork,
} from '../device/hub-provisioner';
import { sleep } from '../sleep';
import type { PairingFailure, PairingState, WifiCredentials } from './pairing-state';

const SCAN_DURATION_MS = 20 * SECOND_MS;
const STATUS_POLL_INTERVAL_MS = SECOND_MS;

export interface PairingOptions extends Pick<DeviceServices, 'permissions' | 'hubProvisioner'> {
  hubsService: {
    createHub(identity: HubIdentity): Promise<Hub>;
    getHub(id: string): Promise<Hub>;
    deleteHub(id: string): Promise<void>;
  };
  /** Set to change this hub's Wi-Fi instead of adding a hub. */
  existingHub?: Hub;
  onStateChange(state: PairingState): void;
  /** The hub or the server refused `sendCredentials`, and the flow is back in the `wifi` phase. */
  onSendError(error: PairingError | ApiError): void;
}

function hasPairingCode(error: unknown, code: PairingErrorCode): error is PairingError {
  return error instanceof PairingError && error.code === code;
}

function toFailure(error: unknown): PairingFailure {
  const code = error instanceof PairingError ? error.code : 'connection_lost';
  return code === 'not_authorized' || code === 'wifi_join_failed' ? 'connection_lost' : code;
}

/** One step's asynchronous work. `setState` does nothing once `signal` has aborted. */
interface Operation {
  signal: AbortSignal;
  setState(state: PairingState): void;
}

/** Pairs a hub over Bluetooth. Each public method aborts the operation in progress. */
export class PairingFlow {
  private readonly options: PairingOptions;
  private controller = new AbortController();
  private connection: HubConnection | undefined;
  private networks: WifiNetwork[] = [];
  /** The server's record of the hub from just before it was sent the credentials. */
  private hub: Hub | undefined;

  constructor(options: PairingOptions) {
    this.options = options;
  }

  /** Stops the scan, closes the connection and deletes an unfinished pairing on the server. */
  releaseResources(): void {
    this.controller.abort();
    this.closeConnection();
    if (this.hub) void this.deleteUnfinishedPairing(this.hub);
    this.hub = undefined;
  }

  returnToStart(): void {
    this.releaseResources();
    this.options.onStateChange({ phase: 'permission' });
  }

  scanForHubs(): void {
    this.releaseResources();
    this.runOperation(async ({ signal, setState }) => {
      const isGranted = await this.options.permissions.requestPairingPermissions();
      if (!isGranted) throw new PairingError('permission_denied');
      if (signal.aborted) return;

      // Insertion order keeps the rows still while their signal strengths change.
      const hubs = new Map<string, DiscoveredHub>();
      const scan = new AbortController();
      void sleep(SCAN_DURATION_MS, signal).then(() => scan.abort());
      setState({ phase: 'scanning', hubs: [], isScanning: true });
      await this.options.hubProvisioner.scanForHubs(hub => {
        hubs.set(hub.deviceId, hub);
        setState({ phase: 'scanning', hubs: [...hubs.values()], isScanning: true });
      }, scan.signal);

      if (hubs.size === 0) setState({ phase: 'failed', failure: 'no_hub_found' });
      else setState({ phase: 'scanning', hubs: [...hubs.values()], isScanning: false });
    });
  }

  connectToHub(deviceId: string): void {
    const { hubProvisioner, existingHub } = this.options;
    this.runOperation(async operation => {
      const { signal, setState } = operation;
      setState({ phase: 'connecting' });
      const connection = await hubProvisioner.connect(deviceId);
      if (signal.aborted) return connection.disconnect();
      this.connection = connection;

      if (existingHub && (await connection.readIdentity()).serial !== existingHub.serial) {
        setState({ phase: 'failed', failure: 'different_hub' });
        return connection.disconnect();
      }
      setState({ phase: 'authorizing', isRenewal: false });
      await connection.waitForAuthorization();
      await this.loadNetworks(operation, connection);
    });
  }

  rescanNetworks(): void {
    this.runOperation(operation => this.loadNetworks(operation, this.requireConnection()));
  }

  sendCredentials({ ssid, password }: WifiCredentials): void {
    this.runOperation(async operation => {
      const { signal, setState } = operation;
      const connection = this.requireConnection();
      try {
        await runAuthorized(operation, connection, async () => {
          setState({ phase: 'sending', ssid });
          const { id } = await this.registerHub(operation, connection);
          const hubId = this.options.existingHub ? null : id;
          await connection.provision({ hubId, ssid, password });
        });
      } catch (error) {
        if (signal.aborted) return;
        if (error instanceof ApiError || hasPairingCode(error, 'wifi_join_failed')) {
          setState({ phase: 'wifi', networks: this.networks });
          return this.options.onSendError(error);
        }
        // A hub reboots just after joining, so it may have joined although the link dropped.
        setState({ phase: 'failed', failure: toFailure(error) });
        return this.pollUntilOnline(operation);
      }
      if (!signal.aborted) this.waitUntilOnline();
    });
  }

  /** Polling continues after the timeout, so a hub that connects late still completes the flow. */
  waitUntilOnline(): void {
    this.closeConnection();
    this.runOperation(async operation => {
      const timeoutMs = DURATIONS_MS.hubOnlineTimeout;
      operation.setState({ phase: 'waiting', deadlineMs: Date.now() + timeoutMs });
      const timer = setTimeout(() => operation.setState({ phase: 'timedOut' }), timeoutMs);
      await this.pollUntilOnline(operation);
      clearTimeout(timer);
    });
  }

  private runOperation(work: (operation: Operation) => Promise<void>): void {
    this.controller.abort();
    this.controller = new AbortController();
    const { signal } = this.controller;
    const setState = (state: PairingState): void => {
      if (!signal.aborted) this.options.onStateChange(state);
    };
    work({ signal, setState }).catch((error: unknown) =>
      setState({ phase: 'failed', failure: toFailure(error) }),
    );
  }

  private async loadNetworks(operation: Operation, connection: HubConnection): Promise<void> {
    this.networks = await runAuthorized(operation, connection, () => {
      operation.setState({ phase: 'wifi', networks: null });
      return connection.scanNetworks();
    });
    operation.setState({ phase: 'wifi', networks: this.networks });
  }

  /** The fingerprint changes with each connection, so the identity is read for every attempt. */
  private async registerHub({ signal }: Operation, connection: HubConnection): Promise<Hub> {
    const { hubsService, existingHub } = this.options;
    const hub = existingHub
      ? await hubsService.getHub(existingHub.id)
      : await hubsService.createHub(await connection.readIdentity());
    if (signal.aborted) {
      void this.deleteUnfinishedPairing(hub);
      throw new PairingError('connection_lost');
    }
    this.hub = hub;
    return hub;
  }

  private async pollUntilOnline({ signal, setState }: Operation): Promise<void> {
    const previous = this.hub;
    while (previous && !signal.aborted) {
      try {
        const hub = await this.options.hubsService.getHub(previous.id);
        // A hub that is changing Wi-Fi still counts as online until its last heartbeat expires.
        if (hub.status === 'online' && hub.lastSeenAt !== previous.lastSeenAt) {
          this.hub = hub;
          return setState({ phase: 'online', hub });
        }
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          return setState({ phase: 'failed', failure: 'pairing_expired' });
        }
      }
      await sleep(STATUS_POLL_INTERVAL_MS, signal);
    }
  }

  private async deleteUnfinishedPairing({ id, status }: Hub): Promise<void> {
    if (status !== 'pairing') return;
    const { hubsService } = this.options;
    try {
      if ((await hubsService.getHub(id)).status === 'pairing') await hubsService.deleteHub(id);
    } catch {
      // The server expires a pairing that could not be deleted.
    }
  }

  private requireConnection(): HubConnection {
    if (!this.connection) throw new PairingError('connection_lost');
    return this.connection;
  }

  private closeConnection(): void {
    void this.connection?.disconnect();
    this.connection = undefined;
  }
}

/** Repeats `request` after a new press of the hub's button whenever the authorization has expired. */
async function runAuthorized<Result>(
  { setState }: Operation,
  connection: HubConnection,
  request: () => Promise<Result>,
): Promise<Result> {
  for (;;) {
    try {
      return await request();
    } catch (error) {
      if (!hasPairingCode(error, 'not_authorized')) throw error;
      setState({ phase: 'authorizing', isRenewal: true });
      await connection.waitForAuthorization();
    }
  }
}
