import type { Session } from '@withal/common';
import type { Database } from '@withal/core/database';
import { findSession } from '@withal/core/sessions';
import type { ReactElement } from 'react';
import { RecordFallback } from '../../components/members/RecordFallback';
import type { ScreenProps } from '../../components/navigation/types';
import { SessionForm } from '../../components/sessions/SessionForm';
import { useDatabaseQuery, useMembers } from '../../hooks';

const findEditableSession = async (
  database: Database,
  sessionId: string | undefined,
): Promise<Session | null> => {
  const session = sessionId ? await findSession(database, sessionId) : null;
  return session?.deletedAt === null ? session : null;
};

export const SessionEditorScreen = ({
  route,
}: ScreenProps<'SessionEditor'>): ReactElement => {
  const { sessionId, memberId = null } = route.params;
  const sessionQuery = useDatabaseQuery(findEditableSession, sessionId);
  const membersQuery = useMembers();
  const isMissing = sessionId !== undefined && sessionQuery.data === null;

  if (!membersQuery.data || sessionQuery.data === undefined || isMissing)
    return (
      <RecordFallback
        hasError={sessionQuery.hasError || membersQuery.hasError}
        isMissing={isMissing}
      />
    );
  return (
    <SessionForm
      key={sessionQuery.data?.id}
      session={sessionQuery.data}
      initialMemberId={memberId}
      membersById={membersQuery.data.membersById}
    />
  );
};
