import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import {
  colorSchema,
  createOptionalTextSchema,
  idListSchema,
  nameSchema,
  recordShape,
  timestampSchema,
} from './fields';

export const memberInputSchema = z.object({
  name: nameSchema,
  pronouns: createOptionalTextSchema(MAX_LENGTH.pronouns),
  role: createOptionalTextSchema(MAX_LENGTH.role),
  description: createOptionalTextSchema(MAX_LENGTH.description),
  color: colorSchema,
  emoji: createOptionalTextSchema(MAX_LENGTH.emoji),
  isDormant: z.boolean().default(false),
  groupIds: idListSchema.default([]),
});

export const memberSchema = memberInputSchema.extend({
  ...recordShape,
  /** A file name inside the avatar directory, never an absolute path. */
  avatarPath: z.string().nullable(),
  archivedAt: timestampSchema.nullable(),
  purgeAt: timestampSchema.nullable(),
});

export type MemberInput = z.input<typeof memberInputSchema>;
export type Member = z.infer<typeof memberSchema>;

/** The fields that lists, pickers and charts show. */
export type MemberOverview = Pick<
  Member,
  | 'id'
  | 'name'
  | 'pronouns'
  | 'role'
  | 'color'
  | 'emoji'
  | 'avatarPath'
  | 'isDormant'
  | 'isDemo'
  | 'archivedAt'
>;
