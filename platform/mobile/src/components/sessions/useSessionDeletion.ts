import {
  deleteSession,
  undoSessionDeletion,
  type SessionDeletion,
} from '@withal/core/sessions';
import { t } from 'i18next';
import { useMutation } from '../../hooks';
import { showToast } from '../../lib/toasts';

/** Returns a function that moves a session to Recently Deleted, and offers Undo. */
export const useSessionDeletion = (
  onDeleted: () => void,
): ((sessionId: string) => void) => {
  const [undoDeletion] = useMutation(
    async (context, deletion: SessionDeletion) => {
      if (await undoSessionDeletion(context, deletion)) return;
      showToast({ message: t('sessions.editor.undoConflict'), isError: true });
    },
  );
  const [runDeletion] = useMutation(async (context, sessionId: string) => {
    const deletion = await deleteSession(context, sessionId);
    showToast({
      message: t('sessions.editor.deleted'),
      onUndo: () => undoDeletion(deletion),
    });
    onDeleted();
  });
  return runDeletion;
};
