import type { Note } from '@withal/common';
import { parseIdList, sql, type Database, type Tables } from '../database';

type NoteRow = Omit<Tables['notes'], 'searchText'> & {
  memberIds: string | null;
};

const toNote = (row: NoteRow): Note => ({
  ...row,
  memberIds: parseIdList(row.memberIds),
  isDemo: row.isDemo === 1,
});

/** Lists the notes with these ids, deleted ones included, in no particular order. */
export const listNotesByIds = async (
  database: Database,
  noteIds: string[],
): Promise<Note[]> => {
  const { rows } = await sql<NoteRow>`
    SELECT id, title, body, at, mood, deletedAt, purgeAt, isDemo, createdAt, updatedAt,
      (SELECT group_concat(memberId) FROM noteMembers WHERE noteId = notes.id) AS memberIds
    FROM notes WHERE id IN (${sql.join(noteIds)})
  `.execute(database);
  return rows.map(toNote);
};

/** Also finds a deleted note, until it is purged. */
export const findNote = async (
  database: Database,
  noteId: string,
): Promise<Note | null> => {
  const [note] = await listNotesByIds(database, [noteId]);
  return note ?? null;
};

/** Counts the notes tagged with the member, except deleted ones. */
export const countMemberNotes = async (
  database: Database,
  memberId: string,
): Promise<number> => {
  const { noteCount } = await database
    .selectFrom('noteMembers')
    .innerJoin('notes', 'notes.id', 'noteMembers.noteId')
    .select(({ fn }) => fn.countAll<number>().as('noteCount'))
    .where('memberId', '=', memberId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return noteCount;
};
