import type { Database } from '../database';
import { listNotesByIds, parseSearchTerms } from '../notes';
import { selectEntryRows, type EntryRow } from './selectEntryRows';
import type {
  TimelineEntry,
  TimelinePage,
  TimelinePageRequest,
  TimelineType,
} from './types';

export const TIMELINE_PAGE_SIZE = 50;

const KINDS_BY_TYPE: Record<TimelineType, TimelineEntry['kind'][]> = {
  all: ['note', 'sessionStart', 'sessionEnd'],
  notes: ['note'],
  sessions: ['sessionStart', 'sessionEnd'],
};

const loadEntries = async (
  database: Database,
  rows: EntryRow[],
): Promise<TimelineEntry[]> => {
  const noteIds = rows
    .filter(({ kind }) => kind === 'note')
    .map(({ id }) => id);
  const notes = await listNotesByIds(database, noteIds);
  const notesById = new Map(notes.map((note) => [note.id, note]));

  return rows.flatMap((row): TimelineEntry[] => {
    const { id, at } = row;
    if (row.kind === 'note') {
      // A write between the two statements can have removed the note.
      const note = notesById.get(id);
      return note ? [{ kind: row.kind, id, at, note }] : [];
    }
    const { kind, memberId, startAt, endAt } = row;
    return [{ kind, id, at, session: { memberId, startAt, endAt } }];
  });
};

/** Lists notes, session starts and session ends, newest first. */
export const listTimelinePage = async (
  database: Database,
  {
    type = 'all',
    memberIds = [],
    searchQuery = '',
    beforeAt = null,
    cursor = null,
    limit = TIMELINE_PAGE_SIZE,
  }: TimelinePageRequest = {},
): Promise<TimelinePage> => {
  const searchTerms = parseSearchTerms(searchQuery);
  const kinds = KINDS_BY_TYPE[searchTerms.length > 0 ? 'notes' : type];
  const { rows } = await selectEntryRows(kinds, {
    memberIds,
    searchTerms,
    beforeAt,
    cursor,
    // The extra row shows whether another page exists.
    rowLimit: limit + 1,
  }).execute(database);

  const cursorRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    entries: await loadEntries(database, rows.slice(0, limit)),
    nextCursor: cursorRow
      ? { at: cursorRow.at, kind: cursorRow.kind, id: cursorRow.id }
      : null,
  };
};
