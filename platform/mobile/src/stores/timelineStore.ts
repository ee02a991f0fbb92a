import type { Note } from '@withal/common';
import { getDayRange, type TimelineFilter } from '@withal/core/timeline';
import { createAppStore } from './createAppStore';

type TimelineState = {
  /** The list scrolls to the top whenever this object is replaced. */
  filter: Required<TimelineFilter>;
  isSearchOpen: boolean;
};

export const useTimelineStore = createAppStore<TimelineState>({
  filter: { type: 'all', memberIds: [], searchQuery: '', beforeAt: null },
  isSearchOpen: false,
});

export const updateTimelineFilter = (changes: TimelineFilter): void =>
  useTimelineStore.setState(({ filter }) => ({
    filter: { ...filter, ...changes },
  }));

export const clearTimelineFilters = (): void =>
  useTimelineStore.setState(useTimelineStore.getInitialState());

export const openTimelineSearch = (): void => {
  useTimelineStore.setState({ isSearchOpen: true });
  updateTimelineFilter({ type: 'notes' });
};

export const closeTimelineSearch = (): void => {
  useTimelineStore.setState({ isSearchOpen: false });
  updateTimelineFilter({ type: 'all', searchQuery: '' });
};

/** Starts the list at the day that contains `at`. Today needs no upper bound. */
export const jumpToDay = (at: number, now: number): void => {
  const { endAt } = getDayRange(at);
  updateTimelineFilter({ beforeAt: endAt <= now ? endAt : null });
};

/** Starts the list at the note's day, and clears each filter that excludes it. */
export const revealNote = (
  note: Pick<Note, 'at' | 'memberIds'>,
  now: number,
): void => {
  const { filter, isSearchOpen } = useTimelineStore.getState();
  if (isSearchOpen) closeTimelineSearch();
  if (filter.type === 'sessions') updateTimelineFilter({ type: 'all' });
  if (!filter.memberIds.some((id) => note.memberIds.includes(id)))
    updateTimelineFilter({ memberIds: [] });
  jumpToDay(note.at, now);
};
