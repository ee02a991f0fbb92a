import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui';

type TabHeaderProps = PropsWithChildren<{ title: string; overline?: string }>;

/** The header of a tab. Its children are the trailing actions. */
export const TabHeader = ({
  title,
  overline,
  children,
}: TabHeaderProps): ReactElement => (
  <View className="min-h-[68px] flex-row items-center gap-2 px-5 pb-2">
    <View className="flex-1">
      {overline !== undefined && (
        <Text variant="control" className="font-medium text-muted-foreground">
          {overline}
        </Text>
      )}
      <Text
        role="heading"
        variant="display"
        numberOfLines={1}
        className="pb-0.5"
      >
        {title}
      </Text>
    </View>
    {children}
  </View>
);
