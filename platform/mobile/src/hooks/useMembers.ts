import { sortByName, type Member } from '@withal/common';
import { listMembers } from '@withal/core/members';
import { useMemo } from 'react';
import { useDatabaseQuery, type QueryResult } from './useQuery';

export type MemberIndex = {
  /** Members that are not archived, dormant ones included, by name. */
  members: Member[];
  /** Every member, archived ones included. */
  membersById: Map<string, Member>;
};

export const useMembers = (): QueryResult<MemberIndex> => {
  const { data: allMembers, hasError } = useDatabaseQuery(listMembers);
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
