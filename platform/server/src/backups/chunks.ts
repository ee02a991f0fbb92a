import { and, eq, sql } from 'drizzle-orm';
import type { FileHandle } from 'node:fs/promises';
import { backupChunks, type BackupObject, type Transaction } from '../database';

/** Reads locate rows by this size, so changing it requires a migration. */
const CHUNK_BYTES = 1_000_000;

/** A divisor of CHUNK_BYTES. Reading whole chunks raises peak memory. */
const SLICE_BYTES = 250_000;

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

// pg receives results as text. Base64 takes about 40% less CPU time to receive
// and decode than the default hex encoding of bytea.
const findBase64Slice = async (
  transaction: Transaction,
  object: BackupObject,
  position: number,
) => {
  const start = (position % CHUNK_BYTES) + 1;
  const slice = sql`substr(${backupChunks.data}, ${start}, ${SLICE_BYTES})`;
  const [row] = await transaction
    .select({ base64: sql<string>`encode(${slice}, 'base64')` })
    .from(backupChunks)
    .where(
      and(
        eq(backupChunks.objectName, object.name),
        eq(backupChunks.chunkIndex, Math.floor(position / CHUNK_BYTES)),
      ),
    );
  return row?.base64;
};

/** Appends the object's body to file, with one slice in memory at a time. */
export const copyChunksToFile = async (
  transaction: Transaction,
  object: BackupObject,
  file: FileHandle,
): Promise<void> => {
  for (let position = 0; position < object.size; position += SLICE_BYTES) {
    const base64 = await findBase64Slice(transaction, object, position);
    if (!base64) {
      throw new Error(
        `no chunk holds position ${position} of an object of ${object.size} bytes`,
      );
    }
    await file.appendFile(base64, 'base64');
  }
};
