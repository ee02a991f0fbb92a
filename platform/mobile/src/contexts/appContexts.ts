import type { Profile } from '@withal/common';
import type { CoreContext } from '@withal/core/services';
import { createContext, useContext, type Context } from 'react';
import type { DateFormatter } from '../lib/dateFormatter';
import type { AppServices } from '../services';

type Launch = { context: CoreContext; restartApp: () => void };

export const ServicesContext = createContext<AppServices | undefined>(
  undefined,
);
export const LaunchContext = createContext<Launch | undefined>(undefined);
export const ProfileContext = createContext<Profile | null | undefined>(
  undefined,
);
export const DateFormatContext = createContext<DateFormatter | undefined>(
  undefined,
);

const useRequiredContext = <Value>(
  context: Context<Value | undefined>,
  contextName: string,
): Value => {
  const value = useContext(context);
  if (value === undefined) throw new Error(`${contextName} has no provider`);
  return value;
};

export const useServices = (): AppServices =>
  useRequiredContext(ServicesContext, 'ServicesContext');

export const useCoreContext = (): CoreContext =>
  useRequiredContext(LaunchContext, 'LaunchContext').context;

/** Returns a function that discards all UI state and reopens the database. */
export const useRestartApp = (): (() => void) =>
  useRequiredContext(LaunchContext, 'LaunchContext').restartApp;

/** Returns null until first-run setup is complete. */
export const useProfile = (): Profile | null =>
  useRequiredContext(ProfileContext, 'ProfileContext');

export const useDateFormatter = (): DateFormatter =>
  useRequiredContext(DateFormatContext, 'DateFormatContext');
