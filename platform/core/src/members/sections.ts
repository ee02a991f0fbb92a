import { sortByName, type MemberOverview } from '@withal/common';
import { sortByLastFronted, type LastFronted } from './lastFronted';
import { searchMembers } from './search';

export type MemberSortOrder = 'name' | 'lastFronted';

export type MemberSections = {
  active: MemberOverview[];
  dormant: MemberOverview[];
};

type MemberSectionOptions = {
  query: string;
  /** The members of the selected group. Null matches every member. */
  memberIds: string[] | null;
  sortOrder: MemberSortOrder;
};

/** Filters and sorts members, and partitions them by isDormant. */
export const buildMemberSections = (
  members: MemberOverview[],
  lastFrontedByMemberId: Map<string, LastFronted>,
  { query, memberIds, sortOrder }: MemberSectionOptions,
): MemberSections => {
  const matches = searchMembers(members, query).filter(
    ({ id }) => memberIds === null || memberIds.includes(id),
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
