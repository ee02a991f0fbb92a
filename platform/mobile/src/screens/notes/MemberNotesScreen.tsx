import type { TimelineFilter } from '@withal/core/timeline';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FloatingButton,
  Screen,
  ScrollScreen,
  StackHeader,
} from '../../components/layout';
import type { ScreenProps } from '../../components/navigation/types';
import { TimelineList } from '../../components/timeline/TimelineList';
import { EmptyState, IconCircle, QueryFallback } from '../../components/ui';
import { useMembers } from '../../hooks';

export const MemberNotesScreen = ({
  navigation,
  route,
}: ScreenProps<'MemberNotes'>): ReactElement => {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const { data: memberIndex, hasError } = useMembers();
  const member = memberIndex?.membersById.get(memberId);
  const filter = useMemo<TimelineFilter>(
    () => ({ type: 'notes', memberIds: [memberId] }),
    [memberId],
  );

  if (!memberIndex || !member)
    return (
      <ScrollScreen header={<StackHeader title={t('notes.member.title')} />}>
        {memberIndex ? (
          <EmptyState
            illustration={<IconCircle icon={UserRound} size={80} />}
            title={t('notes.member.missing.title')}
            message={t('notes.member.missing.message')}
          />
        ) : (
          <QueryFallback hasError={hasError} />
        )}
      </ScrollScreen>
    );

  const { name, color } = member;
  return (
    <Screen>
      <StackHeader title={t('notes.member.allTitle', { name })} />
      <TimelineList
        filter={filter}
        membersById={memberIndex.membersById}
        emptyState={
          <EmptyState
            illustration={
              <IconCircle icon={NotebookText} color={color} size={80} />
            }
            title={t('notes.member.empty.title')}
            message={t('notes.member.empty.message', { name })}
          />
        }
      />
      {member.archivedAt === null && (
        <FloatingButton
          icon={PenLine}
          label={t('notes.add')}
          onPress={() =>
            navigation.navigate('NoteEditor', { memberIds: [memberId] })
          }
        />
      )}
    </Screen>
  );
};
