import { deleteNoteDraft, saveNoteDraft } from '@withal/core/notes';
import isEqual from 'fast-deep-equal/es6';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useCoreContext } from '../../hooks';
import { invalidateQueries } from '../../stores/revisionStore';
import { createDraftWriter, type DraftWriter } from './createDraftWriter';
import type { NoteFormApi } from './noteFormValues';

type DraftAutosave = { draftWriter: DraftWriter; hasDraftError: boolean };

/** Stores the form's values as a draft while they differ from its defaults. */
export const useDraftAutosave = (
  noteId: string | null,
  form: NoteFormApi,
): DraftAutosave => {
  const context = useCoreContext();
  const [hasDraftError, setHasDraftError] = useState(false);
  const [draftWriter] = useState(() => createDraftWriter(setHasDraftError));
  const { subscribe, getValues } = form;
  const { defaultValues } = form.formState;

  useEffect(() => {
    const scheduleDraft = (): void => {
      const values = getValues();
      draftWriter.scheduleWrite(() =>
        isEqual(values, defaultValues)
          ? deleteNoteDraft(context, noteId)
          : saveNoteDraft(context, noteId, values),
      );
    };
    return subscribe({ formState: { values: true }, callback: scheduleDraft });
  }, [context, defaultValues, draftWriter, getValues, noteId, subscribe]);

  useEffect(() => {
    // Timers stop in the background, where the process can be killed.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void draftWriter.flushWrite();
    });
    return () => {
      subscription.remove();
      // Draft writes refresh no query, so DraftNotice is stale until this.
      void draftWriter.flushWrite().then(invalidateQueries);
    };
  }, [draftWriter]);

  return { draftWriter, hasDraftError };
};
