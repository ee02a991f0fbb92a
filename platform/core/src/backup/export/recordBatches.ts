import { toBase64 } from '@exodus/bytes/base64.js';
import { avatarDataSchema, type RecordType } from '@withal/common/backup';
import { splitIntoBatches } from '../../database';
import { getAvatarDirectory } from '../../members';
import type { FileEntry, FileStore } from '../../services';
import {
  toFileGroup,
  toFileMember,
  toFileNote,
  toFileRelationship,
  toFileSession,
} from './fileRecords';
import type { Snapshot } from './snapshot';

export type RecordBatch = { recordType: RecordType; records: object[] };

/**
 * Returns null for a file that is missing or not a JPEG, as after a power
 * loss. Such a file must neither block the export nor make it invalid.
 */
const readAvatarData = async (
  fileStore: FileStore,
  file: FileEntry | undefined,
): Promise<string | null> => {
  if (!file) return null;
  const base64 = toBase64(await fileStore.readFile(file.path));
  return avatarDataSchema.safeParse(base64).data ?? null;
};

const convertRows = function* <Row>(
  recordType: RecordType,
  rows: Row[],
  toFileRecord: (row: Row) => object,
): Generator<RecordBatch> {
  for (const batch of splitIntoBatches(rows)) {
    yield { recordType, records: batch.map(toFileRecord) };
  }
};

/**
 * Yields the file's records in RECORD_TYPES order. Every batch fits into an
 * empty volume: 500 notes of the maximum length encode to about 30 MB.
 */
export const generateRecordBatches = async function* (
  fileStore: FileStore,
  snapshot: Snapshot,
): AsyncGenerator<RecordBatch> {
  const avatarFiles = await fileStore.listDirectory(
    getAvatarDirectory(fileStore),
  );
  // One member per batch keeps a single avatar in memory.
  for (const member of snapshot.members) {
    const avatarData = await readAvatarData(
      fileStore,
      avatarFiles.find(({ name }) => name === member.avatarPath),
    );
    yield {
      recordType: 'members',
      records: [toFileMember(member, avatarData)],
    };
  }
  yield* convertRows('groups', snapshot.groups, toFileGroup);
  yield* convertRows(
    'relationships',
    snapshot.relationships,
    toFileRelationship,
  );
  yield* convertRows('sessions', snapshot.sessions, toFileSession);
  yield* convertRows('notes', snapshot.notes, toFileNote);
};
