import type { RelatedMember } from '@withal/core/members';
import {
  isDirectedType,
  type MemberRelationship,
} from '@withal/core/relationships';
import { t } from 'i18next';

export type RelationshipKind = Pick<MemberRelationship, 'type' | 'direction'>;

/** The custom label if there is one, else "Protects", "Protected by" and so on. */
export const getRelationshipLabel = ({
  type,
  direction,
  label,
}: RelationshipKind & { label?: string | null }): string => {
  if (type === 'custom' && label) return label;
  return isDirectedType(type) && direction === 'incoming'
    ? t(`relationships.inverseTypes.${type}`)
    : t(`relationships.types.${type}`);
};

/** "Protected by Ash". */
export const describeRelationship = ({
  relationship,
  member,
}: RelatedMember): string =>
  t('relationships.description', {
    label: getRelationshipLabel(relationship),
    name: member.name,
  });
