import { screen } from '@testing-library/react-native';
import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import {
  createSessionFixture,
  getHourInterval,
  getTimeAtHour,
} from '@withal/test/factories/sessions';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
} from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { listRowTexts, openTimeline } from '@withal/test/support/timeline';

const SEARCH_DELAY_MS = 250;

const listEntryTexts = () => listRowTexts(/^Ate |started fronting$/);

const openTimelineWithHistory = async () => {
  const device = await createDevice();
  const ash = await createMemberFixture(device, { name: 'Ash' });
  const bo = await createMemberFixture(device, { name: 'Bo' });
  await createSessionFixture(device, {
    memberId: ash.id,
    ...getHourInterval(9, null),
  });
  await createNoteFixture(device, {
    body: 'Ate crêpes',
    at: getTimeAtHour(10),
    memberIds: [ash.id],
  });
  await createNoteFixture(device, {
    body: 'Ate 100% of it',
    at: Date.parse('2027-01-02T23:59:00Z'),
    memberIds: [bo.id],
  });
  await createNoteFixture(device, {
    title: 'Picnic',
    body: 'Ate ice_cream',
    at: Date.parse('2026-12-20T12:00:00Z'),
  });
  await openTimeline(device);
  return device;
};

const filterByMembers = async (...names: string[]) => {
  await pressButton(/^Filter by member/);
  for (const name of names) await pressControl('checkbox', new RegExp(name));
  await pressButton('Done');
};

const searchNotes = async (query: string) => {
  await pressButton('Search');
  await enterText('Search notes', query);
  await advanceTimers(SEARCH_DELAY_MS);
};

const jumpToDate = async (device, date: string) => {
  device.dateTimePicker.result = Date.parse(date);
  await pressButton('Jump to a date');
};

describe('filters', () => {
  it.each([
    ['Notes', ['Ate crêpes', 'Ate 100% of it', 'Ate ice_cream']],
    ['Fronting', ['Ash started fronting']],
  ])('shows only entries of the type %s', async (type, expectedTexts) => {
    await openTimelineWithHistory();

    await pressControl('radio', type);

    expect(listEntryTexts()).toEqual(expectedTexts);
  });

  it.each([
    [['Ash'], ['Ate crêpes', 'Ash started fronting']],
    [
      ['Ash', 'Bo'],
      ['Ate crêpes', 'Ash started fronting', 'Ate 100% of it'],
    ],
  ])('shows only entries of the members %j', async (names, expectedTexts) => {
    await openTimelineWithHistory();

    await filterByMembers(...names);

    expect(listEntryTexts()).toEqual(expectedTexts);
  });

  it('offers to clear filters that match nothing', async () => {
    await openTimelineWithHistory();
    await filterByMembers('Bo');
    await pressControl('radio', 'Fronting');

    await pressButton('Clear filters');

    expect(listEntryTexts()).toHaveLength(4);
  });
});

describe('search', () => {
  it.each([
    ['CREPES', 'Ate crêpes'],
    ['picnic', 'Ate ice_cream'],
    ['%', 'Ate 100% of it'],
    ['_', 'Ate ice_cream'],
  ])('for %s finds only "%s"', async (query, expectedText) => {
    await openTimelineWithHistory();

    await searchNotes(query);

    expect(listEntryTexts()).toEqual([expectedText]);
  });

  it('runs one query for several quick keystrokes', async () => {
    const device = await openTimelineWithHistory();
    await pressButton('Search');
    const execute = jest.spyOn(device.sqlExecutor, 'execute');

    for (const text of ['p', 'pi', 'pic', 'picn'])
      await enterText('Search notes', text);
    await advanceTimers(SEARCH_DELAY_MS);

    expect(
      execute.mock.calls.filter(([sql]) => sql.includes('searchText')),
    ).toHaveLength(1);
  });

  it('shows the matching part of a long note', async () => {
    const device = await createDevice();
    await createNoteFixture(device, {
      body: `${'Nothing happened. '.repeat(500)}Then a heron landed.`,
    });
    await openTimeline(device);

    await searchNotes('heron');

    expect(
      screen.getByText('…Nothing happened. Then a heron landed.'),
    ).toBeOnTheScreen();
  });

  it('says when no note matches', async () => {
    await openTimelineWithHistory();

    await searchNotes('heron');

    expect(screen.getByText('No notes found')).toBeOnTheScreen();
  });

  it('shows every entry again when it is closed', async () => {
    await openTimelineWithHistory();
    await searchNotes('heron');

    await pressButton('Close search');

    expect(listEntryTexts()).toHaveLength(4);
  });
});

describe('jumping to a date', () => {
  it('starts the list at the end of that day', async () => {
    const device = await openTimelineWithHistory();

    await jumpToDate(device, '2027-01-02');

    expect(listEntryTexts()).toEqual(['Ate 100% of it', 'Ate ice_cream']);
  });

  it('says when that day has no entries', async () => {
    const device = await openTimelineWithHistory();

    await jumpToDate(device, '2026-12-25');

    expect(listRowTexts(/^(Dec \d+, 2026|No entries.*)$/)).toEqual([
      'Dec 25, 2026',
      'No entries on this day.',
      'Dec 20, 2026',
    ]);
  });

  it('says when that day precedes every entry', async () => {
    const device = await openTimelineWithHistory();

    await jumpToDate(device, '2020-01-01');

    expect(screen.getByText('Nothing this far back')).toBeOnTheScreen();
  });

  it('returns to the newest entries on Back to today', async () => {
    const device = await openTimelineWithHistory();
    await jumpToDate(device, '2027-01-02');

    await pressButton('Back to today');

    expect(listEntryTexts()[0]).toBe('Ate crêpes');
  });
});

describe('saving a note', () => {
  it.each([
    ['a type filter', () => pressControl('radio', 'Fronting')],
    ['a member filter', () => filterByMembers('Bo')],
    ['a search', () => searchNotes('picnic')],
    ['an earlier date', (device) => jumpToDate(device, '2027-01-02')],
  ])('shows a new note first despite %s', async (_description, applyFilter) => {
    await applyFilter(await openTimelineWithHistory());

    await pressButton('Add');
    await pressButton('Note');
    await enterText('Note', 'Ate toast');
    await pressButton('Save');

    expect(listEntryTexts()[0]).toBe('Ate toast');
  });

  it('keeps the search after an edit of a result', async () => {
    await openTimelineWithHistory();
    await searchNotes('picnic');

    await pressButton(/Ate ice_cream/);
    await enterText('Note', 'Ate sorbet');
    await pressButton('Save');

    expect(listEntryTexts()).toEqual(['Ate sorbet']);
  });
});
