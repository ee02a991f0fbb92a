import type { Session } from '@withal/common';
import {
  DEFAULT_SESSION_DURATION_MS,
  suggestEndAt,
  type SessionTimes,
} from '@withal/core/sessions';
import isEqual from 'fast-deep-equal/es6';
import { useState } from 'react';
import { useServices } from '../../hooks';

export type SessionDraft = SessionTimes & { memberId: string | null };

export type SessionDraftState = {
  draft: SessionDraft;
  hasChanges: boolean;
  lastEditedField: keyof SessionTimes;
  setMemberId: (memberId: string) => void;
  setTime: (field: keyof SessionTimes, time: number) => void;
  setIsOpen: (isOpen: boolean) => void;
};

const createDraft = (
  session: Session | null,
  memberId: string | null,
  now: number,
): SessionDraft =>
  session
    ? {
        memberId: session.memberId,
        startAt: session.startAt,
        endAt: session.endAt,
      }
    : { memberId, startAt: now - DEFAULT_SESSION_DURATION_MS, endAt: now };

/** The unsaved fields of `session`, or of a new session when it is null. */
export const useSessionDraft = (
  session: Session | null,
  initialMemberId: string | null,
): SessionDraftState => {
  const { clock } = useServices();
  const [initialDraft] = useState(() =>
    createDraft(session, initialMemberId, clock.getTime()),
  );
  const [draft, setDraft] = useState(initialDraft);
  // The endAt that was stored or picked. Without one, endAt is a suggestion.
  const [explicitEndAt, setExplicitEndAt] = useState(session?.endAt ?? null);
  const [lastEditedField, setLastEditedField] =
    useState<keyof SessionTimes>('startAt');

  const setTime = (field: keyof SessionTimes, time: number): void => {
    const nextDraft = { ...draft, [field]: time };
    if (field === 'endAt') setExplicitEndAt(time);
    else if (!session && explicitEndAt === null && draft.endAt !== null)
      nextDraft.endAt = suggestEndAt(time, clock.getTime());
    setDraft(nextDraft);
    setLastEditedField(field);
  };

  const setIsOpen = (isOpen: boolean): void => {
    const endAt = isOpen ? null : (explicitEndAt ?? clock.getTime());
    setDraft({ ...draft, endAt });
    setLastEditedField('endAt');
  };

  return {
    draft,
    hasChanges: !isEqual(draft, initialDraft),
    lastEditedField,
    setMemberId: (memberId) => setDraft({ ...draft, memberId }),
    setTime,
    setIsOpen,
  };
};
