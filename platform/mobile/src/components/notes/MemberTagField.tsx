import type { MemberOverview } from '@withal/common';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberPicker } from '../../hooks';
import { MemberChip } from '../members/MemberChip';
import { Chip, Text } from '../ui';
import { getTaggedMembers } from './getTaggedMembers';

const COLLAPSED_TAG_COUNT = 6;

type MemberTagFieldProps = {
  value: string[];
  onChange: (memberIds: string[]) => void;
  membersById: Map<string, MemberOverview>;
};

export const MemberTagField = ({
  value,
  onChange,
  membersById,
}: MemberTagFieldProps): ReactElement => {
  const { t } = useTranslation();
  const openMemberPicker = useMemberPicker();
  const [isExpanded, setIsExpanded] = useState(false);
  const members = getTaggedMembers(value, membersById);
  const visibleMembers = isExpanded
    ? members
    : members.slice(0, COLLAPSED_TAG_COUNT);
  const hiddenCount = members.length - visibleMembers.length;
  const title = t('notes.editor.tagMembers');

  const pickMembers = (): void => {
    openMemberPicker({ title, mode: 'multiple', selectedIds: value }, onChange);
  };

  return (
    <View className="gap-1 pb-2 pt-3">
      <Text variant="label" className="text-muted-foreground">
        {t('notes.editor.members')}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {visibleMembers.map((member) => (
          <MemberChip
            key={member.id}
            member={member}
            onRemove={() => onChange(value.filter((id) => id !== member.id))}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            label={t('notes.moreTags', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <Chip
          icon={Plus}
          label={t('notes.editor.tag')}
          accessibilityLabel={title}
          onPress={pickMembers}
        />
      </View>
    </View>
  );
};
