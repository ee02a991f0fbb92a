import * as SwitchPrimitive from '@rn-primitives/switch';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { cn } from '../../lib/cn';
import { useTheme } from '../../theme';

const THUMB_TRAVEL = 20;

type SwitchProps = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** The track colour while on. */
  color?: string;
  isDisabled?: boolean;
};

export const Switch = ({
  label,
  isOn,
  onChange,
  color,
  isDisabled = false,
}: SwitchProps): ReactElement => {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 180 }) },
    ],
  }));
  return (
    <SwitchPrimitive.Root
      aria-label={label}
      checked={isOn}
      onCheckedChange={onChange}
      disabled={isDisabled}
    >
      <View
        className={cn(
          'my-1.5 h-8 w-[52px] items-start rounded-full p-0.5',
          isDisabled && 'opacity-40',
        )}
        style={{
          backgroundColor: isOn ? (color ?? colors.success) : colors.track,
        }}
      >
        <Animated.View style={thumbStyle}>
          <View className="size-7 rounded-full bg-thumb" />
        </Animated.View>
      </View>
    </SwitchPrimitive.Root>
  );
};
