import type { RankingName } from '../../components/insights/rankings';

/** The routes of the stack inside the Insights tab. */
export type InsightsRoutes = {
  InsightsOverview: undefined;
  InsightsRanking: { rankingName: RankingName };
};
