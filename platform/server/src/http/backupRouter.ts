import {
  backupIdSchema,
  CREATED_AT_HEADER,
  getBackupPath,
  OBJECT_CONTENT_TYPE,
  VERSION_HEADER,
  type BackupMetadata,
} from '@withal/common/cloud';
import { Router, type Request } from 'express';
import { pipeline } from 'node:stream/promises';
import type { Pool } from 'pg';
import { copyBackupToFile, deleteBackup, upsertBackup } from '../backups';
import { HttpError } from './errors';
import { spoolUpload } from './spoolUpload';
import { runWithTemporaryFile } from './temporaryFile';

const BACKUP_ROUTE = getBackupPath(':id');

const parseBackupId = (request: Request): string => {
  const result = backupIdSchema.safeParse(request.params.id);
  if (!result.success) {
    throw new HttpError(400, 'id must be a UUID');
  }
  return result.data;
};

/**
 * Bodies pass through a temporary file in both directions, so the speed of a
 * client has no effect on how long a database connection is in use.
 */
export const createBackupRouter = (pool: Pool, quotaBytes: number): Router => {
  const router = Router();

  router.put(BACKUP_ROUTE, async (request, response) => {
    const backupId = parseBackupId(request);
    const ifMatch = request.get('If-Match');
    const object = await runWithTemporaryFile(async (file) => {
      const size = await spoolUpload(request, file);
      return upsertBackup(pool, { backupId, file, size, ifMatch }, quotaBytes);
    });
    const metadata: BackupMetadata = {
      version: object.version,
      createdAt: object.createdAt.toISOString(),
      size: object.size,
    };
    response.set('ETag', object.etag).json(metadata);
  });

  router.get(BACKUP_ROUTE, async (request, response) => {
    const backupId = parseBackupId(request);
    await runWithTemporaryFile(async (file) => {
      const object = await copyBackupToFile(pool, backupId, file);
      if (!object) {
        throw new HttpError(404, 'no backup has this id');
      }
      response.set({
        'Content-Type': OBJECT_CONTENT_TYPE,
        'Content-Length': object.size,
        ETag: object.etag,
        [VERSION_HEADER]: object.version,
        [CREATED_AT_HEADER]: object.createdAt.toISOString(),
      });
      const body = file.createReadStream({ start: 0, end: object.size - 1 });
      await pipeline(body, response);
    });
  });

  router.delete(BACKUP_ROUTE, async (request, response) => {
    await deleteBackup(pool, parseBackupId(request));
    response.status(204).end();
  });

  return router;
};
