import { MINUTE_MS, type MemberOverview } from '@withal/common';
import {
  clipSessions,
  listSessionsInRange,
  packIntoLanes,
  type SessionSegment,
} from '@withal/core/sessions';
import { endOfDay } from 'date-fns/endOfDay';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useClockValue, useDatabaseQuery, useServices } from '../../hooks';
import { formatDuration } from '../../lib/quantities';
import { Text } from '../ui';
import { DayAxis } from './DayAxis';
import { SessionLanes } from './SessionLanes';

const MAX_LANE_COUNT = 4;

const describeSegments = (
  segments: SessionSegment[],
  membersById: Map<string, MemberOverview>,
): string => {
  if (segments.length === 0) return t('fronting.dayChart.empty');
  const durationsByMemberId = new Map<string, number>();
  for (const { memberId, startAt, endAt } of segments) {
    durationsByMemberId.set(
      memberId,
      (durationsByMemberId.get(memberId) ?? 0) + endAt - startAt,
    );
  }
  const totals = [...durationsByMemberId].map(
    ([memberId, durationMs]) =>
      `${membersById.get(memberId)?.name} ${formatDuration(durationMs)}`,
  );
  return t('fronting.dayChart.summary', { totals: totals.join(', ') });
};

type DailySessionChartProps = {
  /** Local midnight, in epoch milliseconds. */
  dayStart: number;
  membersById: Map<string, MemberOverview>;
};

/** The day strip. Its height does not depend on the number of lanes. */
export const DailySessionChart = ({
  dayStart,
  membersById,
}: DailySessionChartProps): ReactElement => {
  const { clock } = useServices();
  const day = { startAt: dayStart, endAt: endOfDay(dayStart).getTime() + 1 };
  const { data: sessions = [] } = useDatabaseQuery(listSessionsInRange, day);
  // Re-renders every minute until the day ends, so open sessions grow.
  useClockValue((now) => Math.floor(Math.min(now, day.endAt) / MINUTE_MS));
  const segments = clipSessions(sessions, day, clock.getTime());
  const { lanes, overflowCount } = packIntoLanes(segments, MAX_LANE_COUNT);

  return (
    <View
      accessible
      role="img"
      aria-label={describeSegments(segments, membersById)}
      className="flex-row gap-2"
    >
      <View className="flex-1 gap-1">
        <SessionLanes day={day} lanes={lanes} membersById={membersById} />
        <DayAxis day={day} />
      </View>
      {overflowCount > 0 && (
        <Text variant="axis" className="pt-1 font-semibold">
          {t('fronting.dayChart.overflow', { count: overflowCount })}
        </Text>
      )}
    </View>
  );
};
