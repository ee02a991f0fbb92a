import type { Group } from '@withal/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberListStore } from '../../stores/memberListStore';
import { getAccentColors, useTheme } from '../../theme';
import { Chip, ChipRow } from '../ui';

type GroupFilterProps = {
  groups: Group[];
  selectedGroup: Group | undefined;
  memberCount: number;
};

export const GroupFilter = ({
  groups,
  selectedGroup,
  memberCount,
}: GroupFilterProps): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View role="radiogroup" className="-mb-1">
      <ChipRow>
        <Chip
          role="radio"
          label={t('members.list.all', { count: memberCount })}
          isSelected={!selectedGroup}
          onPress={() => useMemberListStore.setState({ groupId: null })}
        />
        {groups.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            dotColor={getAccentColors(color, theme).solid}
            isSelected={id === selectedGroup?.id}
            onPress={() => useMemberListStore.setState({ groupId: id })}
          />
        ))}
      </ChipRow>
    </View>
  );
};
