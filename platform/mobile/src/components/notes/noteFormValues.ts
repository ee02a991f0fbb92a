import { noteInputSchema, type NoteDraft } from '@withal/common';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export type NoteFormValues = Omit<NoteDraft, 'noteId' | 'updatedAt'>;

export type NoteFields = z.output<typeof noteInputSchema>;

export type NoteFormApi = UseFormReturn<NoteFormValues, unknown, NoteFields>;

/** The rules of noteInputSchema, typed for a form in which no field is absent. */
export const noteFormSchema = z.preprocess(
  (values: NoteFormValues) => values,
  noteInputSchema,
);

/** memberIds is sorted, so that equal selections compare as unchanged. */
export const toFormValues = ({
  title,
  body,
  at,
  memberIds,
  mood,
}: NoteFields): NoteFormValues => ({
  title: title ?? '',
  body,
  at,
  memberIds: [...memberIds].sort(),
  mood,
});
