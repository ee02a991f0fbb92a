import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ActionDialog } from './ActionDialog';
import { CheckMark } from './CheckMark';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

export type MenuDialogOptions<Value> = {
  title: string;
  message?: string;
  items: {
    value: Value;
    label: string;
    description?: string;
    icon?: LucideIcon;
  }[];
  /** Makes the items a radio group. */
  selectedValue?: Value;
};

type MenuDialogProps<Value> = MenuDialogOptions<Value> & {
  onClose: (value: Value | null) => void;
};

export const MenuDialog = <Value,>({
  items,
  selectedValue,
  ...dialogProps
}: MenuDialogProps<Value>): ReactElement => {
  const isRadioGroup = selectedValue !== undefined;
  return (
    <ActionDialog {...dialogProps} actions={[]}>
      <View>
        {items.map(({ value, label, description, icon }) => (
          <Pressable
            key={label}
            role={isRadioGroup ? 'radio' : 'button'}
            aria-label={label}
            aria-checked={isRadioGroup ? value === selectedValue : undefined}
            accessibilityHint={description}
            onPress={() => dialogProps.onClose(value)}
            className="min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60"
          >
            {icon && <IconCircle icon={icon} />}
            <View className="flex-1">
              <Text className="font-medium">{label}</Text>
              {description !== undefined && (
                <Text variant="caption">{description}</Text>
              )}
            </View>
            {isRadioGroup && <CheckMark isChecked={value === selectedValue} />}
          </Pressable>
        ))}
      </View>
    </ActionDialog>
  );
};
