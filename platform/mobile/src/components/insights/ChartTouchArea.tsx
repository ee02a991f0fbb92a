import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { getColumnIndex } from './chartAxes';
import { PLOT_INSETS } from './ChartPlot';

const TOUCH_SLOP = 6;

type ChartTouchAreaProps = {
  columnCount: number;
  onTap: (columnIndex: number) => void;
  onPan: (columnIndex: number) => void;
};

/**
 * Covers a plot and reports the touched column. A vertical drag fails both
 * gestures, so the screen scrolls. victory-native's own press state is not
 * used, because it ignores taps and ends when the finger lifts.
 */
export const ChartTouchArea = ({
  columnCount,
  onTap,
  onPan,
}: ChartTouchAreaProps): ReactElement => {
  const [width, setWidth] = useState(0);
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: 2 * TOUCH_SLOP,
    onActivate: ({ x }) => onTap(getColumnIndex(x, width, columnCount)),
  });
  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onUpdate: ({ x }) => onPan(getColumnIndex(x, width, columnCount)),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={{ position: 'absolute', ...PLOT_INSETS, top: 0, bottom: 0 }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      />
    </GestureDetector>
  );
};
