import { getNextUpdatedAt, type Tables, type Transaction } from '../database';

/** The member's updatedAt before and after isDormant was cleared. */
export type DormancyChange = {
  updatedAtBefore: number;
  updatedAtAfter: number;
};

/** Returns null, and writes nothing, when the member is not dormant. */
export const clearDormancy = async (
  transaction: Transaction,
  member: Pick<Tables['members'], 'id' | 'isDormant' | 'updatedAt'>,
  now: number,
): Promise<DormancyChange | null> => {
  if (!member.isDormant) return null;
  const { updatedAt } = await transaction
    .updateTable('members')
    .set({ isDormant: 0, updatedAt: getNextUpdatedAt(now) })
    .where('id', '=', member.id)
    .returning('updatedAt')
    .executeTakeFirstOrThrow();
  return { updatedAtBefore: member.updatedAt, updatedAtAfter: updatedAt };
};
