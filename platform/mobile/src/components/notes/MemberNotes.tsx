import { useNavigation } from '@react-navigation/native';
import { listTimelinePage } from '@withal/core/timeline';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDatabaseQuery, useDateFormatter, useMembers } from '../../hooks';
import { Button, Card, QueryFallback, SectionHeading, Text } from '../ui';
import { NoteCard } from './NoteCard';

const LATEST_NOTE_COUNT = 3;

type MemberNotesProps = { memberId: string; canAdd: boolean };

/** The section of Member detail with the latest notes tagged with the member. */
export const MemberNotes = ({
  memberId,
  canAdd,
}: MemberNotesProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useDateFormatter();
  const { data: memberIndex, hasError: hasMemberError } = useMembers();
  const { data: page, hasError } = useDatabaseQuery(listTimelinePage, {
    type: 'notes',
    memberIds: [memberId],
    limit: LATEST_NOTE_COUNT,
  });
  const notes = page?.entries.flatMap((entry) =>
    entry.kind === 'note' ? entry.note : [],
  );

  const renderNotes = (): ReactNode => {
    if (hasError || hasMemberError) return <QueryFallback hasError />;
    if (!notes || !memberIndex) return <QueryFallback hasError={false} />;
    if (notes.length === 0) {
      const name = memberIndex.membersById.get(memberId)?.name;
      return (
        <Card className="gap-0.5">
          <Text variant="label">{t('notes.member.empty.title')}</Text>
          <Text variant="caption">
            {t('notes.member.empty.message', { name })}
          </Text>
        </Card>
      );
    }
    return notes.map((note) => (
      <NoteCard
        key={note.id}
        note={note}
        membersById={memberIndex.membersById}
        timeLabel={formatDay(note.at)}
      />
    ));
  };

  const seeAllAction = {
    label: t('notes.member.seeAll'),
    accessibilityLabel: t('notes.member.seeAllLabel'),
    onPress: () => navigation.navigate('MemberNotes', { memberId }),
  };

  return (
    <View>
      <SectionHeading
        title={t('notes.member.title')}
        action={notes?.length ? seeAllAction : undefined}
      />
      <View className="gap-3">
        {renderNotes()}
        {canAdd && (
          <Button
            icon={PenLine}
            label={t('notes.add')}
            variant="muted"
            onPress={() =>
              navigation.navigate('NoteEditor', { memberIds: [memberId] })
            }
          />
        )}
      </View>
    </View>
  );
};
