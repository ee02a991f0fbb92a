import { sortByName, type Member } from '@withal/common';
import { sortByLastFronted, type LastFronted } from './lastFronted';
import { searchMembers } from './search';

export type MemberSortOrder = 'name' | 'lastFronted';

export type MemberSections = { active: Member[]; dormant: Member[] };

type MemberSectionOptions = {
  query: string;
  /** Null matches every member. */
  groupId: string | null;
  sortOrder: MemberSortOrder;
};

/** Filters and sorts members, and partitions them by isDormant. */
export const buildMemberSections = (
  members: Member[],
  lastFrontedByMemberId: Map<string, LastFronted>,
  { query, groupId, sortOrder }: MemberSectionOptions,
): MemberSections => {
  const matches = searchMembers(members, query).filter(
    ({ groupIds }) => groupId === null || groupIds.includes(groupId),
  );
  const sortedMatches =
    sortOrder === 'name'
      ? sortByName(matches)
      : sortByLastFronted(matches, lastFrontedByMemberId);
  return {
    active: sortedMatches.filter(({ isDormant }) => !isDormant),
    dormant: sortedMatches.filter(({ isDormant }) => isDormant),
  };
};
