import { useNavigation } from '@react-navigation/native';
import { PALETTE } from '@withal/common';
import type { TimelineFilter } from '@withal/core/timeline';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { cn } from '../../lib/cn';
import { getFronterIds } from '../../stores/fronterStore';
import { clearTimelineFilters } from '../../stores/timelineStore';
import { Button, CircleCluster, EmptyState, IconCircle } from '../ui';

const CAUSE_ICONS = { search: Search, filters: ListFilter, date: CalendarDays };

/** The part of the filter that most likely excluded the entries, if any. */
const findCause = (
  filter: Required<TimelineFilter>,
): keyof typeof CAUSE_ICONS | null => {
  if (filter.searchQuery.trim() !== '') return 'search';
  if (filter.type !== 'all' || filter.memberIds.length > 0) return 'filters';
  return filter.beforeAt === null ? null : 'date';
};

type TimelineEmptyStateProps = { filter: Required<TimelineFilter> };

export const TimelineEmptyState = ({
  filter,
}: TimelineEmptyStateProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayoutMetrics();
  const cause = findCause(filter);

  if (cause)
    return (
      <EmptyState
        illustration={<IconCircle icon={CAUSE_ICONS[cause]} size={64} />}
        title={t(`timeline.noResults.${cause}.title`)}
        message={t(`timeline.noResults.${cause}.message`)}
      >
        {cause === 'filters' && (
          <Button
            label={t('timeline.clearFilters')}
            variant="outline"
            onPress={clearTimelineFilters}
          />
        )}
      </EmptyState>
    );

  const illustration = (
    <View className={cn(!isCompact && 'pt-24')}>
      <CircleCluster
        left={<IconCircle icon={Sun} color={PALETTE.amber} size={64} />}
        center={
          <IconCircle icon={NotebookPen} color={PALETTE.teal} size={84} />
        }
        right={<IconCircle icon={Moon} color={PALETTE.indigo} size={64} />}
      />
    </View>
  );
  return (
    <EmptyState
      illustration={illustration}
      title={t('timeline.empty.title')}
      message={t('timeline.empty.message')}
    >
      <Button
        label={t('timeline.empty.action')}
        onPress={() =>
          navigation.navigate('NoteEditor', { memberIds: getFronterIds() })
        }
      />
    </EmptyState>
  );
};
