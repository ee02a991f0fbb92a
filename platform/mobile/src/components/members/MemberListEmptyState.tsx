import { useNavigation } from '@react-navigation/native';
import type { Group } from '@withal/common';
import Search from 'lucide-react-native/icons/search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberListStore } from '../../stores/memberListStore';
import { Button, EmptyState, IconCircle } from '../ui';
import { FirstMemberIllustration } from './FirstMemberIllustration';
import { NoMemberResults } from './NoMemberResults';

type MemberListEmptyStateProps = {
  hasMembers: boolean;
  isSearching: boolean;
  selectedGroup: Group | undefined;
};

export const MemberListEmptyState = ({
  hasMembers,
  isSearching,
  selectedGroup,
}: MemberListEmptyStateProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!hasMembers) {
    return (
      <View className="pt-14">
        <EmptyState
          illustration={<FirstMemberIllustration />}
          title={t('members.list.empty.title')}
          message={t('members.list.empty.message')}
        />
      </View>
    );
  }
  if (!selectedGroup) return <NoMemberResults />;

  const { id: groupId, name, color } = selectedGroup;
  if (isSearching) {
    return (
      <EmptyState
        illustration={<IconCircle icon={Search} size={64} color={color} />}
        title={t('members.noResults.title')}
        message={t('members.list.noResultsInGroup.message', { name })}
      >
        <Button
          label={t('members.list.noResultsInGroup.action')}
          variant="outline"
          onPress={() => useMemberListStore.setState({ groupId: null })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={<IconCircle icon={UsersRound} size={64} color={color} />}
      title={t('members.list.emptyGroup.title')}
      message={t('members.list.emptyGroup.message')}
    >
      <Button
        label={t('members.list.emptyGroup.action')}
        variant="outline"
        onPress={() => navigation.navigate('GroupEditor', { groupId })}
      />
    </EmptyState>
  );
};
