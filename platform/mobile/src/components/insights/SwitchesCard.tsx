import type { DailySwitches } from '@withal/core/insights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Area, Line, Scatter } from 'victory-native';
import { useDateFormatter, useLayoutMetrics } from '../../hooks';
import { useTheme } from '../../theme';
import { BriefSessionLegend } from './BriefSessionLegend';
import { Chart } from './Chart';
import { getCountTicks } from './chartAxes';
import type { PlotGeometry } from './ChartPlot';
import { InsightCard } from './InsightCard';
import { useDayTicks } from './useDayTicks';

type SwitchesCardProps = { days: DailySwitches[]; briefSessionCount: number };

export const SwitchesCard = ({
  days,
  briefSessionCount,
}: SwitchesCardProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const { card, foreground } = useTheme().colors;
  const { isCompact } = useLayoutMetrics();
  const xTicks = useDayTicks(days);
  const title = t('insights.switches.title');
  const maxCount = Math.max(...days.map(({ switchCount }) => switchCount));
  const legend = briefSessionCount > 0 && (
    <BriefSessionLegend count={briefSessionCount} />
  );

  const describeSwitches = (day: DailySwitches): string => {
    const switches = t('insights.switches.count', { count: day.switchCount });
    if (day.briefSessionCount === 0) return switches;
    return t('insights.switches.countWithBrief', {
      switches,
      count: day.briefSessionCount,
    });
  };

  const renderSeries = ({
    points,
    selectedPoints,
    baselineY,
  }: PlotGeometry): ReactElement => {
    const briefPoints = points.filter(
      (_, index) => days[index]?.briefSessionCount,
    );
    return (
      <>
        <Area
          points={points}
          y0={baselineY}
          color={foreground}
          opacity={0.11}
        />
        <Line
          points={points}
          color={foreground}
          strokeWidth={2}
          strokeCap="round"
          strokeJoin="round"
        />
        <Scatter
          points={[...briefPoints, ...selectedPoints]}
          radius={4.5}
          color={foreground}
        />
        <Scatter points={briefPoints} radius={2.5} color={card} />
      </>
    );
  };

  return (
    <InsightCard title={title} legend={!isCompact && legend}>
      <Chart
        title={title}
        summary={t('insights.switches.summary', { count: maxCount })}
        columns={days.map((day) => ({
          label: formatDay(day.dayStartAt),
          value: day.switchCount,
          valueText: describeSwitches(day),
        }))}
        xTicks={xTicks}
        yTicks={getCountTicks(maxCount)}
        renderSeries={renderSeries}
      />
      {isCompact && legend}
    </InsightCard>
  );
};
