import type { NavigationAction } from '@react-navigation/native';
import { deleteNoteDraft } from '@withal/core/notes';
import { t } from 'i18next';
import { useCoreContext, useDiscardGuard } from '../../hooks';
import { showDialog } from '../../lib/dialogs';
import { showToast } from '../../lib/toasts';
import type { DraftWriter } from './createDraftWriter';

/**
 * Asks whether to keep the draft before a changed editor closes. The editor
 * stays open if that write fails. Returns a function that closes without asking.
 */
export const useDraftGuard = (
  noteId: string | null,
  hasChanges: boolean,
  draftWriter: DraftWriter,
): ((action?: NavigationAction) => void) => {
  const context = useCoreContext();

  const keepDraft = async (): Promise<boolean> => {
    const isStored = await draftWriter.flushWrite();
    if (isStored) showToast({ message: t('notes.draft.kept') });
    return isStored;
  };

  const discardDraft = async (): Promise<boolean> => {
    try {
      await draftWriter.runFinalWrite(() => deleteNoteDraft(context, noteId));
      return true;
    } catch {
      showToast({ message: t('notes.draft.discardFailed'), isError: true });
      return false;
    }
  };

  return useDiscardGuard(hasChanges, async () => {
    const choice = await showDialog({
      title: t('notes.draft.leave.title'),
      message: t('notes.draft.leave.message'),
      actions: [
        { value: 'keep', label: t('notes.draft.leave.keep') },
        {
          value: 'discard',
          label: t('common.discard.confirm'),
          variant: 'destructiveOutline',
        },
      ],
      cancelLabel: t('common.discard.cancel'),
    });
    if (choice === null) return false;
    return choice === 'keep' ? keepDraft() : discardDraft();
  });
};
