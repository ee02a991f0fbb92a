import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * The file is unlinked before use, so the operating system reclaims it even
 * when the process is killed.
 */
export const runWithTemporaryFile = async <Result>(
  callback: (file: FileHandle) => Promise<Result>,
): Promise<Result> => {
  const path = join(tmpdir(), `withal-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    return await callback(file);
  } finally {
    await file.close();
  }
};
