import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { Card, CheckMark, PressableScale, Text } from '../ui';

type ImportModeOptionProps = {
  title: string;
  description: string;
  isSelected: boolean;
  onSelect: () => void;
};

export const ImportModeOption = ({
  title,
  description,
  isSelected,
  onSelect,
}: ImportModeOptionProps): ReactElement => (
  <PressableScale
    role="radio"
    aria-checked={isSelected}
    onPress={() => onSelect()}
  >
    <Card
      className={cn(
        'flex-row items-center gap-3',
        // The padding compensates for the border, so the text does not move.
        isSelected && 'border-2 border-primary p-[15px]',
      )}
    >
      <View className="flex-1 gap-0.5">
        <Text className="font-semibold">{title}</Text>
        <Text variant="label" className="font-regular text-muted-foreground">
          {description}
        </Text>
      </View>
      <CheckMark isChecked={isSelected} />
    </Card>
  </PressableScale>
);
