import type { RecordType } from '@withal/common/backup';
import { sql, type Database, type Tables } from '../database';

// Converting a result set blocks the JavaScript thread, so each stays small.
const PAGE_SIZE = 2_000;

/** Lists every row of a table, in insertion order. */
export const listRows = async <Table extends RecordType>(
  database: Database,
  table: Table,
): Promise<Tables[Table][]> => {
  const allRows: Tables[Table][] = [];
  for (;;) {
    const lastId = allRows.at(-1)?.id ?? null;
    const { rows } = await sql<Tables[Table]>`
      SELECT * FROM ${sql.table(table)}
      WHERE rowid > coalesce(
        (SELECT rowid FROM ${sql.table(table)} WHERE id = ${lastId}), 0
      )
      ORDER BY rowid LIMIT ${PAGE_SIZE}
    `.execute(database);
    allRows.push(...rows);
    if (rows.length < PAGE_SIZE) return allRows;
  }
};

export const listDraftRows = (
  database: Database,
): Promise<Tables['noteDrafts'][]> =>
  database.selectFrom('noteDrafts').selectAll().execute();

export const getUpdatedAtById = async (
  database: Database,
  table: RecordType,
): Promise<Map<string, number>> => {
  const rows = await database
    .selectFrom(table)
    .select(['id', 'updatedAt'])
    .execute();
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
};

export const getMemberIdsByNoteId = async (
  database: Database,
): Promise<Map<string, string[]>> => {
  const rows = await database
    .selectFrom('noteMembers')
    .select(['noteId', sql<string>`group_concat(memberId)`.as('memberIds')])
    .groupBy('noteId')
    .execute();
  return new Map(rows.map((row) => [row.noteId, row.memberIds.split(',')]));
};
