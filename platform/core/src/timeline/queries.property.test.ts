import { insertDataSet } from '@withal/test/factories/dataSet';
import {
  createHistoryArbitrary,
  HISTORY_MEMBER_INDEXES,
  HISTORY_WORDS,
  insertHistory,
} from '@withal/test/factories/history';
import { createTestContext } from '@withal/test/support/context';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listTimelinePage } from '.';

// Few distinct times, so that most entries share one with several others.
const MAX_TICK = 9;
const KIND_ORDER = ['note', 'sessionStart', 'sessionEnd'];

const listAllPages = async (database, request) => {
  const entries = [];
  let cursor = null;
  do {
    const page = await listTimelinePage(database, { ...request, cursor });
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  return entries.map(({ kind, id, at }) => ({ kind, id, at }));
};

const listExpectedEntries = ({ notes, sessions }) =>
  [
    ...notes.map(({ id, at }) => ({ kind: 'note', id, at })),
    ...sessions.map(({ id, startAt }) => ({
      kind: 'sessionStart',
      id,
      at: startAt,
    })),
    ...sessions.map(({ id, endAt }) => ({ kind: 'sessionEnd', id, at: endAt })),
  ]
    .filter(({ at }) => at !== null)
    .sort(
      (left, right) =>
        right.at - left.at ||
        KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind) ||
        (left.id < right.id ? 1 : -1),
    );

const filterRecords = ({ notes, sessions }, { type, memberIds, words }) => {
  const hasSelectedMember = (ids) =>
    memberIds.length === 0 || ids.some((id) => memberIds.includes(id));
  const includesNotes = type !== 'sessions' || words.length > 0;
  const includesSessions = type !== 'notes' && words.length === 0;
  return {
    notes: notes.filter(
      (note) =>
        includesNotes &&
        hasSelectedMember(note.memberIds) &&
        words.every((word) => note.body.includes(word)),
    ),
    sessions: sessions.filter(
      ({ memberId }) => includesSessions && hasSelectedMember([memberId]),
    ),
  };
};

const requestArbitrary = fc.record({
  type: fc.constantFrom('all', 'all', 'notes', 'sessions'),
  memberIndexes: fc.subarray(HISTORY_MEMBER_INDEXES),
  words: fc.oneof(
    fc.constant([]),
    fc.subarray(HISTORY_WORDS, { maxLength: 2 }),
  ),
  beforeAt: fc.option(fc.nat(MAX_TICK), { freq: 2 }),
  limit: fc.integer({ min: 1, max: 8 }),
});

it('pages every matching entry once and in order', async () => {
  const property = fc.asyncProperty(
    createHistoryArbitrary(MAX_TICK),
    requestArbitrary,
    async (history, { type, memberIndexes, words, beforeAt, limit }) => {
      const context = await createTestContext();
      const records = await insertHistory(context, history, (tick) => tick);
      const memberIds = memberIndexes.map((index) => records.memberIds[index]);

      const entries = await listAllPages(context.database, {
        type,
        memberIds,
        searchQuery: words.join(' '),
        beforeAt,
        limit,
      });

      const expectedEntries = listExpectedEntries(
        filterRecords(records, { type, memberIds, words }),
      ).filter(({ at }) => at < (beforeAt ?? Infinity));
      expect(entries).toEqual(expectedEntries);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 100 });
});

it('pages two years of history completely', async () => {
  const context = await createTestContext();
  const rowsByTable = await insertDataSet(context);

  const entries = await listAllPages(context.database, {});

  expect(entries).toEqual(listExpectedEntries(rowsByTable));
});
