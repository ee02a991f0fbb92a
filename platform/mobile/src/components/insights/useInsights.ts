import { useIsFocused } from '@react-navigation/native';
import {
  getInsights,
  type Insights,
  type InsightsDayCount,
} from '@withal/core/insights';
import { useCallback, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import {
  useCoreContext,
  useMembers,
  useQuery,
  useTodayStart,
  type QueryResult,
} from '../../hooks';
import { invalidateQueries } from '../../stores/revisionStore';
import { createRankings, type Rankings } from './rankings';

export type InsightsData = { insights: Insights; rankings: Rankings };

/**
 * The range ends at the current time, so the figures go stale without a write.
 * Reloads on focus, on return to the foreground and at midnight.
 */
const useReloadWhenStale = (): void => {
  const isFocused = useIsFocused();
  const todayStart = useTodayStart();
  useEffect(() => {
    if (!isFocused) return;
    invalidateQueries();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') invalidateQueries();
    });
    return () => subscription.remove();
  }, [isFocused, todayStart]);
};

export const useInsights = (
  dayCount: InsightsDayCount,
): QueryResult<InsightsData> => {
  const { database, clock } = useCoreContext();
  // Precedes the queries, which would otherwise load twice on mount.
  useReloadWhenStale();
  const { data: memberIndex, hasError: hasMemberError } = useMembers();
  const { data: insights, hasError } = useQuery(
    useCallback(
      () => getInsights(database, dayCount, clock.getTime()),
      [clock, database, dayCount],
    ),
  );
  const data = useMemo(() => {
    if (!insights || !memberIndex) return undefined;
    return {
      insights,
      rankings: createRankings(insights, memberIndex.membersById),
    };
  }, [insights, memberIndex]);
  return { data, hasError: hasError || hasMemberError };
};
