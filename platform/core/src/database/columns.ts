import { DAY_MS, RETENTION_DAYS } from '@withal/common';
import { sql, type RawBuilder } from './kysely.cjs';
import type { SqlBoolean } from './tables';

export const toSqlBoolean = (value: boolean): SqlBoolean => (value ? 1 : 0);

/** Parses the result of group_concat(id), which is null for zero rows. */
export const parseIdList = (joinedIds: string | null): string[] =>
  joinedIds?.split(',') ?? [];

/**
 * The updatedAt value of an UPDATE. It increases even after the clock moved
 * backwards, so Merge never prefers an older version of the record.
 */
export const getNextUpdatedAt = (now: number): RawBuilder<number> =>
  sql<number>`max(updatedAt + 1, ${now})`;

/** The purgeAt value of a record that enters Recently Deleted at `now`. */
export const getPurgeAt = (now: number): number =>
  now + RETENTION_DAYS * DAY_MS;
