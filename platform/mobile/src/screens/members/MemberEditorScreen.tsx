import { getLeastUsedColor } from '@withal/common';
import { listGroups } from '@withal/core/groups';
import { listMembers } from '@withal/core/members';
import type { ReactElement } from 'react';
import { MemberForm } from '../../components/members/MemberForm';
import { RecordFallback } from '../../components/members/RecordFallback';
import type { ScreenProps } from '../../components/navigation/types';
import { useDatabaseQuery } from '../../hooks';

export const MemberEditorScreen = ({
  route,
}: ScreenProps<'MemberEditor'>): ReactElement => {
  const { memberId } = route.params;
  const { data: members, hasError: hasMemberError } =
    useDatabaseQuery(listMembers);
  const { data: groups, hasError: hasGroupError } =
    useDatabaseQuery(listGroups);
  if (!members || !groups)
    return (
      <RecordFallback exit="close" hasError={hasMemberError || hasGroupError} />
    );

  const member = members.find(({ id }) => id === memberId);
  if (memberId && member?.archivedAt !== null)
    return <RecordFallback exit="close" isMissing />;

  const usedColors = members.map(({ color }) => color);
  return (
    <MemberForm
      member={member}
      groups={groups}
      defaultColor={getLeastUsedColor(usedColors)}
    />
  );
};
