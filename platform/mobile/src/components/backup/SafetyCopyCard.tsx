import { PALETTE } from '@withal/common';
import type { SafetyCopy } from '@withal/core/backup';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormatter, useLayoutMetrics } from '../../hooks';
import { cn } from '../../lib/cn';
import { formatFileSize } from '../../lib/quantities';
import { Button, Card, IconCircle, Text } from '../ui';
import { formatRecordCounts } from './formatRecordCounts';

type SafetyCopyCardProps = {
  copy: SafetyCopy;
  onRestore: () => void;
  onDelete: () => void;
};

export const SafetyCopyCard = ({
  copy,
  onRestore,
  onDelete,
}: SafetyCopyCardProps): ReactElement => {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutMetrics();
  const date = useDateFormatter().formatDayAndTime(copy.createdAt);
  const buttonClassName = cn(!isLargeText && 'flex-1');
  return (
    <Card className="mt-3 gap-3 pb-3.5">
      <View className="flex-row items-center gap-3">
        {!isLargeText && (
          <IconCircle icon={ShieldCheck} size={46} color={PALETTE.teal} />
        )}
        <View className="flex-1">
          <Text className="font-semibold">{date}</Text>
          <Text variant="caption">{formatFileSize(copy.size)}</Text>
        </View>
      </View>
      <Text variant="label" className="font-regular text-muted-foreground">
        {formatRecordCounts(copy.counts)}
      </Text>
      <View className={cn('gap-2', !isLargeText && 'flex-row')}>
        <Button
          label={t('backup.safetyCopies.restore')}
          accessibilityLabel={t('backup.safetyCopies.restoreLabel', { date })}
          icon={Undo2}
          variant="muted"
          size="small"
          onPress={onRestore}
          className={buttonClassName}
        />
        <Button
          label={t('common.delete')}
          accessibilityLabel={t('backup.safetyCopies.deleteLabel', { date })}
          variant="destructiveOutline"
          size="small"
          onPress={onDelete}
          className={buttonClassName}
        />
      </View>
    </Card>
  );
};
