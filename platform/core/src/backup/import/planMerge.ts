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
  const counts = { addedCount: 0, updatedCount: 0 };

  const selectNewerRecords = async <
    Item extends { id: string; updatedAt: number },
  >(
    table: RecordType,
    records: Item[],
  ): Promise<Item[]> => {
    const localUpdatedAtById = await getUpdatedAtById(transaction, table);
    const newerRecords = records.filter(
      ({ id, updatedAt }) =>
        updatedAt > (localUpdatedAtById.get(id) ?? -Infinity),
    );
    for (const { id } of newerRecords) {
      counts[localUpdatedAtById.has(id) ? 'updatedCount' : 'addedCount'] += 1;
    }
    return newerRecords;
  };

  const localProfile = await findProfile(transaction);
  const isProfileNewer =
    backup.profile.updatedAt > (localProfile?.updatedAt ?? -Infinity);
  if (localProfile && isProfileNewer) counts.updatedCount += 1;

  const members = await selectNewerRecords('members', backup.members);
  const groups = await selectNewerRecords('groups', backup.groups);
  const notes = await selectNewerRecords('notes', backup.notes);
  const relationships = await selectNewerRecords(
    'relationships',
    backup.relationships,
  );
  const { sessions, coalescedSessionCount } = reconcileSessions({
    localSessions: (await listRows(transaction, 'sessions')).map(toSession),
    importedSessions: await selectNewerRecords('sessions', backup.sessions),
    inactiveSinceByMemberId: getInactiveSinceByMemberId([
      ...(await listMembers(transaction)),
      ...members,
    ]),
    exportedAt: backup.exportedAt,
    now,
  });
  return {
    profile: isProfileNewer ? backup.profile : null,
    members,
    groups,
    relationships,
    sessions,
    notes,
    summary: { ...counts, coalescedSessionCount },
  };
};
