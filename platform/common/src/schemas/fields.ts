import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import { countCodePoints, sanitizeText } from '../text';

// Issue messages are keys of the locale's `validation` section.

export const idSchema = z.guid('invalidId').toLowerCase();

/** Epoch milliseconds. */
export const timestampSchema = z.int();

export const colorSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^#?([0-9a-f]{3}){1,2}$/, 'invalidColor')
  .overwrite((color) => {
    const digits = color.replace('#', '');
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  });

export const idListSchema = z
  .array(idSchema)
  .overwrite((ids) => [...new Set(ids)]);

const createTextSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .overwrite(sanitizeText)
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, 'tooLong');

export const nameSchema = createTextSchema(MAX_LENGTH.name).min(1, 'required');

/** Parses absent and blank text to null. */
export const createOptionalTextSchema = (
  maxLength: number,
): z.ZodType<string | null, string | null | undefined> =>
  createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);

/** The fields that every editable record has. */
export const recordShape = {
  id: idSchema,
  isDemo: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};
