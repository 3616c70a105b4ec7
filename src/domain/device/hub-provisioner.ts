export interface DiscoveredHub {
  /** The Bluetooth peripheral id to pass to `HubProvisioner.connect`. */
  deviceId: string;
  name: string;
  rssi: number;
}

export interface WifiNetwork {
  ssid: string;
  rssi: number;
  isSecured: boolean;
}

export interface HubIdentity {
  /** Six MAC bytes as lower-case hex. */
  serial: string;
  /** The first 16 bytes of SHA-256 over the hub's secret, as lower-case hex. */
  fingerprint: string;
}

export interface ProvisioningRequest {
  /** The id from `POST /hubs`, or null to change Wi-Fi and keep the hub's current claim. */
  hubId: string | null;
  ssid: string;
  password: string;
}

export type PairingErrorCode =
  | 'permission_denied'
  | 'bluetooth_off'
  | 'location_off'
  | 'encryption_failed'
  | 'not_authorized'
  | 'wifi_join_failed'
  | 'connection_lost';

/** Every `HubProvisioner` and `HubConnection` method rejects with this error. */
export class PairingError extends Error {
  readonly code: PairingErrorCode;

  constructor(code: PairingErrorCode, options?: ErrorOptions) {
    super(`Hub pairing failed with code ${code}`, options);
    this.code = code;
  }
}

/** An encrypted Bluetooth connection to a hub in pairing mode. */
export interface HubConnection {
  /** Resolves once the hub's button has been pressed. */
  waitForAuthorization(): Promise<void>;
  readIdentity(): Promise<HubIdentity>;
  /** The networks that the hub can see, one per SSID, strongest first. */
  scanNetworks(): Promise<WifiNetwork[]>;
  /** Resolves once the hub has joined. After `wifi_join_failed` the connection stays usable. */
  provision(request: ProvisioningRequest): Promise<void>;
  /** Rejects pending calls with `connection_lost`. Idempotent. */
  disconnect(): Promise<void>;
}

export interface HubProvisioner {
  /** Reports hubs in pairing mode, possibly repeatedly, and resolves when `signal` aborts. */
  scanForHubs(onHubFound: (hub: DiscoveredHub) => void, signal: AbortSignal): Promise<void>;
  connect(deviceId: string): Promise<HubConnection>;
}
