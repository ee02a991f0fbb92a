import { createRelationship } from '@withal/core/relationships';

export const findRelationship = async (database, relationshipId: string) => {
  const row = await database
    .selectFrom('relationships')
    .selectAll()
    .where('id', '=', relationshipId)
    .executeTakeFirst();
  return row ? { ...row, isDemo: row.isDemo === 1 } : null;
};

/** `fields` must contain sourceMemberId and targetMemberId. */
export const createRelationshipFixture = async (context, fields) => {
  const relationshipId = await createRelationship(context, {
    type: 'protects',
    ...fields,
  });
  return findRelationship(context.database, relationshipId);
};
