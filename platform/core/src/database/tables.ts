import type {
  Group,
  Member,
  Mood,
  Note,
  Profile,
  Relationship,
  Session,
} from '@withal/common';
import type { Kysely, Transaction as KyselyTransaction } from './kysely.cjs';

export type SqlBoolean = 0 | 1;

type Row<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? SqlBoolean : Entity[Key];
};

export type Tables = {
  profile: Row<Profile>;
  members: Row<Omit<Member, 'groupIds'>>;
  groups: Row<Group>;
  memberGroups: { memberId: string; groupId: string };
  relationships: Row<Relationship>;
  sessions: Row<Session>;
  notes: Row<Omit<Note, 'memberIds'>> & { searchText: string };
  noteMembers: { noteId: string; noteAt: number; memberId: string };
  noteDrafts: {
    /** Null for the draft of a note that has never been saved. */
    noteId: string | null;
    title: string;
    body: string;
    at: number;
    memberIdsJson: string;
    mood: Mood | null;
    updatedAt: number;
  };
};

/** The connection or an open transaction. Queries accept either. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;
