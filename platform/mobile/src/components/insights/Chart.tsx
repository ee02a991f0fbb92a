import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { cn } from '../../lib/cn';
import { TYPOGRAPHY } from '../../theme';
import { Text } from '../ui';
import type { XAxisTick } from './chartAxes';
import { ChartPlot, PLOT_INSETS, type PlotGeometry } from './ChartPlot';
import { ChartTouchArea } from './ChartTouchArea';
import { ChartXAxis } from './ChartXAxis';

const PLOT_HEIGHT = 124;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export type ChartColumn = {
  /** Unique within the chart, such as "Yesterday". */
  label: string;
  value: number | null;
  valueText: string;
};

type ChartProps<Tick> = {
  title: string;
  /** Shown in place of the readout while no column is selected. */
  summary: string;
  columns: ChartColumn[];
  xTicks: XAxisTick[];
  /** Ascending and evenly spaced. */
  yTicks: readonly Tick[];
  renderYTick?: (tick: Tick) => ReactNode;
  renderSeries: (geometry: PlotGeometry) => ReactNode;
};

/**
 * A plot with a readout of the selected column. Screen readers step through
 * the same readouts. Axis labels are views, so they follow the system text size.
 */
export const Chart = <Tick extends number>({
  title,
  summary,
  columns,
  xTicks,
  yTicks,
  renderYTick = (tick) => <Text variant="axis">{tick}</Text>,
  renderSeries,
}: ChartProps<Tick>): ReactElement => {
  const { t } = useTranslation();
  const { fontScale, isLargeText } = useLayoutMetrics();
  // Unlike an index, a label identifies the same day in another range.
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const selectedColumn = columns.find(({ label }) => label === selectedLabel);
  const selectedIndex = selectedColumn ? columns.indexOf(selectedColumn) : null;
  const lastIndex = columns.length - 1;
  const readout = selectedColumn
    ? t('insights.chart.readout', {
        label: selectedColumn.label,
        value: selectedColumn.valueText,
      })
    : summary;
  // Reserves space for a wrapped readout, so the plot stays under the finger.
  const readoutHeight =
    TYPOGRAPHY.caption.lineHeight * fontScale * (isLargeText ? 2 : 1);

  const selectColumn = (index: number): void =>
    setSelectedLabel(columns[index]?.label);

  const toggleColumn = (index: number): void =>
    index === selectedIndex ? setSelectedLabel(undefined) : selectColumn(index);

  // A step beyond either end clears the selection.
  const stepSelection = ({ nativeEvent }: AccessibilityActionEvent): void => {
    if (nativeEvent.actionName === 'increment')
      selectColumn(selectedIndex === null ? 0 : selectedIndex + 1);
    else selectColumn(selectedIndex === null ? lastIndex : selectedIndex - 1);
  };

  return (
    <View
      accessible
      // iOS derives no adjustable trait from role="slider".
      accessibilityRole="adjustable"
      aria-label={title}
      aria-valuetext={readout}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepSelection}
      className="gap-2"
    >
      <Text
        variant="caption"
        className={cn(selectedColumn && 'font-medium text-foreground')}
        style={{ minHeight: readoutHeight }}
      >
        {readout}
      </Text>
      <View aria-hidden className="flex-row gap-2">
        <View
          className="flex-col-reverse justify-between"
          style={{ height: PLOT_HEIGHT }}
        >
          {yTicks.map((tick) => (
            <View
              key={tick}
              className="min-w-4 justify-center"
              style={{ height: PLOT_INSETS.top + PLOT_INSETS.bottom }}
            >
              {renderYTick(tick)}
            </View>
          ))}
        </View>
        <View className="flex-1">
          <View style={{ height: PLOT_HEIGHT }}>
            <ChartPlot
              values={columns.map(({ value }) => value)}
              yTicks={yTicks}
              selectedIndex={selectedIndex}
              renderSeries={renderSeries}
            />
            <ChartTouchArea
              columnCount={columns.length}
              onTap={toggleColumn}
              onPan={selectColumn}
            />
          </View>
          <ChartXAxis ticks={xTicks} />
        </View>
      </View>
    </View>
  );
};
