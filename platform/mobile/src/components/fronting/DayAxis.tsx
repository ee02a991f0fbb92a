import type { TimeRange } from '@withal/common';
import { setHours } from 'date-fns/setHours';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDateFormatter, useLayoutMetrics } from '../../hooks';
import { Text } from '../ui';
import { getRangeFraction } from './getRangeFraction';

type DayAxisProps = { day: TimeRange };

/** Positions labels by time, since a daylight-saving day has 23 or 25 hours. */
export const DayAxis = ({ day }: DayAxisProps): ReactElement => {
  const { formatHour } = useDateFormatter();
  const { isLargeText } = useLayoutMetrics();
  const innerHours = isLargeText ? [12] : [6, 12, 18];
  const innerTimes = innerHours.map((hour) =>
    setHours(day.startAt, hour).getTime(),
  );
  return (
    <View className="flex-row justify-between">
      <Text variant="axis">{formatHour(day.startAt)}</Text>
      {innerTimes.map((time) => (
        <Text
          key={time}
          variant="axis"
          className="absolute -ml-8 w-16 text-center"
          style={{ left: `${100 * getRangeFraction(time, day)}%` }}
        >
          {formatHour(time)}
        </Text>
      ))}
      <Text variant="axis">{formatHour(day.endAt)}</Text>
    </View>
  );
};
