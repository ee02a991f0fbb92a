import {
  suggestOverlapCorrection,
  type OverlapCorrection,
  type SessionViolation,
} from '@withal/core/sessions';
import { t } from 'i18next';
import type { DateFormatter } from '../../lib/dateFormatter';
import { formatSessionDayAndTimes } from './formatSessionTimes';
import type { SessionDraft, SessionDraftState } from './useSessionDraft';

export type SessionFieldError = {
  field: keyof SessionDraft;
  message: string;
  correction?: OverlapCorrection | null;
};

/** A violation that concerns both times is assigned to lastEditedField. */
export const describeViolation = (
  violation: SessionViolation,
  { draft, lastEditedField }: SessionDraftState,
  memberName: string,
  formatter: DateFormatter,
): SessionFieldError => {
  switch (violation.reason) {
    case 'futureTime':
      return {
        field: violation.field,
        message: t(`sessions.errors.futureTime.${violation.field}`),
      };
    case 'endNotAfterStart':
      return {
        field: lastEditedField,
        message: t(`sessions.errors.endNotAfterStart.${lastEditedField}`),
      };
    case 'archivedMember':
      return {
        field: 'endAt',
        message: t('sessions.errors.archivedMember', { name: memberName }),
      };
    case 'overlap': {
      const { otherSession } = violation;
      const correction = suggestOverlapCorrection(
        draft,
        otherSession,
        lastEditedField,
      );
      return {
        field: correction?.field ?? lastEditedField,
        message: t('sessions.errors.overlap', {
          session: formatSessionDayAndTimes(otherSession, formatter),
        }),
        correction,
      };
    }
  }
};
