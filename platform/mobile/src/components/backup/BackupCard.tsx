import type { ImportPreview } from '@withal/core/backup';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormatter, useLayoutMetrics } from '../../hooks';
import { formatFileSize } from '../../lib/quantities';
import { Card, IconCircle, Text } from '../ui';

type BackupCardProps = { preview: ImportPreview };

export const BackupCard = ({ preview }: BackupCardProps): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormatter();
  const { isLargeText } = useLayoutMetrics();
  return (
    <Card className="flex-row items-center gap-3">
      {!isLargeText && <IconCircle icon={FileCheck} />}
      <View className="flex-1">
        <Text variant="title">{preview.systemName}</Text>
        <Text variant="caption">
          {t('backup.preview.exported', {
            date: formatLongDate(preview.exportedAt),
            size: formatFileSize(preview.size),
          })}
        </Text>
      </View>
    </Card>
  );
};
