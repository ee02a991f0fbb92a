import { z } from 'zod';
import {
  groupSchema,
  idSchema,
  memberInputSchema,
  nameSchema,
  noteInputSchema,
  profileInputSchema,
  relationshipInputSchema,
} from '../schemas';
import {
  avatarDataSchema,
  isoTimeSchema,
  optionalBooleanSchema,
  optionalIdListSchema,
  optionalIsoTimeSchema,
} from './fields';

const backupRecordShape = {
  id: idSchema,
  isDemo: optionalBooleanSchema,
  createdAt: isoTimeSchema,
  updatedAt: isoTimeSchema,
};

export const backupProfileSchema = profileInputSchema
  .extend({
    // The profile id is any short text, not necessarily a UUID.
    id: nameSchema,
    createdAt: isoTimeSchema,
    updatedAt: optionalIsoTimeSchema,
  })
  .transform((profile) => ({
    ...profile,
    updatedAt: profile.updatedAt ?? profile.createdAt,
  }));

export const backupMemberSchema = memberInputSchema.extend({
  ...backupRecordShape,
  isDormant: optionalBooleanSchema,
  groupIds: optionalIdListSchema,
  archivedAt: optionalIsoTimeSchema,
  avatarData: avatarDataSchema.nullable().default(null),
});

export const backupGroupSchema = groupSchema
  .pick({ name: true, color: true })
  .extend({ ...backupRecordShape, archivedAt: optionalIsoTimeSchema });

export const backupRelationshipSchema =
  relationshipInputSchema.safeExtend(backupRecordShape);

export const backupSessionSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    startAt: isoTimeSchema,
    endAt: optionalIsoTimeSchema,
    deletedAt: optionalIsoTimeSchema,
    isDemo: optionalBooleanSchema,
    updatedAt: optionalIsoTimeSchema,
  })
  .transform((session) => ({
    ...session,
    updatedAt: session.updatedAt ?? session.endAt ?? session.startAt,
  }))
  .refine(({ startAt, endAt }) => endAt === null || endAt > startAt, {
    path: ['endAt'],
    error: 'endNotAfterStart',
  });

export const backupNoteSchema = noteInputSchema.extend({
  ...backupRecordShape,
  at: isoTimeSchema,
  memberIds: optionalIdListSchema,
  deletedAt: optionalIsoTimeSchema,
});

export type BackupProfile = z.infer<typeof backupProfileSchema>;
export type BackupMember = z.infer<typeof backupMemberSchema>;
export type BackupGroup = z.infer<typeof backupGroupSchema>;
export type BackupRelationship = z.infer<typeof backupRelationshipSchema>;
export type BackupSession = z.infer<typeof backupSessionSchema>;
export type BackupNote = z.infer<typeof backupNoteSchema>;
