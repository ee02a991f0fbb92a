import type { MemberOverview } from '@withal/common';
import type { Insights } from '@withal/core/insights';
import { t } from 'i18next';
import { formatTotalDuration } from '../../lib/quantities';

export type MemberEntry = {
  kind: 'frontTime' | 'noteCount';
  key: string;
  member: MemberOverview;
  /** Milliseconds for frontTime, and a count for noteCount. */
  value: number;
  /** The value of the ranking's first entry. */
  maxValue: number;
};

export type PairEntry = {
  kind: 'pair';
  key: string;
  members: [MemberOverview, MemberOverview];
  durationMs: number;
};

export type RankingEntry = MemberEntry | PairEntry;

export type Rankings = {
  frontTimes: MemberEntry[];
  coFrontPairs: PairEntry[];
  noteCounts: MemberEntry[];
};

export type RankingName = keyof Rankings;

/**
 * Joins the rankings with their members. The two arguments reload separately,
 * so an entry whose member is missing from membersById is omitted.
 */
export const createRankings = (
  { frontTimes, coFrontPairs, memberNoteCounts }: Insights,
  membersById: Map<string, MemberOverview>,
): Rankings => {
  const createMemberEntries = <Row extends { memberId: string }>(
    kind: MemberEntry['kind'],
    rows: Row[],
    getValue: (row: Row) => number,
  ): MemberEntry[] => {
    const maxValue = Math.max(...rows.map(getValue));
    return rows.flatMap((row) => {
      const member = membersById.get(row.memberId);
      if (!member) return [];
      return { kind, key: member.id, member, value: getValue(row), maxValue };
    });
  };

  return {
    frontTimes: createMemberEntries(
      'frontTime',
      frontTimes,
      ({ durationMs }) => durationMs,
    ),
    noteCounts: createMemberEntries(
      'noteCount',
      memberNoteCounts,
      ({ noteCount }) => noteCount,
    ),
    coFrontPairs: coFrontPairs.flatMap(({ memberIds, durationMs }) => {
      const [first, second] = memberIds.map((id) => membersById.get(id));
      if (!first || !second) return [];
      return {
        kind: 'pair',
        key: memberIds.join(),
        members: [first, second],
        durationMs,
      };
    }),
  };
};

/** "6h 12m" or "3 notes". */
export const formatEntryValue = ({ kind, value }: MemberEntry): string =>
  kind === 'frontTime'
    ? formatTotalDuration(value)
    : t('insights.rankings.noteCounts.value', { count: value });

/** The label for screen readers. */
export const describeEntry = (entry: MemberEntry): string =>
  t(
    entry.member.archivedAt === null
      ? 'insights.memberFigure'
      : 'insights.archivedMemberFigure',
    { name: entry.member.name, value: formatEntryValue(entry) },
  );
