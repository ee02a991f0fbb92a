import { z } from 'zod';
import { idListSchema, timestampSchema } from '../schemas';

// Issue messages are BackupProblem codes.

/** Keeps every member record far below the size limit of one volume. */
export const MAX_AVATAR_BYTES = 15_000_000;

// Outside this range toISOString writes a six-digit year, which is not valid.
const MIN_TIMESTAMP = Date.parse('0000-01-01T00:00:00.000Z');
const MAX_TIMESTAMP = Date.parse('9999-12-31T23:59:59.999Z');

/** The base64 encoding of FF D8 FF, the first bytes of every JPEG. */
const JPEG_BASE64_PREFIX = '/9j/';

const localTimeSchema = z.iso.datetime({ local: true });

const zonedTimeSchema = z.iso.datetime({
  offset: true,
  error: ({ input }) =>
    localTimeSchema.safeParse(input).success
      ? 'missingTimeZone'
      : 'invalidTime',
});

/** Databases and strftime write a space for the T, and an offset as +0100. */
const normalizeTimeText = (text: string): string =>
  text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

/** Parses an ISO 8601 time with a zone to epoch milliseconds. */
export const isoTimeSchema = z
  .string('invalidTime')
  .overwrite(normalizeTimeText)
  .check(zonedTimeSchema)
  .transform((text) => Date.parse(text))
  .pipe(
    timestampSchema
      .min(MIN_TIMESTAMP, 'invalidTime')
      .max(MAX_TIMESTAMP, 'invalidTime'),
  );

export const optionalIsoTimeSchema = isoTimeSchema.nullable().default(null);

export const optionalBooleanSchema = z
  .boolean()
  .nullish()
  .transform((value) => value ?? false);

export const optionalIdListSchema = idListSchema
  .nullish()
  .transform((ids) => ids ?? []);

export const avatarDataSchema = z
  .string()
  .max((MAX_AVATAR_BYTES / 3) * 4, { error: 'avatarTooLarge', abort: true })
  .startsWith(JPEG_BASE64_PREFIX, { error: 'avatarNotJpeg', abort: true })
  .check(z.base64('avatarNotJpeg'));
