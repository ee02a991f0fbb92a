import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { useAccentColors, useTheme } from '../../theme';

const BAR_HEIGHT = 9;
const BAR_SHAPE = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
// About BAR_HEIGHT, so that the smallest value is still a visible dot.
const MIN_WIDTH_PERCENT = 3.5;
const TIMING = { duration: 250 };

const AnimatedRect = Animated.createAnimatedComponent(Rect);

type RankedBarProps = {
  color: string;
  /** From 0 to 1. */
  fraction: number;
};

/** Grows to fraction. withTiming skips the animation under Reduce Motion. */
export const RankedBar = ({
  color,
  fraction,
}: RankedBarProps): ReactElement => {
  const { colors } = useTheme();
  const accent = useAccentColors(color);
  const widthPercent = useSharedValue(MIN_WIDTH_PERCENT);
  const animatedProps = useAnimatedProps(() => ({
    width: `${widthPercent.get()}%`,
  }));

  useEffect(() => {
    widthPercent.set(
      withTiming(Math.max(100 * fraction, MIN_WIDTH_PERCENT), TIMING),
    );
  }, [fraction, widthPercent]);

  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      <Rect {...BAR_SHAPE} width="100%" fill={colors.muted} />
      <AnimatedRect
        {...BAR_SHAPE}
        animatedProps={animatedProps}
        fill={accent.solid}
      />
    </Svg>
  );
};
