import type { MemberOverview } from '@withal/common';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccentColors } from '../../theme';
import { Icon, Text } from '../ui';
import { AvatarStack } from './AvatarStack';

type GroupCardProps = {
  name: string;
  color: string;
  members: MemberOverview[];
  trailing?: ReactNode;
};

export const GroupCard = ({
  name,
  color,
  members,
  trailing,
}: GroupCardProps): ReactElement => {
  const { t } = useTranslation();
  const accent = useAccentColors(color);
  return (
    <View
      className="gap-3 rounded-card p-4"
      style={{ backgroundColor: accent.surface }}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="label" style={{ color: accent.text }}>
            {t('groups.memberCount', { count: members.length })}
          </Text>
        </View>
        {trailing}
      </View>
      {members.length > 0 ? (
        <AvatarStack members={members} />
      ) : (
        <View className="size-11 items-center justify-center rounded-full bg-card">
          <Icon icon={UsersRound} color={accent.text} />
        </View>
      )}
    </View>
  );
};
