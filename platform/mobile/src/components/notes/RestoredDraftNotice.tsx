import type { NoteDraft } from '@withal/common';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks';
import { confirmAction } from '../../lib/dialogs';
import { Button, Notice } from '../ui';

type RestoredDraftNoticeProps = {
  draft: NoteDraft;
  onDiscard: () => void;
  onStartNew: () => void;
};

export const RestoredDraftNotice = ({
  draft,
  onDiscard,
  onStartNew,
}: RestoredDraftNoticeProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();

  const confirmDiscard = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('notes.draft.confirmDiscard.title'),
      message: t(
        draft.noteId
          ? 'notes.draft.confirmDiscard.editMessage'
          : 'notes.draft.confirmDiscard.newMessage',
      ),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  };

  return (
    <>
      {' '}
      <Notice
        icon={NotebookPen}
        title={t('notes.draft.restored')}
        message={t('notes.draft.lastEdited', {
          time: formatDayAndTime(draft.updatedAt),
        })}
        action={{ label: t('notes.draft.discard'), onPress: confirmDiscard }}
      />
      {draft.noteId === null && (
        <Button
          label={t('notes.draft.startNew')}
          variant="outline"
          size="small"
          onPress={onStartNew}
        />
      )}
    </>
  );
};
