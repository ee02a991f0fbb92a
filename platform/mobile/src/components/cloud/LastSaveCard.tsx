import { PALETTE } from '@withal/common';
import type { LastCloudSave } from '@withal/core/cloud';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormatter, useLayoutMetrics } from '../../hooks';
import { formatFileSize } from '../../lib/quantities';
import { Card, IconCircle, Text } from '../ui';

type LastSaveCardProps = { lastSave: LastCloudSave | null };

export const LastSaveCard = ({ lastSave }: LastSaveCardProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const { isLargeText } = useLayoutMetrics();
  const { icon, color, title, details } = lastSave
    ? {
        icon: CloudCheck,
        color: PALETTE.teal,
        title: formatDayAndTime(lastSave.savedAt),
        details: t('cloud.status.savedDetails', {
          size: formatFileSize(lastSave.size),
        }),
      }
    : {
        icon: Cloud,
        color: PALETTE.sky,
        title: t('cloud.status.unsavedTitle'),
        details: t('cloud.status.unsavedDetails'),
      };
  return (
    <Card className="flex-row items-center gap-3">
      {!isLargeText && <IconCircle icon={icon} size={52} color={color} />}
      <View className="flex-1">
        <Text variant="title">{title}</Text>
        <Text variant="caption">{details}</Text>
      </View>
    </Card>
  );
};
