import type { InitialState } from '@react-navigation/native';
import { idSchema } from '@withal/common';
import type { FlagStore } from '@withal/core/services';
import { z } from 'zod';
import type { StackRoutes, TabRoutes } from './types';

const matchRouteNames = (...names: (keyof StackRoutes | keyof TabRoutes)[]) =>
  z.literal(names);

const tabSchema = matchRouteNames('Home', 'Members', 'Timeline', 'Insights');

// A route belongs here only if it needs no re-authentication and no in-memory
// state. Parsing removes every parameter that is not listed.
const routeSchema = z.union([
  z.object({ name: matchRouteNames('Settings', 'RecentlyDeleted', 'Support') }),
  z.object({
    name: matchRouteNames('MemberDetail', 'MemberNotes', 'MemberSessions'),
    params: z.object({ memberId: idSchema }),
  }),
  z.object({
    name: matchRouteNames('NoteEditor'),
    params: z.object({
      noteId: idSchema.optional(),
      memberIds: z.array(idSchema).optional(),
    }),
  }),
]);

const lastScreenSchema = z.object({
  tab: tabSchema,
  routes: z.array(routeSchema),
});

/** Serializes the tab, and the stack up to its first unrestorable route. */
export const serializeLastScreen = (state: InitialState): string => {
  const [mainRoute, ...stackRoutes] = state.routes;
  const tabState = mainRoute?.state;
  const tab = tabState?.routes[tabState.index ?? 0]?.name ?? 'Home';
  const routes = [];
  for (const stackRoute of stackRoutes) {
    const result = routeSchema.safeParse(stackRoute);
    if (!result.success) break;
    routes.push(result.data);
  }
  return JSON.stringify({ tab, routes });
};

const parseLastScreen = (json: string): InitialState => {
  const { tab, routes } = lastScreenSchema.parse(JSON.parse(json));
  const mainRoute = { name: 'Main', state: { routes: [{ name: tab }] } };
  return { routes: [mainRoute, ...routes] };
};

/** Ignores a failed write, which only changes where the next launch starts. */
export const saveLastScreen = (flagStore: FlagStore, json: string): void => {
  flagStore.setFlag('lastScreen', json).catch(() => undefined);
};

export const clearLastScreen = (flagStore: FlagStore): void =>
  saveLastScreen(flagStore, '');

/**
 * Reads the flag and clears it, so that a screen that terminates the process is
 * not restored twice. Resolves null for a missing, invalid or unreadable value.
 */
export const consumeLastScreen = async (
  flagStore: FlagStore,
): Promise<InitialState | null> => {
  try {
    const json = await flagStore.getFlag('lastScreen');
    if (!json) return null;
    await flagStore.setFlag('lastScreen', '');
    return parseLastScreen(json);
  } catch {
    return null;
  }
};
