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

/** One line of text with normalized whitespace. The length limit counts code points. */
export const nameSchema = z
  .string('Enter a name.')
  .overwrite(text => text.replace(/\s+/g, ' ').trim().normalize())
  .min(1, 'Enter a name.')
  .refine(
    text => [...text].length <= LIMITS.nameLength,
    `Use ${LIMITS.nameLength} characters or fewer.`,
  )
  .refine(text => !UNSTORABLE_CHARACTER.test(text), 'Remove the invisible control characters.');

const INVALID_EMAIL = 'Enter a valid e-mail address.';

export const emailSchema = z
  .string(INVALID_EMAIL)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, { error: INVALID_EMAIL, abort: true })
  .check(z.email(INVALID_EMAIL));

/** The shape of an IANA zone name. The server checks that the zone exists. */
export const timeZoneSchema = z
  .string()
  .trim()
  .regex(/^[\w+/-]{1,64}$/, 'Choose a time zone.');
