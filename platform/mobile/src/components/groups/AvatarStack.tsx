import type { MemberOverview } from '@withal/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberAvatar } from '../members/MemberAvatar';
import { Text } from '../ui';

const MAX_AVATAR_COUNT = 5;

type AvatarStackProps = { members: MemberOverview[] };

export const AvatarStack = ({ members }: AvatarStackProps): ReactElement => {
  const { t } = useTranslation();
  const overflowCount = members.length - MAX_AVATAR_COUNT;
  return (
    <View aria-hidden className="flex-row">
      {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
        <View key={member.id} className="-mr-2 rounded-full bg-card p-0.5">
          <MemberAvatar member={member} size={40} />
        </View>
      ))}
      {overflowCount > 0 && (
        <View className="h-11 min-w-11 items-center justify-center rounded-full bg-card px-2">
          <Text variant="axis" className="font-semibold">
            {t('groups.overflow', { count: overflowCount })}
          </Text>
        </View>
      )}
    </View>
  );
};
