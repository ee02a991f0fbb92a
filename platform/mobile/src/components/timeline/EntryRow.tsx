import type { MemberOverview } from '@withal/common';
import type { TimelineEntry } from '@withal/core/timeline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps } from 'react-native';
import { useDateFormatter, useServices } from '../../hooks';
import { cn } from '../../lib/cn';
import { NoteCard } from '../notes/NoteCard';
import { useNoteDeletion } from '../notes/useNoteDeletion';
import { useSessionDeletion } from '../sessions/useSessionDeletion';
import { getRowKey } from './timelineRows';
import { SessionEntryRow } from './SessionEntryRow';
import { SwipeToDelete } from './SwipeToDelete';

type EntryRowProps = {
  entry: TimelineEntry;
  membersById: Map<string, MemberOverview>;
  searchQuery?: string;
};

/** Deletes on a swipe, or through the equivalent accessibility action. */
export const EntryRow = ({
  entry,
  membersById,
  searchQuery,
}: EntryRowProps): ReactElement => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatTime } = useDateFormatter();
  const deleteNote = useNoteDeletion(haptics.playLightImpact);
  const deleteSession = useSessionDeletion(haptics.playLightImpact);
  const isNote = entry.kind === 'note';

  const deleteEntry = (): void =>
    isNote ? deleteNote(entry.id) : deleteSession(entry.id);

  const accessibilityProps: AccessibilityProps = {
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'delete') deleteEntry();
    },
  };

  return (
    <View className={cn(isNote && 'py-1.5')}>
      <SwipeToDelete recyclingKey={getRowKey(entry)} onDelete={deleteEntry}>
        {isNote ? (
          <NoteCard
            note={entry.note}
            membersById={membersById}
            timeLabel={formatTime(entry.at)}
            searchQuery={searchQuery}
            {...accessibilityProps}
          />
        ) : (
          <SessionEntryRow
            entry={entry}
            membersById={membersById}
            {...accessibilityProps}
          />
        )}
      </SwipeToDelete>
    </View>
  );
};
