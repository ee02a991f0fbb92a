import { fromBase64 } from '@exodus/bytes/base64.js';
import type {
  BackupGroup,
  BackupMember,
  BackupNote,
  BackupRelationship,
  BackupSession,
} from '@withal/common/backup';
import {
  getPurgeAt,
  insertRows,
  splitIntoBatches,
  toSqlBoolean,
  type Tables,
  type Transaction,
} from '../../database';
import { writeAvatarFile } from '../../members';
import { getNoteSearchText } from '../../notes';
import type { CoreContext } from '../../services';
import { listOpenSessions } from '../../sessions';
import { getTotalRecordCount, type BackupRecords } from '../backup';
import { getIds } from '../links';
import { createProgressCounter, type ProgressOptions } from '../progress';
import { upsertBatch } from './upsertBatch';

type ImportScope = {
  context: CoreContext;
  transaction: Transaction;
  importedAt: number;
};

type BatchWriter<Item> = (scope: ImportScope, batch: Item[]) => Promise<void>;

/** Retention runs from the deletion or from the import, whichever is later. */
const getImportedPurgeAt = (
  deletedAt: number | null,
  importedAt: number,
): number | null =>
  deletedAt === null ? null : getPurgeAt(Math.max(deletedAt, importedAt));

const writeGroups: BatchWriter<BackupGroup> = (
  { transaction, importedAt },
  groups,
) => {
  const rows = groups.map((group) => ({
    ...group,
    isDemo: toSqlBoolean(group.isDemo),
    purgeAt: getImportedPurgeAt(group.archivedAt, importedAt),
  }));
  return upsertBatch(transaction, 'groups', rows);
};

const writeMembers: BatchWriter<BackupMember> = async (
  { context, transaction, importedAt },
  members,
) => {
  const rows: Tables['members'][] = [];
  const links: Tables['memberGroups'][] = [];
  for (const { avatarData, groupIds, ...member } of members) {
    rows.push({
      ...member,
      avatarPath:
        avatarData && (await writeAvatarFile(context, fromBase64(avatarData))),
      isDemo: toSqlBoolean(member.isDemo),
      isDormant: toSqlBoolean(member.isDormant),
      purgeAt: getImportedPurgeAt(member.archivedAt, importedAt),
    });
    for (const groupId of groupIds)
      links.push({ memberId: member.id, groupId });
  }
  await transaction
    .deleteFrom('memberGroups')
    .where('memberId', 'in', [...getIds(members)])
    .execute();
  await upsertBatch(transaction, 'members', rows);
  await insertRows(transaction, 'memberGroups', links);
};

const writeRelationships: BatchWriter<BackupRelationship> = (
  { transaction },
  relationships,
) => {
  const rows = relationships.map((relationship) => ({
    ...relationship,
    isDemo: toSqlBoolean(relationship.isDemo),
  }));
  return upsertBatch(transaction, 'relationships', rows);
};

const writeSessions: BatchWriter<BackupSession> = (
  { transaction, importedAt },
  sessions,
) => {
  const rows = sessions.map((session) => ({
    ...session,
    isDemo: toSqlBoolean(session.isDemo),
    purgeAt: getImportedPurgeAt(session.deletedAt, importedAt),
  }));
  return upsertBatch(transaction, 'sessions', rows);
};

const writeNotes: BatchWriter<BackupNote> = async (
  { transaction, importedAt },
  notes,
) => {
  const rows: Tables['notes'][] = [];
  const tags: Tables['noteMembers'][] = [];
  for (const { memberIds, ...note } of notes) {
    rows.push({
      ...note,
      isDemo: toSqlBoolean(note.isDemo),
      purgeAt: getImportedPurgeAt(note.deletedAt, importedAt),
      searchText: getNoteSearchText(note),
    });
    for (const memberId of memberIds) {
      tags.push({ noteId: note.id, noteAt: note.at, memberId });
    }
  }
  await transaction
    .deleteFrom('noteMembers')
    .where('noteId', 'in', [...getIds(notes)])
    .execute();
  await upsertBatch(transaction, 'notes', rows);
  await insertRows(transaction, 'noteMembers', tags);
};

/**
 * SQLite checks the index of open sessions row by row, so the open rows that
 * `sessions` overwrites must be gone before another row opens.
 */
const deleteOverwrittenOpenSessions = async (
  transaction: Transaction,
  sessions: BackupSession[],
): Promise<void> => {
  const overwrittenIds = getIds(sessions);
  for (const { id } of await listOpenSessions(transaction)) {
    if (!overwrittenIds.has(id)) continue;
    await transaction.deleteFrom('sessions').where('id', '=', id).execute();
  }
};

/** Inserts or updates the records, with their links and avatar files. */
export const writeRecords = async (
  scope: ImportScope,
  records: BackupRecords,
  { onProgress }: ProgressOptions,
): Promise<void> => {
  const advanceProgress = createProgressCounter(
    getTotalRecordCount(records),
    onProgress,
  );
  const writeBatches = async <Item>(
    items: Item[],
    writeBatch: BatchWriter<Item>,
  ): Promise<void> => {
    for (const batch of splitIntoBatches(items)) {
      await writeBatch(scope, batch);
      await advanceProgress(batch.length);
    }
  };

  await writeBatches(records.groups, writeGroups);
  await writeBatches(records.members, writeMembers);
  await writeBatches(records.relationships, writeRelationships);
  await deleteOverwrittenOpenSessions(scope.transaction, records.sessions);
  await writeBatches(records.sessions, writeSessions);
  await writeBatches(records.notes, writeNotes);
};
