import { getLeastUsedColor } from '@withal/common';
import { listGroups } from '@withal/core/groups';
import type { ReactElement } from 'react';
import { GroupForm } from '../../components/groups/GroupForm';
import { RecordFallback } from '../../components/members/RecordFallback';
import type { ScreenProps } from '../../components/navigation/types';
import { useDatabaseQuery, useMembers } from '../../hooks';

export const GroupEditorScreen = ({
  route,
}: ScreenProps<'GroupEditor'>): ReactElement => {
  const { groupId } = route.params;
  const { data: memberIndex, hasError: hasMemberError } = useMembers();
  const { data: groups, hasError: hasGroupError } =
    useDatabaseQuery(listGroups);
  if (!memberIndex || !groups)
    return (
      <RecordFallback exit="close" hasError={hasMemberError || hasGroupError} />
    );

  const group = groups.find(({ id }) => id === groupId);
  if (groupId && !group) return <RecordFallback exit="close" isMissing />;

  return (
    <GroupForm
      group={group}
      members={memberIndex.members}
      defaultColor={getLeastUsedColor(groups.map(({ color }) => color))}
    />
  );
};
