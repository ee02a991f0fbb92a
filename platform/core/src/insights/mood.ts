import type { Note } from '@withal/common';
import { bucketByDay } from './days';
import type { DailyMood } from './types';

export type NoteMood = Pick<Note, 'at' | 'mood'>;

const calculateAverageMood = (notes: NoteMood[]): number | null => {
  const moods = notes.map(({ mood }) => mood).filter((mood) => mood !== null);
  if (moods.length === 0) return null;
  return moods.reduce((sum, mood) => sum + mood, 0) / moods.length;
};

export const calculateMoodByDay = (
  notes: NoteMood[],
  dayStarts: number[],
): DailyMood[] =>
  bucketByDay(notes, dayStarts, ({ at }) => at).map(
    ({ dayStartAt, items }) => ({
      dayStartAt,
      averageMood: calculateAverageMood(items),
    }),
  );
