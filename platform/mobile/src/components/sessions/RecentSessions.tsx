import { useNavigation } from '@react-navigation/native';
import { listMemberSessions } from '@withal/core/sessions';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDatabaseQuery } from '../../hooks';
import { Icon, ListSection, QueryFallback, SectionHeading, Text } from '../ui';
import { SessionRow } from './SessionRow';

const RECENT_SESSION_COUNT = 10;

type RecentSessionsProps = { memberId: string; canAdd: boolean };

export const RecentSessions = ({
  memberId,
  canAdd,
}: RecentSessionsProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: page, hasError } = useDatabaseQuery(
    listMemberSessions,
    memberId,
    { limit: RECENT_SESSION_COUNT },
  );
  const hasSessions = page !== undefined && page.sessions.length > 0;
  const seeAllAction = {
    label: t('sessions.recent.seeAll'),
    accessibilityLabel: t('sessions.recent.seeAllLabel'),
    onPress: () => navigation.navigate('MemberSessions', { memberId }),
  };

  return (
    <View>
      <SectionHeading
        title={t('sessions.recent.title')}
        action={hasSessions ? seeAllAction : undefined}
      />
      {page && !hasError ? (
        <ListSection>
          {page.sessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
          {!hasSessions && (
            <View className="py-3">
              <Text variant="label">{t('sessions.empty.title')}</Text>
              <Text variant="caption">{t('sessions.empty.message')}</Text>
            </View>
          )}
          {canAdd && (
            <Pressable
              role="button"
              onPress={() => navigation.navigate('SessionEditor', { memberId })}
              className="min-h-[52px] flex-row items-center gap-2 py-3 active:opacity-60"
            >
              <Icon icon={Plus} size={18} />
              <Text variant="label" className="flex-1 font-semibold">
                {t('sessions.recent.add')}
              </Text>
            </Pressable>
          )}
        </ListSection>
      ) : (
        <QueryFallback hasError={hasError} />
      )}
    </View>
  );
};
