import { listGroups } from '@withal/core/groups';
import { getLastFrontedByMemberId } from '@withal/core/members';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupList } from '../../components/groups/GroupList';
import { Screen, TabHeader } from '../../components/layout';
import { MemberList } from '../../components/members/MemberList';
import { MemberSortButton } from '../../components/members/MemberSortButton';
import { QueryFallback, SegmentedControl } from '../../components/ui';
import { useDatabaseQuery, useMembers } from '../../hooks';

type Segment = 'members' | 'groups';

export const MembersScreen = (): ReactElement => {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<Segment>('members');
  const memberQuery = useMembers();
  const groupQuery = useDatabaseQuery(listGroups);
  const lastFrontedQuery = useDatabaseQuery(getLastFrontedByMemberId);
  const members = memberQuery.data?.members;
  const hasError =
    memberQuery.hasError || groupQuery.hasError || lastFrontedQuery.hasError;

  const renderContent = (): ReactElement => {
    if (hasError || !members || !groupQuery.data || !lastFrontedQuery.data)
      return <QueryFallback hasError={hasError} />;
    if (segment === 'groups')
      return <GroupList groups={groupQuery.data} members={members} />;
    return (
      <MemberList
        members={members}
        groups={groupQuery.data}
        lastFrontedByMemberId={lastFrontedQuery.data}
      />
    );
  };

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Members')}>
        {segment === 'members' && !!members?.length && <MemberSortButton />}
      </TabHeader>
      <View className="px-5 pb-3">
        <SegmentedControl
          options={[
            { value: 'members', label: t('common.tabs.Members') },
            { value: 'groups', label: t('groups.title') },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {renderContent()}
    </Screen>
  );
};
