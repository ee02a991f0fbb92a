export type MemberRoutes = {
  MemberDetail: { memberId: string };
  MemberEditor: { memberId?: string };
};

export const MEMBER_SCREENS = {};
