import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { MemberOverview } from '@withal/common';
import type { GroupWithMembers } from '@withal/core/groups';
import {
  buildMemberSections,
  type LastFronted,
  type MemberSections,
} from '@withal/core/members';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberListStore } from '../../stores/memberListStore';
import { GroupFilter } from '../groups/GroupFilter';
import { FloatingButton, ScreenList } from '../layout';
import { CardListItem, SearchField, SectionHeading } from '../ui';
import { MemberListEmptyState } from './MemberListEmptyState';
import { MemberListRow } from './MemberListRow';

type ListItem =
  | { type: 'dormantHeading' }
  | {
      type: 'member';
      member: MemberOverview;
      isFirst: boolean;
      isLast: boolean;
    };

const toMemberItems = (members: MemberOverview[]): ListItem[] =>
  members.map((member, index) => ({
    type: 'member',
    member,
    isFirst: index === 0,
    isLast: index === members.length - 1,
  }));

const toListItems = ({ active, dormant }: MemberSections): ListItem[] =>
  dormant.length === 0
    ? toMemberItems(active)
    : [
        ...toMemberItems(active),
        { type: 'dormantHeading' },
        ...toMemberItems(dormant),
      ];

const getItemKey = (item: ListItem): string =>
  item.type === 'member' ? item.member.id : item.type;

type MemberListProps = {
  members: MemberOverview[];
  groups: GroupWithMembers[];
  lastFrontedByMemberId: Map<string, LastFronted>;
};

export const MemberList = ({
  members,
  groups,
  lastFrontedByMemberId,
}: MemberListProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { groupId, sortOrder } = useMemberListStore();
  const selectedGroup = groups.find(({ id }) => id === groupId);
  const hasMembers = members.length > 0;

  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [sortOrder]);

  const items = useMemo(
    () =>
      toListItems(
        buildMemberSections(members, lastFrontedByMemberId, {
          query,
          memberIds: selectedGroup?.memberIds ?? null,
          sortOrder,
        }),
      ),
    [lastFrontedByMemberId, members, query, selectedGroup, sortOrder],
  );

  const renderItem = ({ item }: { item: ListItem }): ReactElement =>
    item.type === 'member' ? (
      <CardListItem isFirst={item.isFirst} isLast={item.isLast}>
        <MemberListRow
          member={item.member}
          lastFronted={lastFrontedByMemberId.get(item.member.id)}
        />
      </CardListItem>
    ) : (
      <View className="pt-2">
        <SectionHeading title={t('members.resting')} />
      </View>
    );

  const header = (
    <View className="gap-2 pb-3">
      <SearchField
        label={t('members.search')}
        value={query}
        onChangeText={setQuery}
      />
      {groups.length > 0 && (
        <GroupFilter
          groups={groups}
          selectedGroup={selectedGroup}
          memberCount={members.length}
        />
      )}
    </View>
  );

  return (
    <>
      <ScreenList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={hasMembers ? header : null}
        ListEmptyComponent={
          <MemberListEmptyState
            hasMembers={hasMembers}
            isSearching={query.trim() !== ''}
            selectedGroup={selectedGroup}
          />
        }
      />
      <FloatingButton
        icon={Plus}
        label={t('members.list.new')}
        onPress={() => navigation.navigate('MemberEditor', {})}
      />
    </>
  );
};
