import { findMember } from '@withal/core/members';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton, Screen, StackHeader } from '../../components/layout';
import { RecordFallback } from '../../components/members/RecordFallback';
import type { ScreenProps } from '../../components/navigation/types';
import { MemberSessionList } from '../../components/sessions/MemberSessionList';
import { useDatabaseQuery } from '../../hooks';

export const MemberSessionsScreen = ({
  navigation,
  route,
}: ScreenProps<'MemberSessions'>): ReactElement => {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const { data: member, hasError } = useDatabaseQuery(findMember, memberId);
  if (!member)
    return <RecordFallback hasError={hasError} isMissing={member === null} />;

  return (
    <Screen>
      <StackHeader title={t('sessions.history.title')} />
      <MemberSessionList member={member} />
      {member.archivedAt === null && (
        <FloatingButton
          icon={Plus}
          label={t('sessions.add')}
          onPress={() => navigation.navigate('SessionEditor', { memberId })}
        />
      )}
    </Screen>
  );
};
