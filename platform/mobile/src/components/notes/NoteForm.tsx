import { zodResolver } from '@hookform/resolvers/zod';
import type { Member, Note, NoteDraft } from '@withal/common';
import { createNote, updateNote } from '@withal/core/notes';
import { isSameDay } from 'date-fns/isSameDay';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMutation, useServices } from '../../hooks';
import { showToast } from '../../lib/toasts';
import { revealNote } from '../../stores/timelineStore';
import { ScrollScreen, StackHeader } from '../layout';
import { DemoRecordNotice } from '../members/DemoRecordNotice';
import { Button } from '../ui';
import { NoteDetailFields } from './NoteDetailFields';
import { NoteFormStatus } from './NoteFormStatus';
import {
  noteFormSchema,
  toFormValues,
  type NoteFields,
} from './noteFormValues';
import { NoteTextFields } from './NoteTextFields';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { useDraftAutosave } from './useDraftAutosave';
import { useDraftGuard } from './useDraftGuard';
import { useNoteDeletion } from './useNoteDeletion';

type NoteFormProps = {
  title: string;
  /** Null for a new note. */
  note: Note | null;
  initialDraft: NoteDraft | null;
  /** The tags of a new note that has no draft. */
  initialMemberIds: string[];
  membersById: Map<string, Member>;
};

export const NoteForm = ({
  title,
  note,
  initialDraft,
  initialMemberIds,
  membersById,
}: NoteFormProps): ReactElement => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: toFormValues(
      note ?? {
        title: null,
        body: '',
        at: clock.getTime(),
        memberIds: initialMemberIds,
        mood: null,
      },
    ),
  });
  const { control, formState, reset } = form;

  const [restoredDraft, setRestoredDraft] = useState(initialDraft);
  useLayoutEffect(() => {
    if (restoredDraft)
      reset(toFormValues(restoredDraft), { keepDefaultValues: true });
  }, [reset, restoredDraft]);

  const noteId = note?.id ?? null;
  const { draftWriter, hasDraftError } = useDraftAutosave(noteId, form);
  const closeEditor = useDraftGuard(noteId, formState.isDirty, draftWriter);
  const deleteNote = useNoteDeletion(closeEditor);
  const [saveNote, isSaving] = useMutation(
    async (context, fields: NoteFields) => {
      await draftWriter.runFinalWrite(() =>
        note
          ? updateNote(context, note.id, fields)
          : createNote(context, fields),
      );
      // An edit within the same day keeps the Timeline's filters and position.
      if (!note || !isSameDay(note.at, fields.at))
        revealNote(fields, clock.getTime());
      showToast({ message: t('notes.saved') });
      closeEditor();
    },
  );

  const discardRestoredDraft = (): void => {
    setRestoredDraft(null);
    reset();
    void draftWriter.flushWrite();
  };

  const header = (
    <>
      <StackHeader title={title} exit="close">
        <Button
          label={t('common.save')}
          size="small"
          isBusy={isSaving}
          onPress={form.handleSubmit(saveNote)}
        />
      </StackHeader>
      <NoteFormStatus control={control} hasDraftError={hasDraftError} />
    </>
  );
  return (
    <ScrollScreen header={header}>
      {note?.isDemo && <DemoRecordNotice />}
      {restoredDraft && (
        <RestoredDraftNotice
          draft={restoredDraft}
          onDiscard={discardRestoredDraft}
        />
      )}
      <NoteTextFields
        form={form}
        autoFocus={!note && !initialDraft}
        isReadOnly={isSaving}
      />
      <NoteDetailFields control={control} membersById={membersById} />
      {note && (
        <Button
          icon={Trash2}
          label={t('notes.editor.delete')}
          variant="destructiveOutline"
          onPress={() => deleteNote(note.id)}
        />
      )}
    </ScrollScreen>
  );
};
