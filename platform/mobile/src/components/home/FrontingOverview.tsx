import type { MemberOverview } from '@withal/common';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTodayStart } from '../../hooks';
import { DailySessionChart, useFronterSwitch } from '../fronting';
import { Chip, Text } from '../ui';
import { FronterArea } from './FronterArea';

type FrontingOverviewProps = { membersById: Map<string, MemberOverview> };

export const FrontingOverview = ({
  membersById,
}: FrontingOverviewProps): ReactElement => {
  const { t } = useTranslation();
  const todayStart = useTodayStart();
  const openSwitchPicker = useFronterSwitch();
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text role="heading" className="flex-1 font-semibold">
          {t('fronting.heading')}
        </Text>
        <Chip
          icon={ArrowLeftRight}
          label={t('fronting.switch')}
          onPress={openSwitchPicker}
        />
      </View>
      <FronterArea membersById={membersById} />
      <View className="pb-1 pt-2">
        <DailySessionChart dayStart={todayStart} membersById={membersById} />
      </View>
    </View>
  );
};
