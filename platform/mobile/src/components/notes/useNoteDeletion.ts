import { deleteNote, restoreNote } from '@withal/core/notes';
import { t } from 'i18next';
import { useMutation } from '../../hooks';
import { showToast } from '../../lib/toasts';

/** Returns a function that moves a note to Recently Deleted, and offers Undo. */
export const useNoteDeletion = (
  onDeleted: () => void,
): ((noteId: string) => void) => {
  const [undoDeletion] = useMutation(restoreNote);
  const [runDeletion] = useMutation(async (context, noteId: string) => {
    await deleteNote(context, noteId);
    showToast({
      message: t('notes.deleted'),
      onUndo: () => undoDeletion(noteId),
    });
    onDeleted();
  });
  return runDeletion;
};
