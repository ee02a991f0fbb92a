import { normalizeSearchText, type Relationship } from '@withal/common';

type RelationshipFields = Pick<
  Relationship,
  'sourceMemberId' | 'targetMemberId' | 'type' | 'label'
>;

/** A directed type has an inverse; any other is the same for both members. */
export const isDirectedType = (
  type: Relationship['type'],
): type is 'protects' | 'caresFor' =>
  type === 'protects' || type === 'caresFor';

const getEquivalenceKey = ({
  sourceMemberId,
  targetMemberId,
  type,
  label,
}: RelationshipFields): string => {
  const memberIds = [sourceMemberId, targetMemberId];
  if (!isDirectedType(type)) memberIds.sort();
  return [...memberIds, type, normalizeSearchText(label ?? '')].join();
};

export const areRelationshipsEquivalent = (
  left: RelationshipFields,
  right: RelationshipFields,
): boolean => getEquivalenceKey(left) === getEquivalenceKey(right);
