import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { Text } from '../ui';
import type { XAxisTick } from './chartAxes';
import { PLOT_INSETS } from './ChartPlot';

const LABEL_WIDTH = 64;

/** Centres a label on its tick, except at the two ends of the axis. */
const getLabelStyle = (fraction: number): TextStyle => {
  if (fraction === 0) return { left: 0 };
  if (fraction === 1) return { right: 0 };
  return {
    left: `${100 * fraction}%`,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  };
};

type ChartXAxisProps = { ticks: XAxisTick[] };

export const ChartXAxis = ({ ticks }: ChartXAxisProps): ReactElement => (
  <View
    className="h-5"
    style={{ marginLeft: PLOT_INSETS.left, marginRight: PLOT_INSETS.right }}
  >
    {ticks.map(({ label, fraction }) => (
      <Text
        key={fraction}
        variant="axis"
        className="absolute bottom-0"
        style={getLabelStyle(fraction)}
      >
        {label}
      </Text>
    ))}
  </View>
);
