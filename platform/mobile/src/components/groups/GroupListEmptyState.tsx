import { PALETTE } from '@withal/common';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, CircleCluster, EmptyState, IconCircle } from '../ui';

export const GroupListEmptyState = (): ReactElement => {
  const { t } = useTranslation();
  const illustration = (
    <CircleCluster
      left={<Avatar name="" emoji="🦊" color={PALETTE.coral} size={72} />}
      center={<IconCircle icon={UsersRound} color={PALETTE.sky} size={94} />}
      right={<Avatar name="" emoji="🐢" color={PALETTE.fern} size={72} />}
    />
  );
  return (
    <View className="pt-14">
      <EmptyState
        illustration={illustration}
        title={t('groups.empty.title')}
        message={t('groups.empty.message')}
      />
    </View>
  );
};
