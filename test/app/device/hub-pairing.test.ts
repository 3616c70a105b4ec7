import {
  advanceUntilSettled,
  bluetooth,
  DEVICE_ID,
  resetBluetooth,
} from './support/simulated-bluetooth';
import fc from 'fast-check';
import { bluetoothProvisioner } from '../../../src/infrastructure/device/bluetooth/bluetooth-provisioner';
import { AUTHORIZATION_DURATION_MS } from './support/simulated-peripheral';

const REQUEST = { hubId: '000102030405060708090a0b0c0d0eff', ssid: 'Home', password: 'password' };
const LONGEST_CREDENTIALS = { ssid: 'N'.repeat(32), password: 'p'.repeat(63) };

beforeEach(() => {
  jest.useFakeTimers();
  resetBluetooth();
});

function connectToHub() {
  return advanceUntilSettled(bluetoothProvisioner.connect(DEVICE_ID));
}

async function connectAndAuthorize() {
  const connection = await connectToHub();
  bluetooth.hub.pressButton();
  await advanceUntilSettled(connection.waitForAuthorization());
  return connection;
}

async function pairHub(request) {
  const connection = await connectAndAuthorize();
  await advanceUntilSettled(connection.provision(request));
}

async function scanNetworks() {
  const connection = await connectAndAuthorize();
  return advanceUntilSettled(connection.scanNetworks());
}

describe('link encryption', () => {
  test('writes nothing until the link is encrypted', async () => {
    bluetooth.hub.encryptionDelayMs = 20_000;
    await pairHub(REQUEST);

    expect(new Set(bluetooth.hub.writes.map(write => write.isEncrypted))).toEqual(new Set([true]));
  });

  test('disconnects without a write if the link is never encrypted', async () => {
    bluetooth.hub.encryptionDelayMs = Infinity;

    await expect(connectToHub()).rejects.toMatchObject({ code: 'encryption_failed' });
    expect(bluetooth.hub).toMatchObject({ writes: [], isConnected: false });
  });

  test('reports an encryption failure if the hub disconnects during encryption', async () => {
    setTimeout(() => bluetooth.hub.dropLink(), 500);

    await expect(connectToHub()).rejects.toMatchObject({ code: 'encryption_failed' });
  });
});

describe('authorization', () => {
  test('waits for the button press', async () => {
    const connection = await connectToHub();
    const onAuthorized = jest.fn();
    void connection.waitForAuthorization().then(onAuthorized);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(onAuthorized).not.toHaveBeenCalled();

    bluetooth.hub.pressButton();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(onAuthorized).toHaveBeenCalled();
  });

  test('an expired authorization rejects, and a second press recovers on the same connection', async () => {
    const connection = await connectAndAuthorize();
    await jest.advanceTimersByTimeAsync(AUTHORIZATION_DURATION_MS);
    await expect(advanceUntilSettled(connection.provision(REQUEST))).rejects.toMatchObject({
      code: 'not_authorized',
    });

    bluetooth.hub.pressButton();
    await advanceUntilSettled(connection.provision(REQUEST));

    expect(bluetooth.hub.savedSettings).toEqual(REQUEST);
  });

  test.each(['scanNetworks', 'provision'])(
    '%s rejects if the authorization expires midway',
    async method => {
      const connection = await connectToHub();
      bluetooth.hub.pressButton();
      await jest.advanceTimersByTimeAsync(AUTHORIZATION_DURATION_MS - 100);

      await expect(advanceUntilSettled(connection[method](REQUEST))).rejects.toMatchObject({
        code: 'not_authorized',
      });
    },
  );
});

test('reads the serial and fingerprint as lower-case hex with leading zeros', async () => {
  const connection = await connectToHub();

  expect(await advanceUntilSettled(connection.readIdentity())).toEqual({
    serial: '0ab2c300e5f6',
    fingerprint: '00112233445566778899aabbccddeeff',
  });
});

describe('network list', () => {
  test('lists each SSID once, strongest first, across page boundaries', async () => {
    bluetooth.hub.accessPoints = [
      { ssid: 'Home', password: 'password', rssi: -80 },
      { ssid: '我が家のネットワーク', password: 'password', rssi: -60 },
      { ssid: 'Café ☕', password: '', rssi: -70 },
      { ssid: 'Home', password: 'password', rssi: -41 },
    ];

    expect(await scanNetworks()).toEqual([
      { ssid: 'Home', rssi: -41, isSecured: true },
      { ssid: '我が家のネットワーク', rssi: -60, isSecured: true },
      { ssid: 'Café ☕', rssi: -70, isSecured: false },
    ]);
  });

  test('reads a list that ends exactly at a page boundary', async () => {
    bluetooth.hub.accessPoints = [{ ssid: 'N'.repeat(17), password: '', rssi: -50 }];

    expect(await scanNetworks()).toEqual([{ ssid: 'N'.repeat(17), rssi: -50, isSecured: false }]);
  });

  test('omits hidden networks and SSIDs that are not UTF-8', async () => {
    bluetooth.hub.accessPoints.push(
      { ssid: '', password: '', rssi: -30 },
      { ssid: Buffer.from('Café', 'latin1'), password: '', rssi: -30 },
    );

    expect(await scanNetworks()).toMatchObject([{ ssid: 'Home' }]);
  });

  test('waits for a slow scan', async () => {
    bluetooth.hub.scanDurationMs = 10_000;

    expect(await scanNetworks()).toMatchObject([{ ssid: 'Home' }]);
  });

  test('is empty when no network is in range', async () => {
    bluetooth.hub.accessPoints = [];

    expect(await scanNetworks()).toEqual([]);
  });
});

describe('provisioning', () => {
  test('writes the reference Improv frame', async () => {
    await pairHub(REQUEST);

    expect(bluetooth.hub.writes.at(-1).bytes.toString('hex')).toBe(
      '010e04486f6d650870617373776f726417',
    );
  });

  test.each([
    ['a 32-byte SSID and a 63-character password', LONGEST_CREDENTIALS],
    ['non-ASCII credentials', { ssid: '我が家 🏠', password: 'contraseña größer' }],
    ['the credentials of an open network', { ssid: ' Guest ', password: '' }],
  ])('%s arrive whole in 20-byte writes', async (_title, credentials) => {
    bluetooth.hub.accessPoints = [{ ...credentials, rssi: -50 }];
    await pairHub({ ...REQUEST, ...credentials });

    expect(bluetooth.hub.savedSettings).toEqual({ ...REQUEST, ...credentials });
  });

  test('arbitrary valid credentials arrive unchanged', async () => {
    const credentialsArbitrary = fc.record({
      ssid: fc.string({ unit: 'binary', minLength: 1, maxLength: 8 }),
      password: fc.string({ minLength: 8, maxLength: 63, size: 'max' }),
    });
    const property = fc.asyncProperty(credentialsArbitrary, async credentials => {
      jest.clearAllTimers();
      resetBluetooth();
      bluetooth.hub.accessPoints = [{ ...credentials, rssi: -50 }];
      await pairHub({ ...REQUEST, ...credentials });

      expect(bluetooth.hub.savedSettings).toEqual({ ...REQUEST, ...credentials });
    });

    await fc.assert(property, { seed: 1, numRuns: 25 });
  }, 30_000);

  test('writes no claim when only the Wi-Fi network changes', async () => {
    await pairHub({ ...REQUEST, hubId: null });

    expect(bluetooth.hub.writes.map(write => write.name)).not.toContain('claim');
  });

  test('a wrong password rejects, and the right one succeeds on the same connection', async () => {
    const connection = await connectAndAuthorize();
    const firstAttempt = connection.provision({ ...REQUEST, password: 'incorrect' });
    await expect(advanceUntilSettled(firstAttempt)).rejects.toMatchObject({
      code: 'wifi_join_failed',
    });

    await advanceUntilSettled(connection.provision(REQUEST));

    expect(bluetooth.hub.savedSettings).toEqual(REQUEST);
  });
});

describe('link loss', () => {
  test.each([1, 2, 3, 4])(
    'pairing succeeds after the link dropped at chunk %i of a frame',
    async chunkCount => {
      let receivedChunkCount = 0;
      bluetooth.hub.onWrite = name => {
        if (name === 'command' && ++receivedChunkCount === chunkCount) {
          bluetooth.hub.dropLink();
        }
      };
      await expect(pairHub({ ...REQUEST, ...LONGEST_CREDENTIALS })).rejects.toMatchObject({
        code: 'connection_lost',
      });

      await pairHub(REQUEST);

      expect(bluetooth.hub.savedSettings).toEqual(REQUEST);
    },
  );

  test('a link lost while the hub is joining is not reported as success', async () => {
    const connection = await connectAndAuthorize();
    setTimeout(() => bluetooth.hub.dropLink(), 1_500);

    await expect(advanceUntilSettled(connection.provision(REQUEST))).rejects.toMatchObject({
      code: 'connection_lost',
    });
  });

  test('disconnect rejects a pending call', async () => {
    const connection = await connectToHub();
    const authorization = connection.waitForAuthorization();
    void connection.disconnect();

    await expect(authorization).rejects.toMatchObject({ code: 'connection_lost' });
  });

  test('disconnect is idempotent', async () => {
    const connection = await connectToHub();
    const dropLink = jest.spyOn(bluetooth.hub, 'dropLink');
    await connection.disconnect();
    await connection.disconnect();

    expect(dropLink).toHaveBeenCalledTimes(1);
  });
});
