import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { MemberOverview } from '@withal/common';
import {
  getDayRange,
  listTimelinePage,
  TIMELINE_PAGE_SIZE,
  type TimelineCursor,
  type TimelineFilter,
} from '@withal/core/timeline';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useCoreContext,
  usePagedQuery,
  useTodayStart,
  type PageRequest,
} from '../../hooks';
import { ScreenList } from '../layout';
import { QueryFallback, RetryNotice, Text } from '../ui';
import { DayHeading } from './DayHeading';
import { EntryRow } from './EntryRow';
import { buildTimelineRows, getRowKey, type TimelineRow } from './timelineRows';

type TimelineListProps = {
  /** Must be memoized: a new object restarts the list from the top. */
  filter: TimelineFilter;
  membersById: Map<string, MemberOverview>;
  emptyState: ReactElement;
};

export const TimelineList = ({
  filter,
  membersById,
  emptyState,
}: TimelineListProps): ReactElement => {
  const { t } = useTranslation();
  const { database } = useCoreContext();
  const todayStart = useTodayStart();

  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const loadPage = useCallback(
    async (request: PageRequest<TimelineCursor>) => {
      const page = await listTimelinePage(database, { ...filter, ...request });
      return { items: page.entries, nextCursor: page.nextCursor };
    },
    [database, filter],
  );
  const {
    data: entries,
    hasError,
    hasNextPage,
    loadNextPage,
  } = usePagedQuery(loadPage, TIMELINE_PAGE_SIZE);

  const { type, beforeAt = null, searchQuery } = filter;
  const hasCharts = type !== 'notes';
  const firstDayStart =
    beforeAt === null ? todayStart : getDayRange(beforeAt, -1).startAt;
  const rows = useMemo(
    () =>
      entries && buildTimelineRows(entries, hasCharts ? firstDayStart : null),
    [entries, firstDayStart, hasCharts],
  );
  if (!rows) return <QueryFallback hasError={hasError} />;

  const footer = (
    <View className="pt-5">
      {hasNextPage ? (
        <QueryFallback hasError={false} />
      ) : (
        <Text variant="caption" className="text-center">
          {t('timeline.end')}
        </Text>
      )}
    </View>
  );
  return (
    <>
      {hasError && (
        <View className="px-5 py-2">
          <RetryNotice message={t('timeline.pageFailed')} />
        </View>
      )}
      <ScreenList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={({ kind }) => kind}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListEmptyComponent={emptyState}
        ListFooterComponent={rows.length > 0 && !hasError ? footer : null}
        renderItem={({ item: row }) =>
          row.kind === 'day' ? (
            <DayHeading
              day={row}
              membersById={membersById}
              hasChart={hasCharts}
            />
          ) : (
            <EntryRow
              entry={row}
              membersById={membersById}
              searchQuery={searchQuery}
            />
          )
        }
      />
    </>
  );
};
