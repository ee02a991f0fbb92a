import { MemberSessionsScreen } from './MemberSessionsScreen';
import { SessionEditorScreen } from './SessionEditorScreen';

export type SessionRoutes = {
  SessionEditor: { sessionId?: string; memberId?: string };
  MemberSessions: { memberId: string };
};

export const SESSION_SCREENS = {
  SessionEditor: SessionEditorScreen,
  MemberSessions: MemberSessionsScreen,
};
