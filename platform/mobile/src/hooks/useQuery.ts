import { NavigationContext } from '@react-navigation/native';
import type { Database } from '@withal/core/database';
import isEqual from 'fast-deep-equal/es6';
import { useCallback, useContext, useEffect, useState } from 'react';
import { useCoreContext } from '../contexts/appContexts';
import { revisionStore } from '../stores/revisionStore';

export type QueryResult<Data> = {
  /** Undefined until the first load. A reload keeps the previous value. */
  data: Data | undefined;
  hasError: boolean;
};

/**
 * Runs loadData, which must be memoized, and runs it again after each write:
 * at once on the focused screen, and on focus elsewhere. Equal data keeps its
 * identity, so a write re-renders only what it changed.
 */
export const useQuery = <Data>(
  loadData: () => Promise<Data>,
): QueryResult<Data> => {
  const navigation = useContext(NavigationContext);
  const [result, setResult] = useState<QueryResult<Data>>({
    data: undefined,
    hasError: false,
  });

  useEffect(() => {
    let requestedRevision: number | null = null;

    const refreshData = async (): Promise<void> => {
      const { revision } = revisionStore.getState();
      if (revision === requestedRevision) return;
      requestedRevision = revision;
      try {
        const next = { data: await loadData(), hasError: false };
        if (revision !== requestedRevision) return;
        setResult((previous) => (isEqual(previous, next) ? previous : next));
      } catch {
        if (revision !== requestedRevision) return;
        setResult(({ data }) => ({ data, hasError: true }));
      }
    };

    void refreshData();
    const removeFocusListener = navigation?.addListener('focus', refreshData);
    const unsubscribeFromWrites = revisionStore.subscribe(() => {
      if (!navigation || navigation.isFocused()) void refreshData();
    });
    return () => {
      requestedRevision = null;
      removeFocusListener?.();
      unsubscribeFromWrites();
    };
  }, [loadData, navigation]);

  return result;
};

/** useQuery for a core query. Its arguments are compared by value. */
export const useDatabaseQuery = <Arguments extends unknown[], Data>(
  query: (database: Database, ...queryArguments: Arguments) => Promise<Data>,
  ...queryArguments: Arguments
): QueryResult<Data> => {
  const { database } = useCoreContext();
  const [stableArguments, setStableArguments] = useState(queryArguments);
  if (!isEqual(stableArguments, queryArguments))
    setStableArguments(queryArguments);
  return useQuery(
    useCallback(
      () => query(database, ...stableArguments),
      [database, query, stableArguments],
    ),
  );
};
