import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import PenLine from 'lucide-react-native/icons/pen-line';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstMemberPrompt } from '../../components/home/FirstMemberPrompt';
import { MemberGrid } from '../../components/home/MemberGrid';
import { FloatingButton, Screen, TabHeader } from '../../components/layout';
import { IconButton, QueryFallback } from '../../components/ui';
import { useMembers, useProfile, useTodayStart } from '../../hooks';
import { getFronterIds, useFronterStore } from '../../stores/fronterStore';

export const HomeScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const todayStart = useTodayStart();
  const { data: memberIndex, hasError } = useMembers();
  const areFrontersLoaded = useFronterStore(
    (state) => state.openSessions !== null,
  );
  const hasFronterError = useFronterStore((state) => state.hasError);

  const renderContent = (): ReactElement => {
    if (hasError || hasFronterError) return <QueryFallback hasError />;
    if (!memberIndex || !areFrontersLoaded)
      return <QueryFallback hasError={false} />;
    if (memberIndex.members.length === 0) return <FirstMemberPrompt />;
    return (
      <>
        <MemberGrid memberIndex={memberIndex} />
        <FloatingButton
          icon={PenLine}
          label={t('home.addNote')}
          onPress={() =>
            navigation.navigate('NoteEditor', { memberIds: getFronterIds() })
          }
        />
      </>
    );
  };

  return (
    <Screen>
      <TabHeader
        title={profile?.name ?? ''}
        overline={format(todayStart, t('time.patterns.weekdayAndDate'))}
      >
        <IconButton
          icon={Settings}
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      {renderContent()}
    </Screen>
  );
};
