import type {
  BackupMember,
  BackupProfile,
  RecordType,
} from '@withal/common/backup';
import type { Transaction } from '../../database';
import { listMembers } from '../../members';
import { findProfile } from '../../profile';
import { toSession } from '../../sessions';
import type { Backup, BackupRecords } from '../backup';
import { getUpdatedAtById, listRows } from '../queries';
import { reconcileSessions } from './reconcileSessions';

export type ImportSummary = {
  addedCount: number;
  /** Local records, the profile included, that a newer version replaces. */
  updatedCount: number;
  /** Sessions that became part of an overlapping one of the same member. */
  coalescedSessionCount: number;
};

/** The records to insert or update. */
export type MergePlan = BackupRecords & {
  /** Null keeps the local profile. */
  profile: BackupProfile | null;
  tiedRecords: Pick<BackupRecords, 'members' | 'notes'>;
  /** The ids of the records that this device does not have. */
  addedIds: Set<string>;
  summary: ImportSummary;
};

/** A later element of members overrides an earlier one with the same id. */
const getInactiveSinceByMemberId = (
  members: Omit<BackupMember, 'avatarData'>[],
): Map<string, number> => {
  const inactiveSinceById = new Map<string, number>();
  for (const { id, archivedAt, isDormant, updatedAt } of members) {
    if (archivedAt === null && !isDormant) inactiveSinceById.delete(id);
    else inactiveSinceById.set(id, archivedAt ?? updatedAt);
  }
  return inactiveSinceById;
};

/** Matches records by id. The newer updatedAt wins; a tie keeps the local one. */
export const planMerge = async (
  transaction: Transaction,
  backup: Backup,
  now: number,
): Promise<MergePlan> => {
  const addedIds = new Set<string>();
  let updatedCount = 0;

  const compareRecords = async <Item extends { id: string; updatedAt: number }>(
    table: RecordType,
    records: Item[],
  ): Promise<{ newer: Item[]; tied: Item[] }> => {
    const localUpdatedAtById = await getUpdatedAtById(transaction, table);
    const newer: Item[] = [];
    const tied: Item[] = [];
    for (const record of records) {
      const localUpdatedAt = localUpdatedAtById.get(record.id);
      if (localUpdatedAt === undefined) {
        addedIds.add(record.id);
        newer.push(record);
      } else if (record.updatedAt > localUpdatedAt) {
        updatedCount += 1;
        newer.push(record);
      } else if (record.updatedAt === localUpdatedAt) {
        tied.push(record);
      }
    }
    return { newer, tied };
  };

  const localProfile = await findProfile(transaction);
  const isProfileNewer =
    backup.profile.updatedAt > (localProfile?.updatedAt ?? -Infinity);
  if (localProfile && isProfileNewer) updatedCount += 1;

  const members = await compareRecords('members', backup.members);
  const groups = await compareRecords('groups', backup.groups);
  const notes = await compareRecords('notes', backup.notes);
  const relationships = await compareRecords(
    'relationships',
    backup.relationships,
  );
  const { sessions, coalescedSessionCount } = reconcileSessions({
    localSessions: (await listRows(transaction, 'sessions')).map(toSession),
    importedSessions: (await compareRecords('sessions', backup.sessions)).newer,
    inactiveSinceByMemberId: getInactiveSinceByMemberId([
      ...(await listMembers(transaction)),
      ...members.newer,
    ]),
    exportedAt: backup.exportedAt,
    now,
  });
  return {
    profile: isProfileNewer ? backup.profile : null,
    members: members.newer,
    groups: groups.newer,
    relationships: relationships.newer,
    sessions,
    notes: notes.newer,
    tiedRecords: { members: members.tied, notes: notes.tied },
    addedIds,
    summary: { addedCount: addedIds.size, updatedCount, coalescedSessionCount },
  };
};
