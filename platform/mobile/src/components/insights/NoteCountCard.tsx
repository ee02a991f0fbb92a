import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { NoteCountTile } from './NoteCountTile';
import { RankingCard } from './RankingCard';
import type { MemberEntry } from './rankings';

const MIN_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 5;

/** One row of tiles, or two rows of about equal length. */
const renderTiles = (entries: MemberEntry[]): ReactElement => {
  const rowCount = Math.ceil(entries.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(entries.length / rowCount);
  return (
    <View className="-mx-1 flex-row flex-wrap justify-center">
      {entries.map((entry) => (
        <View
          key={entry.key}
          style={{ width: `${Math.floor(100 / columnCount)}%` }}
        >
          <NoteCountTile entry={entry} />
        </View>
      ))}
    </View>
  );
};

type NoteCountCardProps = { entries: MemberEntry[] };

export const NoteCountCard = ({
  entries,
}: NoteCountCardProps): ReactElement => {
  const { isLargeText } = useLayoutMetrics();
  const usesTiles = !isLargeText && entries.length >= MIN_COLUMN_COUNT;
  return (
    <RankingCard
      rankingName="noteCounts"
      entries={entries}
      renderEntries={usesTiles ? renderTiles : undefined}
    />
  );
};
