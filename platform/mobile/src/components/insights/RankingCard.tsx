import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InsightsRoutes } from '../../screens/insights';
import { Button } from '../ui';
import { EmptyInsightCard } from './EmptyInsightCard';
import { InsightCard } from './InsightCard';
import { RankingRow } from './RankingRow';
import type { RankingEntry, RankingName } from './rankings';

const TOP_ENTRY_COUNT = 8;

const renderRows = (entries: RankingEntry[]): ReactNode =>
  entries.map((entry) => <RankingRow key={entry.key} entry={entry} />);

type RankingCardProps<Entry> = {
  rankingName: RankingName;
  entries: Entry[];
  /** Replaces the default layout of one row per entry. */
  renderEntries?: (topEntries: Entry[]) => ReactNode;
};

/** The top of a ranking, with a button that opens all of it. */
export const RankingCard = <Entry extends RankingEntry>({
  rankingName,
  entries,
  renderEntries = renderRows,
}: RankingCardProps<Entry>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<InsightsRoutes>>();
  const title = t(`insights.rankings.${rankingName}.title`);
  const count = entries.length;

  if (count === 0)
    return (
      <EmptyInsightCard
        title={title}
        message={t(`insights.rankings.${rankingName}.empty`)}
      />
    );
  return (
    <InsightCard title={title}>
      <View className="-mb-1">
        {renderEntries(entries.slice(0, TOP_ENTRY_COUNT))}
      </View>
      {count > TOP_ENTRY_COUNT && (
        <Button
          label={t('insights.showAll', { count })}
          accessibilityLabel={t('insights.showAllLabel', { count, title })}
          variant="muted"
          size="small"
          className="mt-2"
          onPress={() =>
            navigation.navigate('InsightsRanking', { rankingName })
          }
        />
      )}
    </InsightCard>
  );
};
