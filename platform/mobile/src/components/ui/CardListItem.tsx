import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../lib/cn';

type CardListItemProps = PropsWithChildren<{
  isFirst: boolean;
  isLast: boolean;
}>;

/** Makes consecutive rows of a virtualized list look like one card. */
export const CardListItem = ({
  isFirst,
  isLast,
  children,
}: CardListItemProps): ReactElement => (
  <View
    className={cn(
      'border-x border-border bg-card px-4',
      isFirst && 'rounded-t-card border-t',
      isLast && 'rounded-b-card border-b',
    )}
  >
    {!isFirst && <View className="h-px bg-border" />}
    {children}
  </View>
);
