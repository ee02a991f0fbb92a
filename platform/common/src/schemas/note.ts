import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import { countCodePoints, sanitizeText } from '../text';
import {
  createOptionalTextSchema,
  idListSchema,
  idSchema,
  recordShape,
  timestampSchema,
} from './fields';

export const MOODS = [1, 2, 3, 4, 5] as const;

// The body is not trimmed: indentation and blank lines are part of a note.
const noteBodySchema = z
  .string()
  .overwrite(sanitizeText)
  .regex(/\S/, 'required')
  .refine((body) => countCodePoints(body) <= MAX_LENGTH.noteBody, 'tooLong');

export const noteInputSchema = z.object({
  title: createOptionalTextSchema(MAX_LENGTH.noteTitle),
  body: noteBodySchema,
  at: timestampSchema,
  memberIds: idListSchema.default([]),
  mood: z.literal(MOODS).nullable().default(null),
});

export const noteSchema = noteInputSchema.extend({
  ...recordShape,
  deletedAt: timestampSchema.nullable(),
  purgeAt: timestampSchema.nullable(),
});

/** The editor's unsaved fields. Blank and over-long text are both valid. */
export const noteDraftInputSchema = noteInputSchema.extend({
  title: z.string().overwrite(sanitizeText),
  body: z.string().overwrite(sanitizeText),
});

export const noteDraftSchema = noteDraftInputSchema.extend({
  /** Null for the draft of a note that has never been saved. */
  noteId: idSchema.nullable(),
  updatedAt: timestampSchema,
});

export type Mood = (typeof MOODS)[number];
export type NoteInput = z.input<typeof noteInputSchema>;
export type Note = z.infer<typeof noteSchema>;
export type NoteDraftInput = z.input<typeof noteDraftInputSchema>;
export type NoteDraft = z.infer<typeof noteDraftSchema>;
