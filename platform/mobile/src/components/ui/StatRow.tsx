import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { cn } from '../../lib/cn';
import { Card } from './Card';
import { Text } from './Text';

type StatRowProps = { stats: { label: string; value: string }[] };

/** Figures side by side. In a compact layout they size to content and wrap. */
export const StatRow = ({ stats }: StatRowProps): ReactElement => {
  const { isCompact } = useLayoutMetrics();
  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={cn('grow py-3', isCompact ? 'px-3' : 'px-3.5')}
          style={{ minWidth: `${(isCompact ? 70 : 88) / stats.length}%` }}
        >
          <Text variant="title">{value}</Text>
          <Text variant="caption">{label}</Text>
        </Card>
      ))}
    </View>
  );
};
