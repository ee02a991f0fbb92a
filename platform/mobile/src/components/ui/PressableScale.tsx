import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 150 };

type PressableScaleProps = Omit<PressableProps, 'children'> & {
  children: ReactNode;
};

/** A button whose content shrinks and dims while it is pressed. */
export const PressableScale = ({
  children,
  ...props
}: PressableScaleProps): ReactElement => {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));
  return (
    <Pressable
      role="button"
      onPressIn={() => pressProgress.set(withTiming(1, TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, TIMING))}
      {...props}
    >
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </Pressable>
  );
};
