import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useServices } from '../contexts/appContexts';

const COMPACT_WIDTH = 350;
const LARGE_FONT_SCALE = 1.3;
const MAX_FONT_SCALE = 2;

type LayoutMetrics = {
  width: number;
  fontScale: number;
  /** A narrow phone or enlarged text: rows have space for less. */
  isCompact: boolean;
  /** Side-by-side text should be stacked. */
  isLargeText: boolean;
};

export const useLayoutMetrics = (): LayoutMetrics => {
  const { systemSettings } = useServices();
  const { width } = useSafeAreaFrame();
  // Subscribes to changes of the system text size.
  useWindowDimensions();
  const fontScale = Math.min(systemSettings.getFontScale(), MAX_FONT_SCALE);
  return {
    width,
    fontScale,
    isCompact: width / fontScale < COMPACT_WIDTH,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
};
