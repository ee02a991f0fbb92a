import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '../../lib/cn';
import { Text } from './Text';

type SegmentedControlProps<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedControl = <Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement => (
  <View role="radiogroup" className="flex-row rounded-full bg-muted px-1">
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          className="flex-1 py-1 active:opacity-60"
        >
          <View
            className={cn(
              'min-h-9 grow items-center justify-center rounded-full border py-1',
              isSelected ? 'border-border bg-card' : 'border-muted bg-muted',
            )}
          >
            <Text
              variant="control"
              className={cn(
                'text-center',
                !isSelected && 'font-medium text-muted-foreground',
              )}
            >
              {option.label}
            </Text>
          </View>
        </Pressable>
      );
    })}
  </View>
);
