import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { Card, IconCircle, Text } from '../ui';

export const NoFrontersCard = (): ReactElement => {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutMetrics();
  return (
    <Card className="flex-1 items-center justify-center gap-2 rounded-[38px] py-0">
      {!isLargeText && <IconCircle icon={CloudSun} size={48} />}
      <View className="gap-0.5">
        <Text variant="title" className="text-center">
          {t('fronting.none.title')}
        </Text>
        <Text variant="caption" className="text-center">
          {t('fronting.none.message')}
        </Text>
      </View>
    </Card>
  );
};
