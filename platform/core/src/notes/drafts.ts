import {
  noteDraftInputSchema,
  type NoteDraft,
  type NoteDraftInput,
} from '@withal/common';
import { parseIdList, sql, type Database, type Tables } from '../database';
import type { CoreContext } from '../services';

// A noteId of null identifies the draft of a note that has never been saved.

type DraftRow = Omit<Tables['noteDrafts'], 'memberIdsJson'> & {
  memberIds: string | null;
};

const toDraft = (row: DraftRow): NoteDraft => ({
  ...row,
  memberIds: parseIdList(row.memberIds),
});

// The join drops the tags of members that were deleted permanently.
const existingMemberIds = sql<string | null>`(
  SELECT group_concat(members.id ORDER BY tag.key)
  FROM json_each(memberIdsJson) AS tag JOIN members ON members.id = tag.value
)`;

const selectDrafts = (database: Database) =>
  database
    .selectFrom('noteDrafts')
    .select(['noteId', 'title', 'body', 'at', 'mood', 'updatedAt'])
    .select(existingMemberIds.as('memberIds'));

export const findNoteDraft = async (
  database: Database,
  noteId: string | null,
): Promise<NoteDraft | null> => {
  const row = await selectDrafts(database)
    .where('noteId', 'is', noteId)
    .executeTakeFirst();
  return row ? toDraft(row) : null;
};

/** Lists drafts, latest first. A deleted note's draft returns when it is restored. */
export const listNoteDrafts = async (
  database: Database,
): Promise<NoteDraft[]> => {
  const rows = await selectDrafts(database)
    .where(sql`(SELECT deletedAt FROM notes WHERE id = noteId)`, 'is', null)
    .orderBy('updatedAt', 'desc')
    .execute();
  return rows.map(toDraft);
};

/** Creates or replaces the note's draft. */
export const saveNoteDraft = async (
  context: CoreContext,
  noteId: string | null,
  input: NoteDraftInput,
): Promise<void> => {
  const { memberIds, ...fields } = noteDraftInputSchema.parse(input);
  const columns = {
    ...fields,
    memberIdsJson: JSON.stringify(memberIds),
    updatedAt: context.clock.getTime(),
  };
  await context.database
    .insertInto('noteDrafts')
    .values({ ...columns, noteId })
    .onConflict((conflict) => conflict.doUpdateSet(columns))
    .execute();
};

export const deleteNoteDraft = async (
  { database }: Pick<CoreContext, 'database'>,
  noteId: string | null,
): Promise<void> => {
  await database
    .deleteFrom('noteDrafts')
    .where('noteId', 'is', noteId)
    .execute();
};
