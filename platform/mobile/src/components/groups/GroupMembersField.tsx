import type { MemberOverview } from '@withal/common';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberPicker } from '../../hooks';
import { toggleItem } from '../../lib/toggleItem';
import { MemberChip } from '../members/MemberChip';
import { Chip, Text } from '../ui';

const MAX_CHIP_COUNT = 12;

type GroupMembersFieldProps = {
  selectedMembers: MemberOverview[];
  onChange: (memberIds: string[]) => void;
};

export const GroupMembersField = ({
  selectedMembers,
  onChange,
}: GroupMembersFieldProps): ReactElement => {
  const { t } = useTranslation();
  const openMemberPicker = useMemberPicker();
  const selectedIds = selectedMembers.map(({ id }) => id);
  const overflowCount = selectedMembers.length - MAX_CHIP_COUNT;

  const pickMembers = (): void =>
    openMemberPicker(
      { title: t('groups.editor.members'), mode: 'multiple', selectedIds },
      onChange,
    );

  return (
    <View className="gap-1">
      <Text variant="label">{t('groups.editor.members')}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {selectedMembers.slice(0, MAX_CHIP_COUNT).map((member) => (
          <MemberChip
            key={member.id}
            member={member}
            onRemove={() => onChange(toggleItem(selectedIds, member.id))}
          />
        ))}
        {overflowCount > 0 && (
          <Chip
            label={t('groups.editor.moreMembers', { count: overflowCount })}
            onPress={pickMembers}
          />
        )}
        <Chip
          icon={Plus}
          label={t('groups.editor.addMembers')}
          onPress={pickMembers}
        />
      </View>
    </View>
  );
};
