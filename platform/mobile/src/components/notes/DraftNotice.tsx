import { useNavigation } from '@react-navigation/native';
import { listNoteDrafts } from '@withal/core/notes';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useDateFormatter } from '../../hooks';
import { Notice } from '../ui';

/** Offers to continue the latest draft. Renders nothing without one. */
export const DraftNotice = (): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useDateFormatter();
  const draft = useDatabaseQuery(listNoteDrafts).data?.[0];
  if (!draft) return null;

  const noteId = draft.noteId ?? undefined;
  return (
    <Notice
      icon={NotebookPen}
      title={t(noteId ? 'notes.draft.editTitle' : 'notes.draft.newTitle')}
      message={t('notes.draft.lastEdited', {
        time: formatDayAndTime(draft.updatedAt),
      })}
      action={{
        label: t('notes.draft.continue'),
        onPress: () => navigation.navigate('NoteEditor', { noteId }),
      }}
    />
  );
};
