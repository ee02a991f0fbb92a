import {
  DAY_MS,
  type Group,
  type Member,
  type Note,
  type Session,
} from '@withal/common';
import { splitIntoBatches, type Database } from '../database';
import { listArchivedGroups } from '../groups';
import { listArchivedMembers } from '../members';
import { listNotesByIds } from '../notes';
import { getMemberTotals, listDeletedSessions } from '../sessions';

export const EXPIRY_NOTICE_DAYS = 7;

type Expiry = {
  /** Rounded up. At 0, the next launch purges the record. */
  daysRemaining: number;
};

export type ArchivedMember = Member & Expiry & { sessionCount: number };
export type ArchivedGroup = Group & Expiry & { memberCount: number };
export type DeletedSession = Session & Expiry;
export type DeletedNote = Note & Expiry;

/** Each list is sorted by purgeAt, earliest first. */
export type RecentlyDeleted = {
  members: ArchivedMember[];
  groups: ArchivedGroup[];
  sessions: DeletedSession[];
  notes: DeletedNote[];
};

type Purgeable = { purgeAt: number | null };

const getPurgeTime = (record?: Purgeable): number =>
  record?.purgeAt ?? Infinity;

const toExpiringRecords = <Item extends Purgeable>(
  records: Item[],
  now: number,
): (Item & Expiry)[] =>
  records
    .map((record) => {
      const remainingMs = Math.max(getPurgeTime(record) - now, 0);
      return { ...record, daysRemaining: Math.ceil(remainingMs / DAY_MS) };
    })
    .sort((left, right) => getPurgeTime(left) - getPurgeTime(right));

const addSessionCounts = (database: Database, members: Member[], now: number) =>
  Promise.all(
    members.map(async (member) => {
      const { sessionCount } = await getMemberTotals(database, member.id, now);
      return { ...member, sessionCount };
    }),
  );

/** Purging a member cascades to their sessions, whatever their own purgeAt. */
const limitPurgeAt = (session: Session, archivedMembers: Member[]): Session => {
  const member = archivedMembers.find(({ id }) => id === session.memberId);
  const purgeAt = Math.min(getPurgeTime(session), getPurgeTime(member));
  return { ...session, purgeAt };
};

const listDeletedNotes = async (database: Database): Promise<Note[]> => {
  const rows = await database
    .selectFrom('notes')
    .select('id')
    .where('purgeAt', 'is not', null)
    .execute();
  const idBatches = splitIntoBatches(rows.map(({ id }) => id));
  const noteBatches = await Promise.all(
    idBatches.map((noteIds) => listNotesByIds(database, noteIds)),
  );
  return noteBatches.flat();
};

export const listRecentlyDeleted = async (
  database: Database,
  now: number,
): Promise<RecentlyDeleted> => {
  const archivedMembers = await listArchivedMembers(database);
  const members = await addSessionCounts(database, archivedMembers, now);
  const groups = (await listArchivedGroups(database)).map(
    ({ memberIds, ...group }) => ({ ...group, memberCount: memberIds.length }),
  );
  const sessions = (await listDeletedSessions(database)).map((session) =>
    limitPurgeAt(session, archivedMembers),
  );
  const notes = await listDeletedNotes(database);
  return {
    members: toExpiringRecords(members, now),
    groups: toExpiringRecords(groups, now),
    sessions: toExpiringRecords(sessions, now),
    notes: toExpiringRecords(notes, now),
  };
};

export const countRecentlyDeleted = async (
  database: Database,
): Promise<number> => {
  let recordCount = 0;
  for (const tableName of ['members', 'groups', 'sessions', 'notes'] as const) {
    const { rowCount } = await database
      .selectFrom(tableName)
      .select(({ fn }) => fn.countAll<number>().as('rowCount'))
      .where('purgeAt', 'is not', null)
      .executeTakeFirstOrThrow();
    recordCount += rowCount;
  }
  return recordCount;
};

/** Lists archived members within EXPIRY_NOTICE_DAYS of purgeAt, earliest first. */
export const listExpiringMembers = async (
  database: Database,
  now: number,
): Promise<(Member & Expiry)[]> =>
  toExpiringRecords(await listArchivedMembers(database), now).filter(
    ({ daysRemaining }) => daysRemaining <= EXPIRY_NOTICE_DAYS,
  );
