import { findMember } from '@withal/core/members';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FloatingButton,
  Screen,
  ScrollScreen,
  StackHeader,
} from '../../components/layout';
import type { ScreenProps } from '../../components/navigation/types';
import { MemberSessionList } from '../../components/sessions/MemberSessionList';
import { EmptyState, IconCircle, QueryFallback } from '../../components/ui';
import { useDatabaseQuery } from '../../hooks';

export const MemberSessionsScreen = ({
  navigation,
  route,
}: ScreenProps<'MemberSessions'>): ReactElement => {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const { data: member, hasError } = useDatabaseQuery(findMember, memberId);
  const header = <StackHeader title={t('sessions.history.title')} />;

  if (!member)
    return (
      <ScrollScreen header={header}>
        {member === null ? (
          <EmptyState
            illustration={<IconCircle icon={UserRound} size={80} />}
            title={t('sessions.history.missing.title')}
            message={t('sessions.history.missing.message')}
          />
        ) : (
          <QueryFallback hasError={hasError} />
        )}
      </ScrollScreen>
    );
  return (
    <Screen>
      {header}
      <MemberSessionList member={member} />
      <FloatingButton
        icon={Plus}
        label={t('sessions.add')}
        onPress={() => navigation.navigate('SessionEditor', { memberId })}
      />
    </Screen>
  );
};
