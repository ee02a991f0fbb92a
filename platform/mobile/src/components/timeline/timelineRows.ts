import { groupEntriesByDay, type TimelineEntry } from '@withal/core/timeline';

/** `at` is the day's local midnight. */
export type DayRow = { kind: 'day'; at: number; hasEntries: boolean };

export type TimelineRow = DayRow | TimelineEntry;

export const getRowKey = (row: TimelineRow): string =>
  `${row.kind}:${row.kind === 'day' ? row.at : row.id}`;

/**
 * Inserts a heading before each day's entries. Unless entries is empty, the day
 * at leadingDayStart gets one even without entries of its own: its chart may
 * show a session that started earlier.
 */
export const buildTimelineRows = (
  entries: TimelineEntry[],
  leadingDayStart: number | null,
): TimelineRow[] => {
  const rows = groupEntriesByDay(entries).flatMap((day): TimelineRow[] => [
    { kind: 'day', at: day.range.startAt, hasEntries: true },
    ...day.entries,
  ]);
  const [firstRow] = rows;
  if (firstRow && leadingDayStart !== null && firstRow.at < leadingDayStart)
    rows.unshift({ kind: 'day', at: leadingDayStart, hasEntries: false });
  return rows;
};
