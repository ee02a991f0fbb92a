import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useAccentColors } from '../../theme';

const GRADIENT_HEIGHT = 320;

type HeaderGradientProps = { color: string; isVisible: boolean };

/** Starts at the top edge of the screen, behind the status bar. */
export const HeaderGradient = ({
  color,
  isVisible,
}: HeaderGradientProps): ReactElement => {
  const gradientId = useId();
  const accent = useAccentColors(color);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: 200 }),
  }));
  return (
    <View aria-hidden className="absolute inset-x-0 top-0">
      <Animated.View style={animatedStyle}>
        <Svg width="100%" height={GRADIENT_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={accent.avatar} />
              <Stop offset={1} stopColor={accent.avatar} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
    </View>
  );
};
