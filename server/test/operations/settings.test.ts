import { describe, expect, test } from 'vitest';
import { parseSettings } from '../../src';
import { getSmtpTlsOptions } from '../../src/mail/mailer';

const REQUIRED = {
  DATABASE_URL: 'postgresql://localhost/hearthbeam',
  SMTP_URL: 'smtp://mail.example.com',
  MAIL_FROM: 'Hearthbeam <hello@example.com>',
};

const parseOverrides = (overrides: Record<string, string>) =>
  parseSettings({ ...REQUIRED, ...overrides });

test('one message lists every missing, malformed and dependent setting, and quotes no value', () => {
  expect(() =>
    parseSettings({
      SMTP_URL: 'user:secret@mail',
      HTTP_PORT: 'http',
      HUB_HOST: '0.0.0.0',
      APNS_KEY_ID: 'KEY1234567',
    }),
  ).toThrow(
    new Error(
      [
        'Invalid settings:',
        'DATABASE_URL is required',
        'SMTP_URL must be an smtp:// or smtps:// URL',
        'MAIL_FROM is required',
        'HTTP_PORT must be a port number from 0 to 65535',
        'APNS_KEY_FILE is required when APNS_KEY_ID is set',
        'HUB_TLS_CERT_FILE and HUB_TLS_KEY_FILE are required unless HUB_HOST is loopback',
      ].join('\n  '),
    ),
  );
});

test('a blank variable is unset', () => {
  expect(parseOverrides({ HTTP_PORT: '', HUB_HOST: ' ', OPENADR_TOKEN: '\r' })).toEqual(
    parseSettings(REQUIRED),
  );
});

test('spaces, line ends, case and separators are normalized', () => {
  expect(
    parseOverrides({
      HTTP_PORT: ' 8080\r',
      LOG_LEVEL: 'WARN',
      PASSKEY_DOMAIN: 'API.Example.com',
      TRUSTED_PROXIES: '10.0.0.0/8, ::1 ,',
      ANDROID_CERT_FINGERPRINTS: 'ab'.repeat(32),
    }),
  ).toMatchObject({
    HTTP_PORT: 8080,
    LOG_LEVEL: 'warn',
    PASSKEY_DOMAIN: 'api.example.com',
    TRUSTED_PROXIES: ['10.0.0.0/8', '::1'],
    ANDROID_CERT_FINGERPRINTS: [Array(32).fill('AB').join(':')],
  });
});

test.each([
  ['SMTP_URL', 'smtp://'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
  ['PASSKEY_DOMAIN', 'https://example.com'],
  ['CORS_ORIGINS', '*'],
  ['FCM_SERVICE_ACCOUNT_FILE', '/nonexistent.json'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseOverrides({ [name]: value })).toThrow(`${name} must`);
});

describe('hub TLS', () => {
  test.each(['127.0.0.1', '::1', 'localhost'])('is optional on %s', HUB_HOST => {
    expect(parseOverrides({ HUB_HOST })).toMatchObject({ HUB_HOST });
  });

  test.each(['0.0.0.0', '::', '10.0.0.5', '127.0.0.1.example.com'])(
    'is required on %s',
    HUB_HOST => {
      expect(() => parseOverrides({ HUB_HOST })).toThrow('HUB_TLS_CERT_FILE');
    },
  );
});

test.each([
  [{ SMTP_URL: 'smtp://user:password@mail.example.com:587' }, { requireTLS: true }],
  [{ SMTP_URL: 'smtp://relay', SMTP_ALLOW_PLAINTEXT: 'true' }, { requireTLS: false }],
  [{ SMTP_URL: 'smtp://[::1]:25' }, { ignoreTLS: true }],
])('SMTP with %j uses %j', (overrides, expected) => {
  expect(getSmtpTlsOptions(parseOverrides(overrides))).toEqual(expected);
});
