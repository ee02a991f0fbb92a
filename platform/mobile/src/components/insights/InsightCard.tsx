import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Text } from '../ui';

type InsightCardProps = PropsWithChildren<{
  title: string;
  legend?: ReactNode;
}>;

export const InsightCard = ({
  title,
  legend,
  children,
}: InsightCardProps): ReactElement => (
  <Card className="gap-1">
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Text role="heading" className="shrink font-semibold">
        {title}
      </Text>
      {legend}
    </View>
    {children}
  </Card>
);
