import type { MemberOverview } from '@withal/common';
import type {
  DeletedNote,
  DeletedSession,
  RecentlyDeleted,
} from '@withal/core/retention';
import { t } from 'i18next';
import type { DateFormatter } from '../../lib/dateFormatter';
import { formatDuration } from '../../lib/quantities';
import { formatSessionDayAndTimes } from '../sessions/formatSessionTimes';

const MAX_EXCERPT_LENGTH = 80;

/** A member, group, session or note, as Recently Deleted presents it. */
export type DeletedRecord = {
  kind: keyof RecentlyDeleted;
  id: string;
  title: string;
  /** Identifies the record in labels, dialogs and toasts. */
  name: string;
  detail: string;
  daysRemaining: number;
  member?: MemberOverview;
  color?: string;
};

const getExcerpt = (body: string): string => {
  const codePoints = [...body.trim().replace(/\s+/g, ' ')];
  const excerpt = codePoints.slice(0, MAX_EXCERPT_LENGTH).join('');
  return codePoints.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
};

const toSessionRecord = (
  session: DeletedSession,
  member: MemberOverview | undefined,
  formatter: DateFormatter,
): DeletedRecord => {
  const { id, startAt, endAt, daysRemaining } = session;
  const values = {
    name: member?.name,
    duration: formatDuration((endAt ?? startAt) - startAt),
    times: formatSessionDayAndTimes(session, formatter),
  };
  return {
    kind: 'sessions',
    id,
    title: t('retention.sessions.title', values),
    name: t('retention.sessions.name', values),
    detail: formatter.formatDayAndTime(startAt),
    daysRemaining,
    member,
  };
};

const toNoteRecord = (
  note: DeletedNote,
  formatter: DateFormatter,
): DeletedRecord => {
  const title = note.title ?? getExcerpt(note.body);
  return {
    kind: 'notes',
    id: note.id,
    title,
    name: title,
    detail: formatter.formatDate(note.at),
    daysRemaining: note.daysRemaining,
  };
};

/** Flattens the lists in display order: members, groups, sessions, notes. */
export const toDeletedRecords = (
  { members, groups, sessions, notes }: RecentlyDeleted,
  membersById: Map<string, MemberOverview>,
  formatter: DateFormatter,
): DeletedRecord[] => [
  ...members.map((member): DeletedRecord => ({
    kind: 'members',
    id: member.id,
    title: member.name,
    name: member.name,
    detail: t('sessions.count', { count: member.sessionCount }),
    daysRemaining: member.daysRemaining,
    member,
  })),
  ...groups.map((group): DeletedRecord => ({
    kind: 'groups',
    id: group.id,
    title: group.name,
    name: group.name,
    detail: t('retention.groups.memberCount', { count: group.memberCount }),
    daysRemaining: group.daysRemaining,
    color: group.color,
  })),
  ...sessions.map((session) =>
    toSessionRecord(session, membersById.get(session.memberId), formatter),
  ),
  ...notes.map((note) => toNoteRecord(note, formatter)),
];
