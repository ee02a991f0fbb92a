import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { cn } from '../../lib/cn';
import { Card } from './Card';
import { Text } from './Text';

// A longer value does not fit into one third of a phone's width.
const MAX_EQUAL_WIDTH_LENGTH = 6;

type StatRowProps = { stats: { label: string; value: string }[] };

/** Figures in equal columns or, where those are too narrow, sized to content. */
export const StatRow = ({ stats }: StatRowProps): ReactElement => {
  const { isCompact, isLargeText } = useLayoutMetrics();
  const hasLongValue = stats.some(
    ({ value }) => value.length > MAX_EQUAL_WIDTH_LENGTH,
  );
  const isSizedToContent =
    isLargeText || (stats.length > 2 && (isCompact || hasLongValue));
  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={cn('py-3', isSizedToContent ? 'grow px-3' : 'flex-1 pr-1')}
        >
          <Text variant="title">{value}</Text>
          <Text variant="caption">{label}</Text>
        </Card>
      ))}
    </View>
  );
};
