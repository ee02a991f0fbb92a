import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** radio for one choice of several, checkbox for many, button for an action. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  isSelected?: boolean;
  dotColor?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
};

export const Chip = ({
  label,
  onPress,
  role = 'button',
  accessibilityLabel = label,
  isSelected = false,
  dotColor,
  icon,
  trailingIcon,
}: ChipProps): ReactElement => {
  const token = isSelected ? 'primary-foreground' : 'foreground';
  return (
    <PressableScale
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="max-w-full py-1"
    >
      <View
        className={cn(
          'min-h-9 min-w-11 max-w-72 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        {dotColor !== undefined && (
          <View
            className="size-2.5 rounded-full"
            style={{ backgroundColor: dotColor }}
          />
        )}
        {icon && <Icon icon={icon} size={16} token={token} />}
        <Text
          variant="control"
          numberOfLines={1}
          className={cn(
            'shrink font-medium',
            isSelected && 'text-primary-foreground',
          )}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} token={token} />}
      </View>
    </PressableScale>
  );
};
