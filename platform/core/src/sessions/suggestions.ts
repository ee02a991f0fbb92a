import { HOUR_MS, type Session } from '@withal/common';

const MAX_SUGGESTED_DURATION_MS = 12 * HOUR_MS;

export const DEFAULT_SESSION_DURATION_MS = HOUR_MS;

export type SessionTimes = Pick<Session, 'startAt' | 'endAt'>;

export type OverlapCorrection = { field: keyof SessionTimes; time: number };

/** The default endAt of a new session: `now`, unless startAt is long before it. */
export const suggestEndAt = (startAt: number, now: number): number =>
  now - startAt > MAX_SUGGESTED_DURATION_MS
    ? startAt + DEFAULT_SESSION_DURATION_MS
    : now;

/**
 * Returns the change that makes `session` adjacent to otherSession, or null
 * when otherSession contains it. preferredField applies when either would do.
 */
export const suggestOverlapCorrection = (
  session: SessionTimes,
  otherSession: SessionTimes,
  preferredField: keyof SessionTimes,
): OverlapCorrection | null => {
  const corrections: OverlapCorrection[] = [];
  if (
    otherSession.endAt !== null &&
    otherSession.endAt < (session.endAt ?? Infinity)
  )
    corrections.push({ field: 'startAt', time: otherSession.endAt });
  if (otherSession.startAt > session.startAt)
    corrections.push({ field: 'endAt', time: otherSession.startAt });
  return (
    corrections.find(({ field }) => field === preferredField) ??
    corrections[0] ??
    null
  );
};
