import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { cn } from '../../lib/cn';
import { FLOATING_SHADOW } from '../../theme';
import { Icon, PressableScale, Text } from '../ui';
import { useBottomInset } from './useBottomInset';

type FloatingButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
};

/** A screen's main action. With large text it shows the icon alone. */
export const FloatingButton = ({
  icon,
  label,
  onPress,
}: FloatingButtonProps): ReactElement => {
  const { isLargeText } = useLayoutMetrics();
  const bottom = useBottomInset() + 16;
  return (
    <View className="absolute right-5" style={{ bottom }}>
      <PressableScale aria-label={label} onPress={() => onPress()}>
        <View
          className={cn(
            'flex-row items-center justify-center gap-2 rounded-full bg-primary',
            isLargeText ? 'size-14' : 'h-[52px] px-[22px]',
          )}
          style={FLOATING_SHADOW}
        >
          <Icon
            icon={icon}
            size={isLargeText ? 26 : 20}
            token="primary-foreground"
          />
          {!isLargeText && (
            <Text className="font-semibold text-primary-foreground">
              {label}
            </Text>
          )}
        </View>
      </PressableScale>
    </View>
  );
};
