import { listMemberRelationships } from '@withal/core/relationships';
import type { ReactElement } from 'react';
import { RecordFallback } from '../../components/members/RecordFallback';
import type { ScreenProps } from '../../components/navigation/types';
import { RelationshipForm } from '../../components/relationships/RelationshipForm';
import { useDatabaseQuery, useMembers } from '../../hooks';

export const RelationshipEditorScreen = ({
  route,
}: ScreenProps<'RelationshipEditor'>): ReactElement => {
  const { memberId, relationshipId } = route.params;
  const { data: memberIndex, hasError: hasMemberError } = useMembers();
  const { data: relationships, hasError: hasRelationshipError } =
    useDatabaseQuery(listMemberRelationships, memberId);
  if (!memberIndex || !relationships)
    return (
      <RecordFallback
        exit="close"
        hasError={hasMemberError || hasRelationshipError}
      />
    );

  const member = memberIndex.membersById.get(memberId);
  const relationship = relationships.find(({ id }) => id === relationshipId);
  if (!member || (relationshipId && !relationship))
    return <RecordFallback exit="close" isMissing />;

  return (
    <RelationshipForm
      member={member}
      membersById={memberIndex.membersById}
      relationship={relationship}
      otherRelationships={relationships.filter(
        ({ id }) => id !== relationshipId,
      )}
    />
  );
};
