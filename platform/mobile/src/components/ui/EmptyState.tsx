import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type EmptyStateProps = PropsWithChildren<{
  /** Usually an IconCircle of size 80. */
  illustration: ReactNode;
  title: string;
  message: string;
}>;

/** A centred message. Its children are the actions below it. */
export const EmptyState = ({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement => (
  <View className="grow items-center justify-center gap-5 py-8">
    {illustration}
    <View className="w-full max-w-80 gap-2">
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text className="text-center text-muted-foreground">{message}</Text>
    </View>
    {!!children && <View className="max-w-full gap-2">{children}</View>}
  </View>
);
