import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDateFormatter, useLayoutMetrics } from '../../hooks';
import { cn } from '../../lib/cn';
import { updateTimelineFilter } from '../../stores/timelineStore';
import { Icon, Text } from '../ui';

type JumpStatusProps = {
  /** Exclusive: the midnight that ends the chosen day. */
  beforeAt: number;
};

export const JumpStatus = ({ beforeAt }: JumpStatusProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { isLargeText } = useLayoutMetrics();
  return (
    <View
      className={cn(
        'rounded-card bg-muted px-4',
        isLargeText ? 'pt-2' : 'flex-row items-center justify-between gap-3',
      )}
    >
      <Text variant="control" className="shrink font-regular">
        {t('timeline.jump.status', { date: formatDate(beforeAt - 1) })}
      </Text>
      <Pressable
        role="button"
        onPress={() => updateTimelineFilter({ beforeAt: null })}
        className="min-h-11 flex-row items-center gap-1 active:opacity-60"
      >
        <Icon icon={ArrowUp} size={16} />
        <Text variant="control">{t('timeline.jump.back')}</Text>
      </Pressable>
    </View>
  );
};
