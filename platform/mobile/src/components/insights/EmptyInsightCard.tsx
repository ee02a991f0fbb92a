import type { ReactElement } from 'react';
import { Text } from '../ui';
import { InsightCard } from './InsightCard';

type EmptyInsightCardProps = { title: string; message: string };

export const EmptyInsightCard = ({
  title,
  message,
}: EmptyInsightCardProps): ReactElement => (
  <InsightCard title={title}>
    <Text variant="label" className="font-regular text-muted-foreground">
      {message}
    </Text>
  </InsightCard>
);
