import type { MemberOverview } from '@withal/common';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormatter } from '../../hooks';
import { DailySessionChart } from '../fronting';
import { Text } from '../ui';
import type { DayRow } from './timelineRows';

type DayHeadingProps = {
  day: DayRow;
  membersById: Map<string, MemberOverview>;
  hasChart: boolean;
};

export const DayHeading = ({
  day: { at, hasEntries },
  membersById,
  hasChart,
}: DayHeadingProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useDateFormatter();
  const title = formatDay(at);
  const subtitle = [format(at, t('time.patterns.weekday')), formatDate(at)]
    .filter((part) => part !== title)
    .join(', ');

  return (
    <View className="gap-2.5 pb-1.5 pt-3.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" className="font-semibold">
          {title}
        </Text>
        <Text variant="label" className="font-regular text-muted-foreground">
          {subtitle}
        </Text>
      </View>
      {/* The key keeps a recycled heading from showing another day's sessions. */}
      {hasChart && (
        <DailySessionChart key={at} dayStart={at} membersById={membersById} />
      )}
      {!hasEntries && (
        <Text variant="caption" className="py-1 text-center">
          {t('timeline.noEntriesOnDay')}
        </Text>
      )}
    </View>
  );
};
