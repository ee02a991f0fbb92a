import type { Session } from '@withal/common';
import { createAppStore } from './createAppStore';

/** The current fronters. openSessions is null until FronterLoader has read it. */
export const useFronterStore = createAppStore<{
  openSessions: Session[] | null;
  hasError: boolean;
}>({ openSessions: null, hasError: false });

const NO_SESSIONS: Session[] = [];

export const useOpenSessions = (): Session[] =>
  useFronterStore(({ openSessions }) => openSessions ?? NO_SESSIONS);

/** Re-renders its caller only when this member starts or stops fronting. */
export const useIsFronting = (memberId: string): boolean =>
  useFronterStore(
    ({ openSessions }) =>
      openSessions?.some((session) => session.memberId === memberId) ?? false,
  );

export const getFronterIds = (): string[] =>
  useFronterStore.getState().openSessions?.map(({ memberId }) => memberId) ??
  [];
