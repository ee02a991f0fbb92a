import type { Session } from '@withal/common';
import type { Database } from '@withal/core/database';
import { findSession } from '@withal/core/sessions';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen, StackHeader } from '../../components/layout';
import type { ScreenProps } from '../../components/navigation/types';
import { SessionForm } from '../../components/sessions/SessionForm';
import { EmptyState, IconCircle, QueryFallback } from '../../components/ui';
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
  const { t } = useTranslation();
  const { sessionId, memberId = null } = route.params;
  const sessionQuery = useDatabaseQuery(findEditableSession, sessionId);
  const membersQuery = useMembers();
  const isMissing = sessionId !== undefined && sessionQuery.data === null;

  if (membersQuery.data && sessionQuery.data !== undefined && !isMissing)
    return (
      <SessionForm
        key={sessionQuery.data?.id}
        session={sessionQuery.data}
        initialMemberId={memberId}
        membersById={membersQuery.data.membersById}
      />
    );

  const title = t(sessionId ? 'sessions.editor.title' : 'sessions.add');
  return (
    <ScrollScreen header={<StackHeader title={title} exit="close" />}>
      {isMissing ? (
        <EmptyState
          illustration={<IconCircle icon={Clock} size={80} />}
          title={t('sessions.editor.missing.title')}
          message={t('sessions.editor.missing.message')}
        />
      ) : (
        <QueryFallback
          hasError={sessionQuery.hasError || membersQuery.hasError}
        />
      )}
    </ScrollScreen>
  );
};
