import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import { createOptionalTextSchema, idSchema, recordShape } from './fields';

export const RELATIONSHIP_TYPES = [
  'protects',
  'caresFor',
  'worksWith',
  'polarizedWith',
  'family',
  'partner',
  'friend',
  'custom',
] as const;

const relationshipShape = {
  sourceMemberId: idSchema,
  targetMemberId: idSchema,
  type: z.enum(RELATIONSHIP_TYPES),
  label: createOptionalTextSchema(MAX_LENGTH.relationshipLabel),
};

export const relationshipInputSchema = z
  .object(relationshipShape)
  .refine((input) => input.sourceMemberId !== input.targetMemberId, {
    path: ['targetMemberId'],
    error: 'sameMember',
  })
  .refine((input) => input.type !== 'custom' || input.label !== null, {
    path: ['label'],
    error: 'required',
  });

export const relationshipSchema = z.object({
  ...recordShape,
  ...relationshipShape,
});

export type RelationshipInput = z.input<typeof relationshipInputSchema>;
export type Relationship = z.infer<typeof relationshipSchema>;
