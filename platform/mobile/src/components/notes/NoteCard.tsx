import { useNavigation } from '@react-navigation/native';
import type { MemberOverview, Note } from '@withal/common';
import { getExcerpt, parseSearchTerms } from '@withal/core/notes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { Card, PressableScale, Text } from '../ui';
import { getTaggedMembers } from './getTaggedMembers';
import { HighlightedText } from './HighlightedText';
import { MoodLabel } from './MoodLabel';
import { NoteTags } from './NoteTags';

type NoteCardProps = AccessibilityProps & {
  note: Note;
  membersById: Map<string, MemberOverview>;
  timeLabel: string;
  /** The card shows the part of the body that matches, and highlights it. */
  searchQuery?: string;
};

export const NoteCard = ({
  note,
  membersById,
  timeLabel,
  searchQuery = '',
  ...accessibilityProps
}: NoteCardProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useLayoutMetrics();
  const searchTerms = parseSearchTerms(searchQuery);
  const members = getTaggedMembers(note.memberIds, membersById);
  return (
    <PressableScale
      accessibilityHint={t('notes.openHint')}
      onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
      {...accessibilityProps}
    >
      <Card className="gap-1.5">
        <View
          className={isLargeText ? 'flex-col' : 'flex-row items-baseline gap-3'}
        >
          {note.title !== null && (
            <HighlightedText
              text={note.title}
              searchTerms={searchTerms}
              numberOfLines={2}
              className="shrink grow font-semibold"
            />
          )}
          <Text variant="caption" className="shrink-0">
            {timeLabel}
          </Text>
        </View>
        <HighlightedText
          text={getExcerpt(note.body, searchTerms)}
          searchTerms={searchTerms}
          numberOfLines={4}
        />
        {(members.length > 0 || note.mood !== null) && (
          <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1">
            {members.length > 0 && <NoteTags members={members} />}
            {note.mood !== null && <MoodLabel mood={note.mood} />}
          </View>
        )}
      </Card>
    </PressableScale>
  );
};
