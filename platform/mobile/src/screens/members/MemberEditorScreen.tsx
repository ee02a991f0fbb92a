import { getLeastUsedColor } from '@withal/common';
import { listGroups } from '@withal/core/groups';
import type { ReactElement } from 'react';
import { MemberForm } from '../../components/members/MemberForm';
import { RecordFallback } from '../../components/members/RecordFallback';
import type { ScreenProps } from '../../components/navigation/types';
import { useDatabaseQuery, useMembers } from '../../hooks';

export const MemberEditorScreen = ({
  route,
}: ScreenProps<'MemberEditor'>): ReactElement => {
  const { memberId } = route.params;
  const { data: memberIndex, hasError: hasMemberError } = useMembers();
  const { data: groups, hasError: hasGroupError } =
    useDatabaseQuery(listGroups);
  if (!memberIndex || !groups)
    return (
      <RecordFallback exit="close" hasError={hasMemberError || hasGroupError} />
    );

  const member = memberIndex.members.find(({ id }) => id === memberId);
  if (memberId && !member) return <RecordFallback exit="close" isMissing />;

  const usedColors = memberIndex.members.map(({ color }) => color);
  return (
    <MemberForm
      member={member}
      groups={groups}
      defaultColor={getLeastUsedColor(usedColors)}
    />
  );
};
