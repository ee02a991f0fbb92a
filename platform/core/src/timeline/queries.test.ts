import { MINUTE_MS } from '@withal/common';
import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import {
  createSessionFixture,
  parseInterval,
} from '@withal/test/factories/sessions';
import { createTestContext } from '@withal/test/support/context';
import { beforeEach, describe, expect, it } from 'vitest';
import { getDayRange, listTimelinePage } from '.';
import { archiveMember, deleteMemberPermanently } from '../members';
import { deleteNote, restoreNote, updateNote } from '../notes';
import { deleteSession, switchFronters, toggleFronting } from '../sessions';

let context;
let wren;
let juno;

beforeEach(async () => {
  context = await createTestContext();
  wren = await createMemberFixture(context);
  juno = await createMemberFixture(context, { name: 'Juno' });
});

const listEntries = async (request = {}) =>
  (await listTimelinePage(context.database, request)).entries;

const listEntryIds = async (request = {}) =>
  (await listEntries(request)).map(({ id }) => id);

const createNoteAt = (time: string, fields = {}) =>
  createNoteFixture(context, { at: Date.parse(time), ...fields });

describe('entries', () => {
  it('is one empty page without history', async () => {
    expect(await listTimelinePage(context.database)).toEqual({
      entries: [],
      nextCursor: null,
    });
  });

  it('interleaves notes, starts and ends, newest first', async () => {
    await createSessionFixture(context, {
      memberId: wren.id,
      ...parseInterval('2027-01-08T09:00Z', '2027-01-08T11:00Z'),
    });
    await createNoteAt('2027-01-08T10:00Z');

    expect(await listEntries()).toMatchObject([
      { kind: 'sessionEnd', at: Date.parse('2027-01-08T11:00Z') },
      { kind: 'note', at: Date.parse('2027-01-08T10:00Z') },
      { kind: 'sessionStart', at: Date.parse('2027-01-08T09:00Z') },
    ]);
  });

  it('lists a new note first, with its tags', async () => {
    await toggleFronting(context, wren.id);

    await createNoteFixture(context, {
      body: 'Rough morning',
      memberIds: [wren.id],
    });

    expect(await listEntries()).toMatchObject([
      { note: { body: 'Rough morning', memberIds: [wren.id] } },
      { kind: 'sessionStart' },
    ]);
  });

  it('lists the start of a switch above its end', async () => {
    await toggleFronting(context, wren.id);
    context.clock.advanceTime(MINUTE_MS);

    await switchFronters(context, [juno.id]);

    expect(await listEntries({ limit: 2 })).toMatchObject([
      { kind: 'sessionStart', session: { memberId: juno.id } },
      { kind: 'sessionEnd', session: { memberId: wren.id } },
    ]);
  });

  it('omits a deleted note', async () => {
    const note = await createNoteFixture(context);

    await deleteNote(context, note.id);

    expect(await listEntries()).toEqual([]);
  });

  it('omits a deleted session', async () => {
    const session = await createSessionFixture(context, {
      memberId: wren.id,
      ...parseInterval('2027-01-08T09:00Z'),
    });

    await deleteSession(context, session.id);

    expect(await listEntries()).toEqual([]);
  });

  it('returns a restored note to its position', async () => {
    const first = await createNoteAt('2027-01-08T09:00Z');
    const second = await createNoteAt('2027-01-08T10:00Z');
    const third = await createNoteAt('2027-01-08T11:00Z');
    await deleteNote(context, second.id);

    await restoreNote(context, second.id);

    expect(await listEntryIds()).toEqual([third.id, second.id, first.id]);
  });

  it('keeps only the untagged note of a permanently deleted member', async () => {
    await toggleFronting(context, wren.id);
    await createNoteFixture(context, { memberIds: [wren.id] });
    await archiveMember(context, wren.id);

    await deleteMemberPermanently(context, wren.id);

    expect(await listEntries()).toMatchObject([{ note: { memberIds: [] } }]);
  });
});

describe('filters', () => {
  it.each([
    ['notes', ['note']],
    ['sessions', ['sessionEnd', 'sessionStart']],
  ])('lists only %s', async (type, expectedKinds) => {
    await createSessionFixture(context, {
      memberId: wren.id,
      ...parseInterval('2027-01-08T09:00Z', '2027-01-08T11:00Z'),
    });
    await createNoteFixture(context);

    const entries = await listEntries({ type });

    expect(entries.map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  it('lists only the entries of the selected member', async () => {
    const session = await createSessionFixture(context, {
      memberId: wren.id,
      ...parseInterval('2027-01-08T09:00Z'),
    });
    await createSessionFixture(context, {
      memberId: juno.id,
      ...parseInterval('2027-01-08T09:00Z'),
    });
    const note = await createNoteFixture(context, { memberIds: [wren.id] });
    await createNoteFixture(context, { memberIds: [juno.id] });

    expect(await listEntryIds({ memberIds: [wren.id] })).toEqual([
      note.id,
      session.id,
    ]);
  });

  it('lists a note once when it has two of the selected members', async () => {
    const memberIds = [wren.id, juno.id];
    const note = await createNoteFixture(context, { memberIds });

    expect(await listEntryIds({ memberIds })).toEqual([note.id]);
  });

  it("reorders a member's notes after a change of date", async () => {
    const memberIds = [wren.id];
    const first = await createNoteAt('2027-01-08T09:00Z', { memberIds });
    const second = await createNoteAt('2027-01-08T10:00Z', { memberIds });

    await updateNote(context, first.id, { ...first, at: second.at + 1 });

    expect(await listEntryIds({ memberIds })).toEqual([first.id, second.id]);
  });

  it('starts at the last entry of the selected date', async () => {
    const note = await createNoteAt('2027-01-05T23:59:59.999Z');
    await createNoteAt('2027-01-06T00:00Z');
    const { endAt } = getDayRange(Date.parse('2027-01-05T12:00Z'));

    expect(await listEntryIds({ beforeAt: endAt })).toEqual([note.id]);
  });
});

describe('paging', () => {
  it('has no next page when the entries exactly fill the limit', async () => {
    await createNoteFixture(context);

    const page = await listTimelinePage(context.database, { limit: 1 });

    expect(page.nextCursor).toBeNull();
  });

  it('continues from a cursor whose entry was deleted', async () => {
    const older = await createNoteAt('2027-01-08T09:00Z');
    const newer = await createNoteAt('2027-01-08T10:00Z');
    const page = await listTimelinePage(context.database, { limit: 1 });

    await deleteNote(context, newer.id);

    expect(await listEntryIds({ cursor: page.nextCursor })).toEqual([older.id]);
  });
});

describe('search', () => {
  it.each([
    ['%', '100% rested', '100 rested'],
    ['_', 'snake_case', 'snake case'],
    ['\\', 'yes\\no', 'yes/no'],
    ['CAFE', 'A new café', 'A new cake'],
    ["didn't", 'We didn’t go', 'We did go'],
    ['散歩', '今日は散歩した。', '今日は寝た。'],
    ['🌙', 'Good night 🌙', 'Good night 🌿'],
    ['ducks  canal', 'By the canal, with ducks', 'By the canal'],
    ['du\0cks', 'Eleven ducks', 'Dusk'],
  ])('for %j finds %j and not %j', async (searchQuery, body, otherBody) => {
    const note = await createNoteFixture(context, { body });
    await createNoteFixture(context, { body: otherBody });

    expect(await listEntryIds({ searchQuery })).toEqual([note.id]);
  });

  it('matches one word in the title and another in the body', async () => {
    const note = await createNoteFixture(context, {
      title: 'Lunch',
      body: 'Ducks',
    });

    expect(await listEntryIds({ searchQuery: 'ducks lunch' })).toEqual([
      note.id,
    ]);
  });

  it('finds an edited note by its new text', async () => {
    const note = await createNoteFixture(context, { body: 'Ducks' });

    await updateNote(context, note.id, { ...note, body: 'Geese' });

    expect(await listEntryIds({ searchQuery: 'geese' })).toEqual([note.id]);
  });

  it('accepts a pasted query of 1,500 words', async () => {
    const body = Array.from({ length: 1_500 }, (_, index) => index).join(' ');
    const note = await createNoteFixture(context, { body });

    expect(await listEntryIds({ searchQuery: body })).toEqual([note.id]);
  });

  it('omits sessions', async () => {
    await toggleFronting(context, wren.id);

    expect(await listEntries({ searchQuery: 'wren' })).toEqual([]);
  });

  it('ignores a blank query', async () => {
    await toggleFronting(context, wren.id);

    expect(await listEntries({ searchQuery: ' \n' })).toHaveLength(1);
  });
});
