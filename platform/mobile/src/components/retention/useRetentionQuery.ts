import { HOUR_MS } from '@withal/common';
import type { Database } from '@withal/core/database';
import { useCallback } from 'react';
import {
  useClockValue,
  useCoreContext,
  useQuery,
  type QueryResult,
} from '../../hooks';

/**
 * Runs a query that takes the current time. It also reruns every hour, because
 * daysRemaining decreases without a write.
 */
export const useRetentionQuery = <Data>(
  query: (database: Database, now: number) => Promise<Data>,
): QueryResult<Data> => {
  const { clock, database } = useCoreContext();
  const hourStart = useClockValue((now) => now - (now % HOUR_MS));
  return useQuery(
    useCallback(
      // hourStart alone would round a record deleted in this hour up to 31 days.
      () => query(database, Math.max(hourStart, clock.getTime())),
      [clock, database, hourStart, query],
    ),
  );
};
