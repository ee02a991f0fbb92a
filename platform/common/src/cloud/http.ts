import { z } from 'zod';
import { idSchema } from '../schemas/fields';

export const BACKUPS_PATH = '/backups';
export const OBJECT_CONTENT_TYPE = 'application/octet-stream';

// Lower case, as Node and axios report header names.
export const VERSION_HEADER = 'x-backup-version';
export const CREATED_AT_HEADER = 'x-backup-created-at';

export const backupIdSchema = idSchema;

export const getBackupPath = (backupId: string): string =>
  `${BACKUPS_PATH}/${backupId}`;

/** The JSON body of a successful PUT. */
export const backupMetadataSchema = z.object({
  version: z.int().positive(),
  createdAt: z.iso.datetime(),
  size: z.int().positive(),
});

export type BackupMetadata = z.infer<typeof backupMetadataSchema>;

export const putBackupHeadersSchema = z.object({ etag: z.string().min(1) });

export const getBackupHeadersSchema = putBackupHeadersSchema.extend({
  [VERSION_HEADER]: z.coerce.number().int().positive(),
  [CREATED_AT_HEADER]: z.iso.datetime(),
});
