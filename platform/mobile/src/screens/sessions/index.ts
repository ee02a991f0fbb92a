export type SessionRoutes = {
  SessionEditor: { sessionId?: string; memberId?: string };
  MemberSessions: { memberId: string };
};

export const SESSION_SCREENS = {};
