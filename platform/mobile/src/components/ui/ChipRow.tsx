import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

/** A row that scrolls sideways, extending over its parent's page margin. */
export const ChipRow = ({ children }: PropsWithChildren): ReactElement => (
  <View className="-mx-5">
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View className="flex-row items-center gap-2 px-5">{children}</View>
    </ScrollView>
  </View>
);
