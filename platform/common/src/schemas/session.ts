import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const sessionInputSchema = z.object({
  memberId: idSchema,
  startAt: timestampSchema,
  /** Exclusive, so adjacent sessions do not overlap. Null while open. */
  endAt: timestampSchema.nullable(),
});

export const sessionSchema = sessionInputSchema.extend({
  id: idSchema,
  deletedAt: timestampSchema.nullable(),
  purgeAt: timestampSchema.nullable(),
  isDemo: z.boolean(),
  updatedAt: timestampSchema,
});

export type SessionInput = z.input<typeof sessionInputSchema>;
export type Session = z.infer<typeof sessionSchema>;
