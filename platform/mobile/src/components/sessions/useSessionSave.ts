import type { MemberOverview } from '@withal/common';
import {
  createSession,
  SessionValidationError,
  updateSession,
} from '@withal/core/sessions';
import { t } from 'i18next';
import { useState } from 'react';
import {
  showSaveFailure,
  useDateFormatter,
  useLayoutMetrics,
  useMutation,
} from '../../hooks';
import { showToast } from '../../lib/toasts';
import { describeViolation, type SessionFieldError } from './describeViolation';
import type { SessionDraft, SessionDraftState } from './useSessionDraft';

type SessionSaveOptions = {
  /** Undefined for a new session. */
  sessionId: string | undefined;
  member: MemberOverview | undefined;
  draftState: SessionDraftState;
  onSaved: () => void;
};

type SessionSave = {
  saveSession: () => void;
  isSaving: boolean;
  /** Why the draft was rejected. Null again once the draft changes. */
  fieldError: SessionFieldError | null;
};

type Rejection = { draft: SessionDraft; fieldError: SessionFieldError };

export const useSessionSave = ({
  sessionId,
  member,
  draftState,
  onSaved,
}: SessionSaveOptions): SessionSave => {
  const formatter = useDateFormatter();
  const { isLargeText } = useLayoutMetrics();
  const [rejection, setRejection] = useState<Rejection | null>(null);
  const { draft } = draftState;

  const rejectDraft = (fieldError: SessionFieldError): void => {
    setRejection({ draft, fieldError });
    // With large text the field can be outside the viewport.
    if (isLargeText)
      showToast({ message: t('sessions.errors.notSaved'), isError: true });
  };

  const handleError = (error: unknown): void => {
    if (member && error instanceof SessionValidationError)
      rejectDraft(
        describeViolation(error.violation, draftState, member.name, formatter),
      );
    else showSaveFailure();
  };

  const [saveSession, isSaving] = useMutation(
    async (context) => {
      if (!member) {
        rejectDraft({
          field: 'memberId',
          message: t('sessions.errors.missingMember'),
        });
        return;
      }
      const input = { ...draft, memberId: member.id };
      if (sessionId) await updateSession(context, sessionId, input);
      else await createSession(context, input);
      showToast({ message: t('sessions.editor.saved') });
      onSaved();
    },
    { onError: handleError },
  );

  const fieldError = rejection?.draft === draft ? rejection.fieldError : null;
  return { saveSession, isSaving, fieldError };
};
