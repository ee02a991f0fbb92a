import type { TimeRange } from '@withal/common';

export type MemberFrontTime = { memberId: string; durationMs: number };

export type CoFrontPair = { memberIds: [string, string]; durationMs: number };

export type MemberNoteCount = { memberId: string; noteCount: number };

export type SwitchCounts = {
  switchCount: number;
  /** How many of those switches started a brief session. */
  briefSessionCount: number;
};

export type DailySwitches = SwitchCounts & { dayStartAt: number };

export type DailyMood = {
  dayStartAt: number;
  /** Null when no note of that day has a mood. */
  averageMood: number | null;
};

/**
 * Rankings are in descending order and omit zeros. Daily series have one
 * element per day of the range, oldest first.
 */
export type Insights = SwitchCounts & {
  range: TimeRange;
  /** Considers the whole history, not only the range. */
  hasCompletedSession: boolean;
  averageSwitchesPerDay: number;
  switchesByDay: DailySwitches[];
  /** Indexed by local hour, 0 to 23. */
  switchCountsByHour: number[];
  frontTimes: MemberFrontTime[];
  coFrontPairs: CoFrontPair[];
  noteCount: number;
  memberNoteCounts: MemberNoteCount[];
  moodByDay: DailyMood[];
};
