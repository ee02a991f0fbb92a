import type { Group } from '@withal/common';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccentColors } from '../../theme';
import { Text } from '../ui';

type GroupTagProps = { group: Group };

export const GroupTag = ({ group }: GroupTagProps): ReactElement => {
  const accent = useAccentColors(group.color);
  return (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-full border border-border bg-card px-2.5 py-1">
      <View
        className="size-2 rounded-full"
        style={{ backgroundColor: accent.solid }}
      />
      <Text
        variant="caption"
        numberOfLines={1}
        className="shrink font-medium text-foreground"
      >
        {group.name}
      </Text>
    </View>
  );
};
