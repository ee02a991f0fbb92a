import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InsightsRoutes } from '.';
import { RankingRow } from '../../components/insights/RankingRow';
import type { RankingEntry } from '../../components/insights/rankings';
import { useInsights } from '../../components/insights/useInsights';
import { Screen, ScreenList, StackHeader } from '../../components/layout';
import {
  CardListItem,
  EmptyState,
  IconCircle,
  QueryFallback,
  Text,
} from '../../components/ui';
import { useInsightsStore } from '../../stores/insightsStore';

export const InsightsRankingScreen = ({
  route,
}: NativeStackScreenProps<InsightsRoutes, 'InsightsRanking'>): ReactElement => {
  const { t } = useTranslation();
  const { rankingName } = route.params;
  const dayCount = useInsightsStore((state) => state.dayCount);
  const { data, hasError } = useInsights(dayCount);
  const rangeCaption = t('insights.rangeCaption', { count: dayCount });

  const renderContent = (): ReactElement => {
    if (!data || hasError) return <QueryFallback hasError={hasError} />;
    const entries: RankingEntry[] = data.rankings[rankingName];
    if (entries.length === 0)
      return (
        <EmptyState
          illustration={<IconCircle icon={ChartBar} size={80} />}
          title={rangeCaption}
          message={t(`insights.rankings.${rankingName}.empty`)}
        />
      );
    return (
      <ScreenList
        // Pair rows take no focus, so a hardware keyboard scrolls the list.
        tabIndex={0}
        data={entries}
        keyExtractor={({ key }) => key}
        ListHeaderComponent={
          <Text variant="label" className="pb-3 pt-1 text-muted-foreground">
            {rangeCaption}
          </Text>
        }
        renderItem={({ item: entry, index }) => (
          <CardListItem
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          >
            <View className="py-1">
              <RankingRow entry={entry} />
            </View>
          </CardListItem>
        )}
      />
    );
  };

  return (
    <Screen>
      <StackHeader title={t(`insights.rankings.${rankingName}.title`)} />
      {renderContent()}
    </Screen>
  );
};
