import { sortByName, type MemberOverview } from '@withal/common';

/** Resolves memberIds to members, by name. Skips an id without a member. */
export const getTaggedMembers = (
  memberIds: string[],
  membersById: Map<string, MemberOverview>,
): MemberOverview[] =>
  sortByName(memberIds.flatMap((id) => membersById.get(id) ?? []));
