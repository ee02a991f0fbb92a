import { sql, type RawBuilder } from '../database';
import type { SessionInterval } from '../sessions';
import type {
  NoteEntry,
  SessionEntry,
  TimelineCursor,
  TimelineEntry,
} from './types';

type EntryKind = TimelineEntry['kind'];
type SqlFragment = RawBuilder<unknown>;

export type EntryRow =
  Omit<NoteEntry, 'note'> | (Omit<SessionEntry, 'session'> & SessionInterval);

type RowCriteria = {
  memberIds: string[];
  searchTerms: string[];
  beforeAt: number | null;
  cursor: TimelineCursor | null;
  rowLimit: number;
};

/** Among entries with equal `at`, the higher rank is listed first. */
const KIND_RANKS: Record<EntryKind, number> = {
  note: 2,
  sessionStart: 1,
  sessionEnd: 0,
};

const SESSION_SOURCES = {
  sessionStart: {
    timeColumn: 'startAt',
    timeIndex: 'sessionsByStart',
    memberIndex: 'sessionsByMemberStart',
  },
  sessionEnd: {
    timeColumn: 'endAt',
    timeIndex: 'sessionsByEnd',
    memberIndex: 'sessionsByMemberEnd',
  },
};

/** Matches the rows of one kind that follow the cursor, or else precede beforeAt. */
const buildPageCondition = (
  kind: EntryKind,
  { cursor, beforeAt }: RowCriteria,
): SqlFragment => {
  if (!cursor) return sql`at < ${beforeAt ?? Number.MAX_SAFE_INTEGER}`;
  if (kind === cursor.kind) return sql`(at, id) < (${cursor.at}, ${cursor.id})`;
  return KIND_RANKS[kind] < KIND_RANKS[cursor.kind]
    ? sql`at <= ${cursor.at}`
    : sql`at < ${cursor.at}`;
};

/**
 * instr() has no wildcards, and returns 0 for an absent term. A list, unlike a
 * chain of ANDs, keeps a long query within SQLite's expression depth limit.
 */
const buildSearchCondition = (searchTerms: string[]): SqlFragment =>
  sql`0 NOT IN (${sql.join(searchTerms.map((term) => sql`instr(searchText, ${term})`))})`;

const selectNoteRows = (criteria: RowCriteria): SqlFragment => {
  const { memberIds, searchTerms, rowLimit } = criteria;
  const isMatchingNote = sql`deletedAt IS NULL AND ${buildSearchCondition(searchTerms)}`;
  const sessionColumns = sql`NULL AS memberId, NULL AS startAt, NULL AS endAt`;
  // DISTINCT must span more columns than ORDER BY. Otherwise SQLite rewrites it
  // to GROUP BY, which reads the members' whole history.
  const matchingNotes =
    memberIds.length === 0
      ? sql`SELECT at, id, ${sessionColumns} FROM notes WHERE ${isMatchingNote}`
      : sql`
        SELECT DISTINCT noteAt AS at, noteId AS id, ${sessionColumns}
        FROM noteMembers
        WHERE noteMembers.memberId IN (${sql.join(memberIds)})
          AND (SELECT ${isMatchingNote} FROM notes WHERE notes.id = noteId)`;
  return sql`
    ${matchingNotes} AND ${buildPageCondition('note', criteria)}
    ORDER BY at DESC, id DESC LIMIT ${rowLimit}`;
};

const selectSessionRows = (
  kind: SessionEntry['kind'],
  criteria: RowCriteria,
): SqlFragment => {
  const { memberIds, rowLimit } = criteria;
  const { timeColumn, timeIndex, memberIndex } = SESSION_SOURCES[kind];
  const hasMemberFilter = memberIds.length > 0;
  const matchingSessions = sql`
    SELECT ${sql.ref(timeColumn)} AS at, id, memberId, startAt, endAt
    FROM sessions INDEXED BY ${sql.id(hasMemberFilter ? memberIndex : timeIndex)}
    WHERE deletedAt IS NULL AND ${buildPageCondition(kind, criteria)}
      ${hasMemberFilter ? sql`AND memberId IN (${sql.join(memberIds)})` : sql``}`;
  // The member indexes lack id. Without this lower bound, ordering by (at, id)
  // would read the members' whole history.
  const oldestAt = sql`
    SELECT min(at) FROM (${matchingSessions} ORDER BY at DESC LIMIT ${rowLimit})`;
  return sql`
    ${matchingSessions} AND at >= (${oldestAt})
    ORDER BY at DESC, id DESC LIMIT ${rowLimit}`;
};

/** Limits each kind before the merge, so a page costs the same at any depth. */
export const selectEntryRows = (
  kinds: EntryKind[],
  criteria: RowCriteria,
): RawBuilder<EntryRow> => {
  const sources = kinds.map((kind) => {
    const rows =
      kind === 'note'
        ? selectNoteRows(criteria)
        : selectSessionRows(kind, criteria);
    return sql`SELECT ${kind} AS kind, ${KIND_RANKS[kind]} AS kindRank, * FROM (${rows})`;
  });
  return sql`
    ${sql.join(sources, sql` UNION ALL `)}
    ORDER BY at DESC, kindRank DESC, id DESC LIMIT ${criteria.rowLimit}`;
};
