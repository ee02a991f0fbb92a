import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { MemberOverview } from '@withal/common';
import type { GroupWithMembers } from '@withal/core/groups';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton, ScreenList } from '../layout';
import { Icon, PressableScale } from '../ui';
import { GroupCard } from './GroupCard';
import { GroupListEmptyState } from './GroupListEmptyState';

type GroupListProps = { groups: GroupWithMembers[]; members: MemberOverview[] };

export const GroupList = ({
  groups,
  members,
}: GroupListProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<GroupWithMembers>>(null);
  useScrollToTop(listRef);
  return (
    <>
      <ScreenList
        ref={listRef}
        data={groups}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={GroupListEmptyState}
        renderItem={({ item: { id, name, color, memberIds } }) => (
          <PressableScale
            onPress={() => navigation.navigate('GroupEditor', { groupId: id })}
            className="pb-3"
          >
            <GroupCard
              name={name}
              color={color}
              members={members.filter((member) =>
                memberIds.includes(member.id),
              )}
              trailing={
                <Icon icon={ChevronRight} size={18} token="muted-foreground" />
              }
            />
          </PressableScale>
        )}
      />
      <FloatingButton
        icon={Plus}
        label={t('groups.new')}
        onPress={() => navigation.navigate('GroupEditor', {})}
      />
    </>
  );
};
