import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { cn } from '../../lib/cn';
import { Icon } from './Icon';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-[54px] flex-row items-center gap-3 py-1';

type ListRowProps = {
  title: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
};

export const ListRow = ({
  title,
  description,
  value,
  icon,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement => {
  const { isLargeText } = useLayoutMetrics();
  const valueText = value !== undefined && (
    <Text variant="label" className="font-regular text-muted-foreground">
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !isLargeText && (
        <Icon
          icon={icon}
          token={isDestructive ? 'destructive' : 'foreground'}
        />
      )}
      <View className="flex-1 py-2">
        <Text className={cn(isDestructive && 'text-destructive')}>{title}</Text>
        {description !== undefined && (
          <Text variant="caption">{description}</Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={cn(ROW_CLASSES, 'active:opacity-60')}
    >
      {content}
      {trailing === undefined && (
        <Icon icon={ChevronRight} size={18} token="muted-foreground" />
      )}
    </Pressable>
  );
};
