import { and, eq, sql } from 'drizzle-orm';
import type { FileHandle } from 'node:fs/promises';
import { backupChunks, type BackupObject, type Transaction } from '../database';

const CHUNK_BYTES = 1_000_000;

// pg receives results as text. Base64 takes about 40% less CPU time to receive
// and decode than the default hex encoding of bytea.
const base64Data = sql<string>`encode(${backupChunks.data}, 'base64')`;

/** Replaces the object's chunks with the content of file. */
export const replaceChunks = async (
  transaction: Transaction,
  object: BackupObject,
  file: FileHandle,
): Promise<void> => {
  await transaction
    .delete(backupChunks)
    .where(eq(backupChunks.objectName, object.name));

  const chunkCount = Math.ceil(object.size / CHUNK_BYTES);
  const buffer = Buffer.alloc(Math.min(object.size, CHUNK_BYTES));
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    const position = chunkIndex * CHUNK_BYTES;
    const { bytesRead } = await file.read({ buffer, position });
    await transaction.insert(backupChunks).values({
      objectName: object.name,
      chunkIndex,
      data: buffer.subarray(0, bytesRead),
    });
  }
};

/** Appends the object's body to file, with one chunk in memory at a time. */
export const copyChunksToFile = async (
  transaction: Transaction,
  object: BackupObject,
  file: FileHandle,
): Promise<void> => {
  let byteCount = 0;
  for (let chunkIndex = 0; byteCount < object.size; chunkIndex += 1) {
    const [chunk] = await transaction
      .select({ base64Data })
      .from(backupChunks)
      .where(
        and(
          eq(backupChunks.objectName, object.name),
          eq(backupChunks.chunkIndex, chunkIndex),
        ),
      );
    if (!chunk) {
      throw new Error(
        `chunk ${chunkIndex} of an object of ${object.size} bytes is missing`,
      );
    }
    const data = Buffer.from(chunk.base64Data, 'base64');
    await file.appendFile(data);
    byteCount += data.length;
  }
};
