import type { Member, Profile } from '@withal/common';
import type {
  backupGroupSchema,
  backupMemberSchema,
  backupNoteSchema,
  backupProfileSchema,
  backupRelationshipSchema,
  backupSessionSchema,
} from '@withal/common/backup';
import type { z } from 'zod';
import type { Tables } from '../../database';
import type { Snapshot } from './snapshot';

// Fields are listed one by one, so that a device-only column cannot leak.

type FileRecord<Schema> = Required<z.input<Schema>>;

export const toIsoTime = (timestamp: number): string =>
  new Date(timestamp).toISOString();

const toOptionalIsoTime = (timestamp: number | null): string | null =>
  timestamp === null ? null : toIsoTime(timestamp);

export const toFileProfile = (
  profile: Profile,
): FileRecord<typeof backupProfileSchema> => ({
  id: profile.id,
  name: profile.name,
  description: profile.description,
  createdAt: toIsoTime(profile.createdAt),
  updatedAt: toIsoTime(profile.updatedAt),
});

export const toFileMember = (
  member: Member,
  avatarData: string | null,
): FileRecord<typeof backupMemberSchema> => ({
  id: member.id,
  name: member.name,
  pronouns: member.pronouns,
  role: member.role,
  description: member.description,
  color: member.color,
  emoji: member.emoji,
  groupIds: member.groupIds,
  isDormant: member.isDormant,
  archivedAt: toOptionalIsoTime(member.archivedAt),
  isDemo: member.isDemo,
  createdAt: toIsoTime(member.createdAt),
  updatedAt: toIsoTime(member.updatedAt),
  avatarData,
});

export const toFileGroup = (
  group: Tables['groups'],
): FileRecord<typeof backupGroupSchema> => ({
  id: group.id,
  name: group.name,
  color: group.color,
  archivedAt: toOptionalIsoTime(group.archivedAt),
  isDemo: group.isDemo === 1,
  createdAt: toIsoTime(group.createdAt),
  updatedAt: toIsoTime(group.updatedAt),
});

export const toFileRelationship = (
  relationship: Tables['relationships'],
): FileRecord<typeof backupRelationshipSchema> => ({
  id: relationship.id,
  sourceMemberId: relationship.sourceMemberId,
  targetMemberId: relationship.targetMemberId,
  type: relationship.type,
  label: relationship.label,
  isDemo: relationship.isDemo === 1,
  createdAt: toIsoTime(relationship.createdAt),
  updatedAt: toIsoTime(relationship.updatedAt),
});

export const toFileSession = (
  session: Tables['sessions'],
): FileRecord<typeof backupSessionSchema> => ({
  id: session.id,
  memberId: session.memberId,
  startAt: toIsoTime(session.startAt),
  endAt: toOptionalIsoTime(session.endAt),
  deletedAt: toOptionalIsoTime(session.deletedAt),
  isDemo: session.isDemo === 1,
  updatedAt: toIsoTime(session.updatedAt),
});

export const toFileNote = (
  note: Snapshot['notes'][number],
): FileRecord<typeof backupNoteSchema> => ({
  id: note.id,
  title: note.title,
  body: note.body,
  at: toIsoTime(note.at),
  memberIds: note.memberIds,
  mood: note.mood,
  deletedAt: toOptionalIsoTime(note.deletedAt),
  isDemo: note.isDemo === 1,
  createdAt: toIsoTime(note.createdAt),
  updatedAt: toIsoTime(note.updatedAt),
});
