import { listOpenSessions } from '@withal/core/sessions';
import { useLayoutEffect } from 'react';
import { useDatabaseQuery } from '../../hooks';
import { useFronterStore } from '../../stores/fronterStore';

/** Keeps the fronter store equal to the open sessions in the database. */
export const FronterLoader = (): null => {
  const { data: openSessions = null, hasError } =
    useDatabaseQuery(listOpenSessions);
  useLayoutEffect(() => {
    useFronterStore.setState({ openSessions, hasError });
  }, [openSessions, hasError]);
  return null;
};
