import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emailSchema, nameSchema, signInCodeSchema, wifiCredentialsSchema } from '../src';

test('whitespace in a name is normalized', () => {
  expect(nameSchema.parse(' Living\u00a0 room\r\n')).toBe('Living room');
});

test('a name of 40 code points is accepted', () => {
  expect(nameSchema.safeParse('🏠'.repeat(40)).success).toBe(true);
});

test.each(['', '   ', 'x'.repeat(41), 'a\u0000b', 'a\ud800'])('the name %j is refused', name => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});

test('a name of only invisible characters is refused as empty', () => {
  expect(nameSchema.safeParse('\u200b \u200e').error?.issues[0].message).toBe('Enter a name.');
});

test('normalizing a name twice changes nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 5 }), text => {
      const name = nameSchema.parse(`a${text}`);
      expect(nameSchema.parse(name)).toBe(name);
    }),
  );
});

test.each([' Name@Example.COM\n', 'ｎａｍｅ＠example.com'])(
  'the address %j is normalized',
  email => {
    expect(emailSchema.parse(email)).toBe('name@example.com');
  },
);

test.each(['\u202aname@example.com\u202c', 'name@example.com \u200b'])(
  'the invisible format characters of the pasted address %j are removed',
  email => {
    expect(emailSchema.parse(email)).toBe('name@example.com');
  },
);

test('a typographic apostrophe in an address becomes a plain one', () => {
  expect(emailSchema.parse('o’brien@example.com')).toBe("o'brien@example.com");
});

test.each(['r&d@example.com', 'name@example.xn--p1ai'])('the address %j is accepted', email => {
  expect(emailSchema.parse(email)).toBe(email);
});

test.each([
  'name',
  'name@example',
  'a..b@example.com',
  'a@b.com, c@d.com',
  'a@b.com\r\nBcc: c@d.com',
])('the address %j is refused', email => {
  expect(emailSchema.safeParse(email).error.issues[0].message).toBe(
    'Enter a valid e-mail address.',
  );
});

test.each(['012 345', '012-345\n', '０１２３４５'])('the sign-in code %j is normalized', code => {
  expect(signInCodeSchema.parse(code)).toBe('012345');
});

test.each([
  [0, true],
  [7, false],
  [8, true],
  [63, true],
  [64, false],
])('a Wi-Fi password of %i characters is valid: %s', (length, expected) => {
  expect(
    wifiCredentialsSchema.safeParse({ ssid: 'Home', password: 'x'.repeat(length) }).success,
  ).toBe(expected);
});

test('a network name is limited to 32 bytes', () => {
  expect(wifiCredentialsSchema.safeParse({ ssid: '家'.repeat(11), password: '' }).success).toBe(
    false,
  );
});
