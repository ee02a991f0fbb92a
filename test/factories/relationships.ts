import {
  createRelationship,
  findRelationship,
} from '@withal/core/relationships';

/** `fields` must contain sourceMemberId and targetMemberId. */
export const createRelationshipFixture = async (context, fields) => {
  const relationshipId = await createRelationship(context, {
    type: 'protects',
    ...fields,
  });
  return findRelationship(context.database, relationshipId);
};
