import type { Session } from '@withal/common';

type CoalescibleSession = Pick<
  Session,
  'id' | 'memberId' | 'startAt' | 'endAt'
>;

const getEndBound = ({ endAt }: CoalescibleSession): number =>
  endAt ?? Infinity;

// The id breaks ties, so the result does not depend on the input order.
const compareByStart = (
  left: CoalescibleSession,
  right: CoalescibleSession,
): number => left.startAt - right.startAt || (left.id < right.id ? -1 : 1);

/**
 * Replaces each member's overlapping sessions by a copy of the earliest, with
 * the latest endAt (null if one is open). Every other session, adjacent ones
 * included, is returned as the same object. The result is sorted by startAt.
 * `sessions` must not contain deleted sessions.
 */
export const coalesceSessions = <Item extends CoalescibleSession>(
  sessions: readonly Item[],
): Item[] => {
  const completed: Item[] = [];
  const latestByMemberId = new Map<string, Item>();
  for (const session of [...sessions].sort(compareByStart)) {
    const { memberId, startAt, endAt } = session;
    const latest = latestByMemberId.get(memberId);
    if (!latest || getEndBound(latest) <= startAt) {
      if (latest) completed.push(latest);
      latestByMemberId.set(memberId, session);
    } else if (getEndBound(session) > getEndBound(latest)) {
      latestByMemberId.set(memberId, { ...latest, endAt });
    }
  }
  return [...completed, ...latestByMemberId.values()].sort(compareByStart);
};
