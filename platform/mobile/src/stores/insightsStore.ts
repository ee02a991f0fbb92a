import type { InsightsDayCount } from '@withal/core/insights';
import { createAppStore } from './createAppStore';

type InsightsState = { dayCount: InsightsDayCount };

export const useInsightsStore = createAppStore<InsightsState>({ dayCount: 30 });

export const setInsightsDayCount = (dayCount: InsightsDayCount): void =>
  useInsightsStore.setState({ dayCount });
