import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import type { MemberOverview, Note, NoteDraft } from '@withal/common';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks';
import { getFronterIds } from '../../stores/fronterStore';
import { EditorScreen } from '../layout';
import { DemoRecordNotice } from '../members/DemoRecordNotice';
import { Button } from '../ui';
import { NoteDetailFields } from './NoteDetailFields';
import { NoteFormStatus } from './NoteFormStatus';
import { noteFormSchema, toFormValues } from './noteFormValues';
import { NoteTextFields } from './NoteTextFields';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { useDraftAutosave } from './useDraftAutosave';
import { useDraftGuard } from './useDraftGuard';
import { useNoteDeletion } from './useNoteDeletion';
import { useNoteSave } from './useNoteSave';

type NoteFormProps = {
  title: string;
  /** Null for a new note. */
  note: Note | null;
  initialDraft: NoteDraft | null;
  /** The tags of a new note that has no draft. */
  initialMemberIds: string[];
  membersById: Map<string, MemberOverview>;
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
  const [saveNote, isSaving] = useNoteSave(note, draftWriter, closeEditor);
  const saveAndStartNew = form.handleSubmit((fields) =>
    saveNote(
      fields,
      StackActions.replace('NoteEditor', { memberIds: getFronterIds() }),
    ),
  );

  const discardRestoredDraft = (): void => {
    setRestoredDraft(null);
    reset();
    void draftWriter.flushWrite();
  };

  return (
    <EditorScreen
      title={title}
      isSaving={isSaving}
      onSave={form.handleSubmit((fields) => saveNote(fields))}
      status={
        <NoteFormStatus control={control} hasDraftError={hasDraftError} />
      }
    >
      {note?.isDemo && <DemoRecordNotice />}
      {restoredDraft && (
        <RestoredDraftNotice
          draft={restoredDraft}
          onDiscard={discardRestoredDraft}
          onStartNew={saveAndStartNew}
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
    </EditorScreen>
  );
};
