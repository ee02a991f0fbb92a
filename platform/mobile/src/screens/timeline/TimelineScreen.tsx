import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton, Screen } from '../../components/layout';
import { TimelineEmptyState } from '../../components/timeline/TimelineEmptyState';
import { TimelineFilters } from '../../components/timeline/TimelineFilters';
import { TimelineHeader } from '../../components/timeline/TimelineHeader';
import { TimelineList } from '../../components/timeline/TimelineList';
import { QueryFallback } from '../../components/ui';
import { useMembers } from '../../hooks';
import { showMenu } from '../../lib/dialogs';
import { getFronterIds } from '../../stores/fronterStore';
import { useTimelineStore } from '../../stores/timelineStore';

export const TimelineScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: memberIndex, hasError } = useMembers();
  const filter = useTimelineStore((state) => state.filter);

  const addEntry = async (): Promise<void> => {
    const choice = await showMenu({
      title: t('timeline.add.title'),
      items: [
        {
          value: 'note',
          icon: PenLine,
          label: t('timeline.add.note'),
          description: t('timeline.add.noteDescription'),
        },
        {
          value: 'session',
          icon: Clock,
          label: t('timeline.add.session'),
          description: t('timeline.add.sessionDescription'),
        },
      ],
    });
    if (choice === 'note')
      navigation.navigate('NoteEditor', { memberIds: getFronterIds() });
    if (choice === 'session') navigation.navigate('SessionEditor', {});
  };

  return (
    <Screen>
      <TimelineHeader />
      {memberIndex && !hasError ? (
        <>
          <TimelineFilters membersById={memberIndex.membersById} />
          <TimelineList
            filter={filter}
            membersById={memberIndex.membersById}
            emptyState={<TimelineEmptyState filter={filter} />}
          />
          <FloatingButton
            icon={Plus}
            label={t('timeline.add.label')}
            onPress={addEntry}
          />
        </>
      ) : (
        <QueryFallback hasError={hasError} />
      )}
    </Screen>
  );
};
