import { normalizeSearchText, type MemberOverview } from '@withal/common';

/** Matches name, pronouns and role, ignoring case and accents. */
export const searchMembers = (
  members: MemberOverview[],
  query: string,
): MemberOverview[] => {
  const normalizedQuery = normalizeSearchText(query.trim());
  if (normalizedQuery === '') return members;
  return members.filter(({ name, pronouns, role }) =>
    normalizeSearchText([name, pronouns, role].join('\n')).includes(
      normalizedQuery,
    ),
  );
};
