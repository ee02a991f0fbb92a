import { normalizeSearchText, type Member } from '@withal/common';

/** Matches name, pronouns and role, ignoring case and accents. */
export const searchMembers = (members: Member[], query: string): Member[] => {
  const normalizedQuery = normalizeSearchText(query.trim());
  if (normalizedQuery === '') return members;
  return members.filter(({ name, pronouns, role }) =>
    normalizeSearchText([name, pronouns, role].join('\n')).includes(
      normalizedQuery,
    ),
  );
};
