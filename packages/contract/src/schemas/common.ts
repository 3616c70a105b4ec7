import { z } from 'zod';
import { LIMITS } from '../limits';

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,40}$/, 'An id is 1 to 40 letters, digits, - or _.');

export const timestampSchema = z.iso.datetime();

export const emptySchema = z.object({});

/** Control characters and unpaired surrogates, which PostgreSQL rejects in text or JSON. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\u0000-\u001f\u007f\ud800-\udfff]/u;

/** Soft hyphens, zero-width characters and directional marks, which pasted text often carries. */
const FORMAT_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** One line of text with normalized whitespace. The length limit counts code points. */
export const nameSchema = z
  .string('Enter a name.')
  .overwrite(text => text.replace(/\s+/g, ' ').trim().normalize())
  .refine(text => text.replace(FORMAT_CHARACTERS, '').trim() !== '', 'Enter a name.')
  .refine(
    text => [...text].length <= LIMITS.nameLength,
    `Use ${LIMITS.nameLength} characters or fewer.`,
  )
  .refine(text => !UNSTORABLE_CHARACTER.test(text), 'Remove the invisible control characters.');

const INVALID_EMAIL = 'Enter a valid e-mail address.';

/** zod's default pattern refuses `&` in the local part, and Punycode top-level domains. */
const EMAIL_PATTERN =
  /^[\w&'+-]+(?:\.[\w&'+-]+)*@(?:[A-Za-z\d][A-Za-z\d-]*\.)+(?:[A-Za-z]{2,}|xn--[a-z\d-]+)$/;

export const emailSchema = z
  .string(INVALID_EMAIL)
  .normalize('NFKC')
  .overwrite(text => text.replace(FORMAT_CHARACTERS, '').replace(/’/g, "'"))
  .trim()
  .toLowerCase()
  .max(254, { error: INVALID_EMAIL, abort: true })
  .check(z.email({ pattern: EMAIL_PATTERN, error: INVALID_EMAIL }));

/** The shape of an IANA zone name. The server checks that the zone exists. */
export const timeZoneSchema = z
  .string()
  .trim()
  .regex(/^[\w+/-]{1,64}$/, 'Choose a time zone.');
