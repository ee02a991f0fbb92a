import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui';

type PageIntroProps = { title: string; message: string };

/** The large heading and the lead paragraph of a step in a flow. */
export const PageIntro = ({ title, message }: PageIntroProps): ReactElement => (
  <View className="gap-2.5 py-2">
    <Text role="heading" variant="display">
      {title}
    </Text>
    <Text className="text-muted-foreground">{message}</Text>
  </View>
);
