import type { MemberOverview, Session } from '@withal/common';
import { listMemberSessions } from '@withal/core/sessions';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCoreContext, usePagedQuery, type PageRequest } from '../../hooks';
import { ScreenList } from '../layout';
import {
  CardListItem,
  QueryFallback,
  RetryNotice,
  SectionHeading,
} from '../ui';
import { MemberSessionsHeader } from './MemberSessionsHeader';
import { NoSessions } from './NoSessions';
import { SessionRow } from './SessionRow';

const PAGE_SIZE = 50;

const startsInSameMonth = (
  session: Session,
  other: Session | undefined,
): boolean =>
  other !== undefined && isSameMonth(session.startAt, other.startAt);

type MemberSessionListProps = { member: MemberOverview };

/** Every session of the member, newest first, in one card per month. */
export const MemberSessionList = ({
  member,
}: MemberSessionListProps): ReactElement => {
  const { t } = useTranslation();
  const { database } = useCoreContext();
  const loadPage = useCallback(
    async (request: PageRequest<number>) => {
      const page = await listMemberSessions(database, member.id, request);
      return { items: page.sessions, nextCursor: page.nextCursor };
    },
    [database, member.id],
  );
  const {
    data: sessions,
    hasError,
    loadNextPage,
  } = usePagedQuery(loadPage, PAGE_SIZE);
  if (!sessions) return <QueryFallback hasError={hasError} />;
  if (sessions.length === 0) return <NoSessions color={member.color} />;

  const errorNotice = (
    <View className="pt-3">
      <RetryNotice message={t('sessions.history.loadFailed')} />
    </View>
  );
  return (
    <ScreenList
      data={sessions}
      keyExtractor={({ id }) => id}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={<MemberSessionsHeader member={member} />}
      ListFooterComponent={hasError ? errorNotice : null}
      renderItem={({ item: session, index }) => {
        const isFirst = !startsInSameMonth(session, sessions[index - 1]);
        const isLast = !startsInSameMonth(session, sessions[index + 1]);
        return (
          <>
            {isFirst && (
              <View className="pt-2">
                <SectionHeading
                  title={format(
                    session.startAt,
                    t('sessions.history.monthPattern'),
                  )}
                />
              </View>
            )}
            <CardListItem isFirst={isFirst} isLast={isLast}>
              <SessionRow session={session} />
            </CardListItem>
          </>
        );
      }}
    />
  );
};
