import type { BackupSession } from '@withal/common/backup';
import { coalesceSessions } from '../../sessions';
import { getIds } from '../links';
import { endStaleSessions, type SessionHistory } from './endStaleSessions';

type ReconcileInput = Omit<SessionHistory, 'sessions' | 'importedIds'> & {
  localSessions: BackupSession[];
  /** The file's sessions that are new, or newer than the local ones. */
  importedSessions: BackupSession[];
};

type ReconcileResult = {
  /** The imported sessions, and the local ones that they changed. */
  sessions: BackupSession[];
  coalescedSessionCount: number;
};

/** The database allows no session that is both deleted and open. */
const markDeleted = (
  session: BackupSession,
  deletedAt: number,
): BackupSession => ({
  ...session,
  deletedAt,
  endAt: session.endAt ?? Math.max(session.startAt + 1, deletedAt),
});

/**
 * Leaves each member without overlaps and with at most one open session.
 *
 * A session that is coalesced into another moves to Recently Deleted, where its
 * id stops a second Merge from adding it again. A changed endAt raises
 * updatedAt by 1 ms only, so a real edit from another device still wins.
 */
export const reconcileSessions = ({
  localSessions,
  importedSessions,
  ...history
}: ReconcileInput): ReconcileResult => {
  const importedIds = getIds(importedSessions);
  const allSessions = localSessions
    .filter(({ id }) => !importedIds.has(id))
    .concat(importedSessions);
  const sessions = allSessions.filter(({ deletedAt }) => deletedAt === null);
  const coalesced = coalesceSessions(
    endStaleSessions({ ...history, sessions, importedIds }),
  );
  const endAtById = new Map(coalesced.map(({ id, endAt }) => [id, endAt]));

  const changedSessions: BackupSession[] = [];
  for (const session of allSessions) {
    const isImported = importedIds.has(session.id);
    const endAt = endAtById.get(session.id);
    if (session.deletedAt !== null) {
      if (isImported)
        changedSessions.push(markDeleted(session, session.deletedAt));
    } else if (endAt === undefined) {
      changedSessions.push(markDeleted(session, history.now));
    } else if (endAt !== session.endAt) {
      changedSessions.push({
        ...session,
        endAt,
        updatedAt: session.updatedAt + 1,
      });
    } else if (isImported) {
      changedSessions.push(session);
    }
  }
  return {
    sessions: changedSessions,
    coalescedSessionCount: sessions.length - coalesced.length,
  };
};
