import { z } from 'zod';
import { isoTimeSchema } from './fields';
import { backupProfileSchema } from './records';

export const BACKUP_FORMAT = 'parts-backup';
export const BACKUP_VERSION = 1;

const MAX_VOLUME_COUNT = 1_000;

/** The record arrays of a file, in the order that export writes them. */
export const RECORD_TYPES = [
  'members',
  'groups',
  'relationships',
  'sessions',
  'notes',
] as const;

export const backupFormatSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
});

export const backupVersionSchema = z.object({
  version: z.number().min(0).max(BACKUP_VERSION, 'newerVersion'),
});

const volumeSchema = z
  .object({ index: z.int().min(1), count: z.int().max(MAX_VOLUME_COUNT) })
  .refine(({ index, count }) => index <= count);

const unparsedRecordsSchema = z.array(z.unknown());

/** Leaves the records unparsed, so that import can validate them in batches. */
export const backupFileSchema = z.object({
  exportedAt: isoTimeSchema,
  profile: backupProfileSchema,
  members: unparsedRecordsSchema,
  groups: unparsedRecordsSchema,
  relationships: unparsedRecordsSchema
    .nullish()
    .transform((records) => records ?? []),
  sessions: unparsedRecordsSchema,
  notes: unparsedRecordsSchema,
  volume: volumeSchema
    .nullish()
    .transform((volume) => volume ?? { index: 1, count: 1 }),
});

export type RecordType = (typeof RECORD_TYPES)[number];
export type BackupFile = z.infer<typeof backupFileSchema>;
