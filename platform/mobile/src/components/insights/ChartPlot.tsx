import { RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import {
  CartesianChart,
  type PointsArray,
  type ChartBounds,
} from 'victory-native';
import { useTheme } from '../../theme';

/** The space around the columns, so that a marker at an edge is not clipped. */
export const PLOT_INSETS = { top: 10, bottom: 10, left: 4, right: 4 };

const SELECTION_OPACITY = 0.14;

export type PlotGeometry = {
  points: PointsArray;
  /** Empty without a selection. */
  selectedPoints: PointsArray;
  chartBounds: ChartBounds;
  /** The position of the lowest grid line. */
  baselineY: number;
};

type ChartPlotProps = {
  values: (number | null)[];
  yTicks: readonly number[];
  selectedIndex: number | null;
  renderSeries: (geometry: PlotGeometry) => ReactNode;
};

/** The canvas: grid lines, and one column of equal width per value. */
export const ChartPlot = ({
  values,
  yTicks,
  selectedIndex,
  renderSeries,
}: ChartPlotProps): ReactElement => {
  const { colors } = useTheme();
  const xDomain: [number, number] = [0, values.length];
  const yDomain: [number, number] = [Math.min(...yTicks), Math.max(...yTicks)];
  return (
    <CartesianChart
      data={values.map((value, index) => ({ center: index + 0.5, value }))}
      xKey="center"
      yKeys={['value']}
      domain={{ x: xDomain, y: yDomain }}
      // Without a viewport, domainPadding is rounded and the grid lines move.
      viewport={{ x: xDomain, y: yDomain }}
      domainPadding={PLOT_INSETS}
      yAxis={[
        { tickValues: [...yTicks], lineColor: colors.border, lineWidth: 1 },
      ]}
    >
      {({ points, chartBounds, xScale, yScale }) => (
        <>
          {selectedIndex !== null && (
            <RoundedRect
              x={xScale(selectedIndex)}
              y={chartBounds.top}
              width={xScale(1) - xScale(0)}
              height={chartBounds.bottom - chartBounds.top}
              r={8}
              color={colors.foreground}
              opacity={SELECTION_OPACITY}
            />
          )}
          {renderSeries({
            points: points.value,
            selectedPoints: points.value.filter(
              (_, index) => index === selectedIndex,
            ),
            chartBounds,
            baselineY: yScale(yDomain[0]),
          })}
        </>
      )}
    </CartesianChart>
  );
};
