import type { Group, Member, Session } from '@withal/common';
import type { Database } from '../database';
import { listGroups } from '../groups';
import { countMemberNotes } from '../notes';
import {
  listMemberRelationships,
  type MemberRelationship,
} from '../relationships';
import { getMemberTotals, listOpenSessions } from '../sessions';
import { findMember } from './queries';

export type RelatedMember = {
  relationship: MemberRelationship;
  member: Member;
};

export type MemberDetail = {
  member: Member;
  /** The member's groups that are not archived, by name. */
  groups: Group[];
  relatedMembers: RelatedMember[];
  openSession: Session | null;
  /** Excludes openSession; see getTotalFrontTime. */
  completedFrontTimeMs: number;
  sessionCount: number;
  noteCount: number;
};

const listRelatedMembers = async (
  database: Database,
  memberId: string,
): Promise<RelatedMember[]> => {
  const relationships = await listMemberRelationships(database, memberId);
  const relatedMembers: RelatedMember[] = [];
  for (const relationship of relationships) {
    const member = await findMember(database, relationship.otherMemberId);
    if (member) relatedMembers.push({ relationship, member });
  }
  return relatedMembers;
};

/** Also finds an archived member, until they are purged. */
export const findMemberDetail = async (
  database: Database,
  memberId: string,
): Promise<MemberDetail | null> => {
  const member = await findMember(database, memberId);
  if (!member) return null;
  const groups = await listGroups(database);
  const openSessions = await listOpenSessions(database);
  // With now = 0, an open session adds no front time.
  const totals = await getMemberTotals(database, memberId, 0);
  return {
    member,
    groups: groups.filter(({ id }) => member.groupIds.includes(id)),
    relatedMembers: await listRelatedMembers(database, memberId),
    openSession:
      openSessions.find((session) => session.memberId === memberId) ?? null,
    completedFrontTimeMs: totals.frontTimeMs,
    sessionCount: totals.sessionCount,
    noteCount: await countMemberNotes(database, memberId),
  };
};

/** The front time in milliseconds, counting the open session until `now`. */
export const getTotalFrontTime = (
  { completedFrontTimeMs, openSession }: MemberDetail,
  now: number,
): number =>
  completedFrontTimeMs +
  (openSession ? Math.max(now - openSession.startAt, 0) : 0);
