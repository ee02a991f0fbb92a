import { sortByName } from '@withal/common';
import { searchMembers } from '@withal/core/members';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenList, StackHeader } from '../../components/layout';
import { MemberPickerRow } from '../../components/members/MemberPickerRow';
import { NoMemberResults } from '../../components/members/NoMemberResults';
import type { ScreenProps } from '../../components/navigation/types';
import {
  Button,
  CardListItem,
  EmptyState,
  IconCircle,
  QueryFallback,
  SearchField,
  SectionHeading,
} from '../../components/ui';
import { useMembers } from '../../hooks';
import { toggleItem } from '../../lib/toggleItem';
import { useMemberPickerStore } from '../../stores/memberPickerStore';

export const MemberPickerScreen = ({
  navigation,
  route: { params },
}: ScreenProps<'MemberPicker'>): ReactElement => {
  const { t } = useTranslation();
  const { data: memberIndex, hasError } = useMembers();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(params.selectedIds);
  const isMultiple = params.mode === 'multiple';

  // The initial selection comes first, archived members included, so that they
  // can be deselected. Rows do not move while the user picks.
  const members = useMemo(() => {
    if (!memberIndex) return [];
    const { selectedIds: initialIds, excludedIds = [] } = params;
    const initialMembers = initialIds.flatMap(
      (id) => memberIndex.membersById.get(id) ?? [],
    );
    const otherMembers = memberIndex.members.filter(
      ({ id }) => !initialIds.includes(id) && !excludedIds.includes(id),
    );
    return searchMembers(
      [...sortByName(initialMembers), ...otherMembers],
      query,
    );
  }, [memberIndex, params, query]);

  const confirmSelection = (memberIds: string[]): void => {
    if (!navigation.isFocused()) return;
    navigation.goBack();
    useMemberPickerStore.getState().onPick?.(memberIds);
  };

  const selectMember = (memberId: string): void => {
    if (isMultiple) setSelectedIds((ids) => toggleItem(ids, memberId));
    else confirmSelection([memberId]);
  };

  const renderEmptyState = (): ReactElement => {
    if (!memberIndex) return <QueryFallback hasError={hasError} />;
    if (query !== '') return <NoMemberResults />;
    return (
      <EmptyState
        illustration={<IconCircle icon={UsersRound} size={80} />}
        title={t('members.picker.empty.title')}
        message={t('members.picker.empty.message')}
      />
    );
  };

  return (
    <Screen>
      <StackHeader title={params.title} exit="close">
        {isMultiple && (
          <Button
            label={params.confirmLabel ?? t('common.done')}
            size="small"
            onPress={() => confirmSelection(selectedIds)}
          />
        )}
      </StackHeader>
      <View className="px-5 pt-1">
        <SearchField
          label={t('members.search')}
          value={query}
          onChangeText={setQuery}
        />
        {isMultiple ? (
          <SectionHeading
            title={t('members.picker.selectedCount', {
              count: selectedIds.length,
            })}
            action={{
              label: t('members.picker.clear'),
              onPress: () => setSelectedIds([]),
            }}
          />
        ) : (
          <View className="h-3" />
        )}
      </View>
      <ScreenList
        data={members}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item: member, index }) => (
          <CardListItem
            isFirst={index === 0}
            isLast={index === members.length - 1}
          >
            <MemberPickerRow
              member={member}
              role={isMultiple ? 'checkbox' : 'radio'}
              isSelected={selectedIds.includes(member.id)}
              onPress={() => selectMember(member.id)}
            />
          </CardListItem>
        )}
      />
    </Screen>
  );
};
