import { useScrollToTop } from '@react-navigation/native';
import { INSIGHTS_DAY_COUNTS } from '@withal/core/insights';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FrontingFigures } from '../../components/insights/FrontingFigures';
import { MoodCard } from '../../components/insights/MoodCard';
import { NoteCountCard } from '../../components/insights/NoteCountCard';
import { useInsights } from '../../components/insights/useInsights';
import { Screen, TabHeader } from '../../components/layout';
import { QueryFallback, SegmentedControl } from '../../components/ui';
import {
  setInsightsDayCount,
  useInsightsStore,
} from '../../stores/insightsStore';

export const InsightsOverviewScreen = (): ReactElement => {
  const { t } = useTranslation();
  const dayCount = useInsightsStore((state) => state.dayCount);
  const { data, hasError } = useInsights(dayCount);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Insights')} />
      <View className="px-5 pb-2">
        <SegmentedControl
          options={INSIGHTS_DAY_COUNTS.map((count) => ({
            value: count,
            label: t('insights.range', { count }),
          }))}
          value={dayCount}
          onChange={setInsightsDayCount}
        />
      </View>
      <ScrollView ref={scrollViewRef} contentContainerStyle={{ flexGrow: 1 }}>
        {data && !hasError ? (
          <View className="gap-3 px-5 pb-5 pt-1">
            <FrontingFigures
              insights={data.insights}
              rankings={data.rankings}
            />
            <NoteCountCard entries={data.rankings.noteCounts} />
            <MoodCard days={data.insights.moodByDay} />
          </View>
        ) : (
          <QueryFallback hasError={hasError} />
        )}
      </ScrollView>
    </Screen>
  );
};
