import type { BackupSession } from '@withal/common/backup';

export type SessionHistory = {
  /** Every session that is not deleted, from the device and from the file. */
  sessions: BackupSession[];
  importedIds: Set<string>;
  /** The time at which each archived or dormant member became so. */
  inactiveSinceByMemberId: Map<string, number>;
  exportedAt: number;
  now: number;
};

/** Lists the upper bounds of the session's end. None means it is still open. */
const listEndBounds = (
  openSession: BackupSession,
  history: SessionHistory,
): number[] => {
  const { id, memberId, startAt } = openSession;
  const isImported = history.importedIds.has(id);
  const bounds: number[] = [];

  for (const other of history.sessions) {
    if (other.memberId !== memberId || other.id === id) continue;
    const startsLater =
      other.startAt > startAt ||
      (other.startAt === startAt && other.endAt !== null);
    if (startsLater) bounds.push(other.startAt);
    // The file shows only that the session was open until exportedAt.
    const lastChangeAt = other.endAt ?? other.startAt;
    if (isImported && lastChangeAt > Math.max(startAt, history.exportedAt)) {
      bounds.push(history.exportedAt);
    }
  }

  const inactiveSince = history.inactiveSinceByMemberId.get(memberId);
  if (inactiveSince !== undefined) {
    bounds.push(isImported ? history.exportedAt : history.now);
    if (inactiveSince > startAt) bounds.push(inactiveSince);
  }
  return bounds;
};

/**
 * Ends the open sessions that later history contradicts, so that coalescing
 * cannot extend them over it. Other sessions are returned as the same objects.
 */
export const endStaleSessions = (history: SessionHistory): BackupSession[] =>
  history.sessions.map((session) => {
    if (session.endAt !== null) return session;
    const bounds = listEndBounds(session, history);
    if (bounds.length === 0) return session;
    const endAt = bounds.reduce((left, right) => Math.min(left, right));
    return { ...session, endAt: Math.max(session.startAt + 1, endAt) };
  });
