import type { Note } from '@withal/common';
import type { SessionInterval } from '../sessions';

export type NoteEntry = { kind: 'note'; id: string; at: number; note: Note };

/** A completed session yields two entries, which share the session's id. */
export type SessionEntry = {
  kind: 'sessionStart' | 'sessionEnd';
  id: string;
  at: number;
  session: SessionInterval;
};

export type TimelineEntry = NoteEntry | SessionEntry;

/** The sort key of an entry. It stays valid after that entry is deleted. */
export type TimelineCursor = Pick<TimelineEntry, 'at' | 'kind' | 'id'>;

export type TimelineType = 'all' | 'notes' | 'sessions';

export type TimelineFilter = {
  type?: TimelineType;
  /** Matches entries of any of these members. Empty matches every entry. */
  memberIds?: string[];
  /** Unless blank, overrides `type` and matches notes that contain every word. */
  searchQuery?: string;
  /** Exclusive. To jump to a date, pass the endAt of its getDayRange. */
  beforeAt?: number | null;
};

export type TimelinePageRequest = TimelineFilter & {
  /** The previous page's nextCursor. */
  cursor?: TimelineCursor | null;
  limit?: number;
};

export type TimelinePage = {
  entries: TimelineEntry[];
  /** Null on the last page. */
  nextCursor: TimelineCursor | null;
};
