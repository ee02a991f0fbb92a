import type { MemberOverview } from '@withal/common';

/** "they/them · Host", or an empty string when the member has neither. */
export const formatPronounsAndRole = ({
  pronouns,
  role,
}: MemberOverview): string => [pronouns, role].filter(Boolean).join(' · ');
