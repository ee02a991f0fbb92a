import type { Group, MemberInput } from '@withal/common';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggleItem } from '../../lib/toggleItem';
import { Chip, Text } from '../ui';

type MemberGroupsFieldProps = {
  control: Control<MemberInput>;
  groups: Group[];
};

export const MemberGroupsField = ({
  control,
  groups,
}: MemberGroupsFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'groupIds' });
  const groupIds = field.value ?? [];
  return (
    <View className="gap-1">
      <Text variant="label">{t('members.editor.groups')}</Text>
      {groups.length === 0 && (
        <Text variant="caption">{t('members.editor.noGroups')}</Text>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {groups.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={groupIds.includes(id) ? Check : undefined}
            isSelected={groupIds.includes(id)}
            onPress={() => field.onChange(toggleItem(groupIds, id))}
          />
        ))}
      </View>
    </View>
  );
};
