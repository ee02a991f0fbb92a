import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

type SectionHeadingProps = {
  title: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
};

export const SectionHeading = ({
  title,
  action,
}: SectionHeadingProps): ReactElement => (
  <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
    <Text role="heading" className="shrink py-2.5 font-semibold">
      {title}
    </Text>
    {action && (
      <Pressable
        role="button"
        aria-label={action.accessibilityLabel}
        onPress={() => action.onPress()}
        className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
      >
        <Text variant="label" className="text-muted-foreground">
          {action.label}
        </Text>
      </Pressable>
    )}
  </View>
);
