import { z } from 'zod';
import {
  colorSchema,
  idListSchema,
  nameSchema,
  recordShape,
  timestampSchema,
} from './fields';

export const groupSchema = z.object({
  ...recordShape,
  name: nameSchema,
  color: colorSchema,
  archivedAt: timestampSchema.nullable(),
  purgeAt: timestampSchema.nullable(),
});

export const groupInputSchema = groupSchema
  .pick({ name: true, color: true })
  .extend({ memberIds: idListSchema.default([]) });

export type GroupInput = z.input<typeof groupInputSchema>;
export type Group = z.infer<typeof groupSchema>;
