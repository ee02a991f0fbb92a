import { getNextUpdatedAt, sql, type Transaction } from '../database';

// Editors do not show archived records, so both functions keep links to them.
// Both skip ids that no longer exist, so a stale selection cannot fail a save.

export const replaceMemberGroups = async (
  transaction: Transaction,
  memberId: string,
  groupIds: string[],
): Promise<void> => {
  await sql`
    DELETE FROM memberGroups
    WHERE memberId = ${memberId}
      AND groupId NOT IN (${sql.join(groupIds)})
      AND groupId IN (SELECT id FROM groups WHERE archivedAt IS NULL)
  `.execute(transaction);
  await sql`
    INSERT INTO memberGroups (memberId, groupId)
    SELECT ${memberId}, id FROM groups WHERE id IN (${sql.join(groupIds)})
    ON CONFLICT DO NOTHING
  `.execute(transaction);
};

/**
 * Also advances updatedAt of each added or removed member, because Merge takes
 * the links from the newer version of the member.
 */
export const replaceGroupMembers = async (
  transaction: Transaction,
  groupId: string,
  memberIds: string[],
  now: number,
): Promise<void> => {
  const { rows: removedLinks } = await sql<{ memberId: string }>`
    DELETE FROM memberGroups
    WHERE groupId = ${groupId}
      AND memberId NOT IN (${sql.join(memberIds)})
      AND memberId IN (SELECT id FROM members WHERE archivedAt IS NULL)
    RETURNING memberId
  `.execute(transaction);
  const { rows: addedLinks } = await sql<{ memberId: string }>`
    INSERT INTO memberGroups (memberId, groupId)
    SELECT id, ${groupId} FROM members WHERE id IN (${sql.join(memberIds)})
    ON CONFLICT DO NOTHING
    RETURNING memberId
  `.execute(transaction);

  const changedMemberIds = [...removedLinks, ...addedLinks].map(
    ({ memberId }) => memberId,
  );
  await transaction
    .updateTable('members')
    .set({ updatedAt: getNextUpdatedAt(now) })
    .where('id', 'in', changedMemberIds)
    .execute();
};
