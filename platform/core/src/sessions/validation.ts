import type { Session, SessionInput } from '@withal/common';
import type { Tables, Transaction } from '../database';
import { listOverlappingSessions } from './intervals';

export type SessionViolation =
  | { reason: 'futureTime'; field: 'startAt' | 'endAt' }
  | { reason: 'endNotAfterStart' }
  | { reason: 'overlap'; otherSession: Session }
  | { reason: 'archivedMember' };

export class SessionValidationError extends Error {
  readonly violation: SessionViolation;

  constructor(violation: SessionViolation, message: string) {
    super(message);
    this.name = 'SessionValidationError';
    this.violation = violation;
  }
}

/**
 * A time equal to that of storedSession may be after `now`: the clock has
 * moved backwards since it was recorded.
 */
export const assertValidTimes = (
  input: SessionInput,
  now: number,
  storedSession: SessionInput | null,
): void => {
  for (const field of ['startAt', 'endAt'] as const) {
    const time = input[field];
    if (time !== null && time > now && time !== storedSession?.[field]) {
      throw new SessionValidationError(
        { reason: 'futureTime', field },
        `${field} (${time}) must not be greater than now (${now})`,
      );
    }
  }
  if (input.endAt !== null && input.endAt <= input.startAt) {
    throw new SessionValidationError(
      { reason: 'endNotAfterStart' },
      `endAt (${input.endAt}) must be greater than startAt (${input.startAt})`,
    );
  }
};

export const assertMemberCanFront = (
  member: Pick<Tables['members'], 'id' | 'archivedAt'>,
): void => {
  if (member.archivedAt === null) return;
  throw new SessionValidationError(
    { reason: 'archivedMember' },
    `endAt must not be null, because member (${member.id}) is archived`,
  );
};

export const assertNoOverlap = async (
  transaction: Transaction,
  session: SessionInput & { id: string },
): Promise<void> => {
  const [otherSession] = await listOverlappingSessions(transaction, session);
  if (!otherSession) return;
  throw new SessionValidationError(
    { reason: 'overlap', otherSession },
    `session (${session.id}) overlaps otherSession (${otherSession.id})`,
  );
};
