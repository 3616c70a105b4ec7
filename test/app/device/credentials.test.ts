import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { Passkey } from 'react-native-passkey';
import { keychainTokenStore } from '../../../src/infrastructure/device/keychain-token-store';
import { passkeyAuthenticator } from '../../../src/infrastructure/device/passkey-authenticator';

jest.mock('react-native-keychain', () => require('./support/keychain-mock'));
jest.mock('react-native-passkey', () => ({ Passkey: { create: jest.fn(), get: jest.fn() } }));

describe('keychain token store', () => {
  beforeEach(() => keychainTokenStore.writeToken('token-1'));

  test('reads the token that was written', async () => {
    expect(await keychainTokenStore.readToken()).toBe('token-1');
  });

  test('reads null after the token is cleared', async () => {
    await keychainTokenStore.clearToken();

    expect(await keychainTokenStore.readToken()).toBeNull();
  });

  test.each([[['token-2', 'token-3']], [[]]])(
    'pending revocations %j outlast the token',
    async tokens => {
      await keychainTokenStore.writePendingRevocations(tokens);
      await keychainTokenStore.clearToken();

      expect(await keychainTokenStore.readPendingRevocations()).toEqual(tokens);
    },
  );

  test('stores the token for this device only', () => {
    const [, , options] = jest.mocked(setGenericPassword).mock.lastCall;

    expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  });

  test('a keystore failure reads as no token and keeps the entry', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.mocked(resetGenericPassword).mockClear();
    jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Decryption failed'));

    expect(await keychainTokenStore.readToken()).toBeNull();
    expect(resetGenericPassword).not.toHaveBeenCalled();
  });
});

describe('passkey authenticator', () => {
  test('adds the required WebAuthn members that the library omits', async () => {
    jest.mocked(Passkey.get).mockResolvedValueOnce({ id: 'AQID', response: { signature: 'BAUG' } });

    expect(await passkeyAuthenticator.getCredential({})).toEqual({
      id: 'AQID',
      rawId: 'AQID',
      type: 'public-key',
      response: { signature: 'BAUG' },
      clientExtensionResults: {},
    });
  });

  test('resolves to null when the user cancels', async () => {
    jest.mocked(Passkey.create).mockRejectedValueOnce({ error: 'UserCancelled', message: '' });

    expect(await passkeyAuthenticator.createCredential({})).toBeNull();
  });

  test('rejects with an Error for any other failure', async () => {
    jest.mocked(Passkey.get).mockRejectedValueOnce({ error: 'NoCredentials', message: 'None' });

    await expect(passkeyAuthenticator.getCredential({})).rejects.toThrow('NoCredentials: None');
  });
});
