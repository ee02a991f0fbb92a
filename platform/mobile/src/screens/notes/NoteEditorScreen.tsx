import type { Note, NoteDraft } from '@withal/common';
import type { Database } from '@withal/core/database';
import { findNote, findNoteDraft } from '@withal/core/notes';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen, StackHeader } from '../../components/layout';
import type { ScreenProps } from '../../components/navigation/types';
import { NoteForm } from '../../components/notes/NoteForm';
import { EmptyState, IconCircle, QueryFallback } from '../../components/ui';
import { useDatabaseQuery, useMembers } from '../../hooks';

type EditableNote = { note: Note | null; draft: NoteDraft | null };

/** Resolves null when noteId identifies a deleted or purged note. */
const findEditableNote = async (
  database: Database,
  noteId: string | null,
): Promise<EditableNote | null> => {
  const draft = await findNoteDraft(database, noteId);
  if (noteId === null) return { note: null, draft };
  const note = await findNote(database, noteId);
  return note?.deletedAt === null ? { note, draft } : null;
};

export const NoteEditorScreen = ({
  route,
}: ScreenProps<'NoteEditor'>): ReactElement => {
  const { t } = useTranslation();
  const { noteId = null, memberIds = [] } = route.params;
  const noteQuery = useDatabaseQuery(findEditableNote, noteId);
  const membersQuery = useMembers();
  const title = t(noteId ? 'notes.editor.editTitle' : 'notes.editor.newTitle');

  if (noteQuery.data && membersQuery.data)
    return (
      <NoteForm
        key={noteQuery.data.note?.id}
        title={title}
        note={noteQuery.data.note}
        initialDraft={noteQuery.data.draft}
        initialMemberIds={memberIds}
        membersById={membersQuery.data.membersById}
      />
    );

  return (
    <ScrollScreen header={<StackHeader title={title} exit="close" />}>
      {noteQuery.data === null ? (
        <EmptyState
          illustration={<IconCircle icon={NotebookText} size={80} />}
          title={t('notes.editor.missing.title')}
          message={t('notes.editor.missing.message')}
        />
      ) : (
        <QueryFallback hasError={noteQuery.hasError || membersQuery.hasError} />
      )}
    </ScrollScreen>
  );
};
