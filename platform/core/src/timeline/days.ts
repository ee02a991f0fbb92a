import type { TimeRange } from '@withal/common';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { TimelineEntry } from './types';

export type TimelineDay = { range: TimeRange; entries: TimelineEntry[] };

/** The local calendar day that lies dayOffset days after the one containing `at`. */
export const getDayRange = (at: number, dayOffset = 0): TimeRange => {
  // The outer startOfDay matters where daylight saving skips midnight.
  const getDayStart = (offset: number): number =>
    startOfDay(addDays(startOfDay(at), offset)).getTime();
  return { startAt: getDayStart(dayOffset), endAt: getDayStart(dayOffset + 1) };
};

/** Groups entries, sorted newest first, by local calendar day. */
export const groupEntriesByDay = (entries: TimelineEntry[]): TimelineDay[] => {
  const days: TimelineDay[] = [];
  for (const entry of entries) {
    const day = days.at(-1);
    if (day && entry.at >= day.range.startAt) day.entries.push(entry);
    else days.push({ range: getDayRange(entry.at), entries: [entry] });
  }
  return days;
};
