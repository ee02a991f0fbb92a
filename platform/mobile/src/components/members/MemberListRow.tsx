import { useNavigation } from '@react-navigation/native';
import type { MemberOverview } from '@withal/common';
import type { LastFronted } from '@withal/core/members';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { Badge } from '../ui';
import { LastFrontedTime } from './LastFrontedTime';
import { MemberSummary } from './MemberSummary';

type MemberListRowProps = {
  member: MemberOverview;
  lastFronted: LastFronted | undefined;
};

export const MemberListRow = ({
  member,
  lastFronted,
}: MemberListRowProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayoutMetrics();

  const renderStatus = (): ReactNode => {
    if (lastFronted?.isFronting)
      return (
        <Badge label={t('fronting.fronting')} color={member.color} hasDot />
      );
    if (!lastFronted || lastFronted.lastEndAt === null) return null;
    return <LastFrontedTime endAt={lastFronted.lastEndAt} />;
  };

  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('MemberDetail', { memberId: member.id })
      }
      className="flex-row items-center gap-2 py-3 active:opacity-60"
    >
      <MemberSummary member={member}>
        {isCompact && (
          <View className="items-start pt-0.5">{renderStatus()}</View>
        )}
      </MemberSummary>
      {!isCompact && renderStatus()}
    </Pressable>
  );
};
