import { sortByName, type MemberOverview } from '@withal/common';
import { listMemberOverviews } from '@withal/core/members';
import { useMemo } from 'react';
import { useDatabaseQuery, type QueryResult } from './useQuery';

export type MemberIndex = {
  /** Members that are not archived, dormant ones included, by name. */
  members: MemberOverview[];
  /** Every member, archived ones included. */
  membersById: Map<string, MemberOverview>;
};

export const useMembers = (): QueryResult<MemberIndex> => {
  const { data: allMembers, hasError } = useDatabaseQuery(listMemberOverviews);
  const data = useMemo(
    () =>
      allMembers && {
        members: sortByName(
          allMembers.filter(({ archivedAt }) => archivedAt === null),
        ),
        membersById: new Map(allMembers.map((member) => [member.id, member])),
      },
    [allMembers],
  );
  return { data, hasError };
};
