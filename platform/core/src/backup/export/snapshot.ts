import type { Member, Profile } from '@withal/common';
import type { Tables, Transaction } from '../../database';
import { listMembers } from '../../members';
import { findProfile } from '../../profile';
import { dropDanglingLinks, getIds } from '../links';
import { getMemberIdsByNoteId, listRows } from '../queries';

export type Snapshot = {
  exportedAt: number;
  profile: Profile;
  members: Member[];
  groups: Tables['groups'][];
  relationships: Tables['relationships'][];
  sessions: Tables['sessions'][];
  notes: (Tables['notes'] & { memberIds: string[] })[];
};

const excludeDemoRecords = (snapshot: Snapshot): Snapshot => {
  const members = snapshot.members.filter(({ isDemo }) => !isDemo);
  const groups = snapshot.groups.filter(({ isDemo }) => !isDemo);
  const notes = snapshot.notes.filter(({ isDemo }) => !isDemo);
  const memberIds = getIds(members);
  return {
    ...snapshot,
    ...dropDanglingLinks({ members, groups, notes }),
    groups,
    relationships: snapshot.relationships.filter(
      ({ isDemo, sourceMemberId, targetMemberId }) =>
        !isDemo &&
        memberIds.has(sourceMemberId) &&
        memberIds.has(targetMemberId),
    ),
    sessions: snapshot.sessions.filter(
      ({ isDemo, memberId }) => !isDemo && memberIds.has(memberId),
    ),
  };
};

/**
 * Keep the transaction open until the snapshot is serialized: that prevents
 * the deletion of the avatar files that it references.
 */
export const readSnapshot = async (
  transaction: Transaction,
  { exportedAt, includeDemo }: { exportedAt: number; includeDemo: boolean },
): Promise<Snapshot> => {
  const profile = await findProfile(transaction);
  if (!profile) throw new Error('a backup requires a profile row');

  const memberIdsByNoteId = await getMemberIdsByNoteId(transaction);
  const snapshot = {
    exportedAt,
    profile,
    members: await listMembers(transaction),
    groups: await listRows(transaction, 'groups'),
    relationships: await listRows(transaction, 'relationships'),
    sessions: await listRows(transaction, 'sessions'),
    notes: (await listRows(transaction, 'notes')).map((note) => ({
      ...note,
      memberIds: memberIdsByNoteId.get(note.id) ?? [],
    })),
  };
  return includeDemo ? snapshot : excludeDemoRecords(snapshot);
};
