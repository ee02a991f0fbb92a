import {
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import { useTodayStart } from '../hooks';
import { createDateFormatter } from '../lib/dateFormatter';
import { DateFormatContext, useServices } from './appContexts';

const subscribeToAppState = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

/** Replaces the formatter at midnight and when the 24-hour setting changes. */
export const DateFormatProvider = ({
  children,
}: PropsWithChildren): ReactElement => {
  const { systemSettings } = useServices();
  const todayStart = useTodayStart();
  const uses24HourClock = useSyncExternalStore(
    subscribeToAppState,
    systemSettings.uses24HourClock,
  );
  const formatter = useMemo(
    () => createDateFormatter(todayStart, uses24HourClock),
    [todayStart, uses24HourClock],
  );
  return <DateFormatContext value={formatter}>{children}</DateFormatContext>;
};
