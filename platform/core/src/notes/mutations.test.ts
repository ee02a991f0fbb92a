import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import { createTestContext } from '@withal/test/support/context';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  countMemberNotes,
  deleteNote,
  deleteNotePermanently,
  findNote,
  restoreNote,
  updateNote,
} from '.';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('createNote', () => {
  it('stores every field', async () => {
    const member = await createMemberFixture(context);
    const fields = {
      title: 'Lunch outside',
      body: 'Sat by the canal.',
      at: Date.parse('2027-01-02T12:20:00Z'),
      memberIds: [member.id],
      mood: 4,
    };

    const note = await createNoteFixture(context, fields);

    expect(note).toEqual({
      ...fields,
      id: expect.any(String),
      deletedAt: null,
      purgeAt: null,
      isDemo: false,
      createdAt: context.clock.getTime(),
      updatedAt: context.clock.getTime(),
    });
  });

  it('needs no title, tag or mood', async () => {
    const note = await createNoteFixture(context);

    expect(note).toMatchObject({ title: null, memberIds: [], mood: null });
  });

  it.each([
    ['indentation and blank lines', '  one\n\n\ttwo\n'],
    ['10,000 emoji', '🌿'.repeat(10_000)],
  ])('keeps a body with %s', async (_description, body) => {
    const note = await createNoteFixture(context, { body });

    expect(note.body).toBe(body);
  });

  it('removes NUL from the text', async () => {
    const note = await createNoteFixture(context, {
      title: 'a\0b',
      body: 'c\0d',
    });

    expect(note).toMatchObject({ title: 'ab', body: 'cd' });
  });

  it.each([
    ['an empty', 'body', ''],
    ['a blank', 'body', ' \n '],
    ['a 10,001-character', 'body', 'a'.repeat(10_001)],
    ['a 121-character', 'title', 'a'.repeat(121)],
    ['a too low', 'mood', 0],
    ['a too high', 'mood', 6],
    ['a fractional', 'mood', 2.5],
  ])('rejects %s %s', async (_description, field, value) => {
    await expect(
      createNoteFixture(context, { [field]: value }),
    ).rejects.toMatchObject({ issues: [{ path: [field] }] });
  });

  it('drops the tag of a member that no longer exists', async () => {
    const member = await createMemberFixture(context);

    const note = await createNoteFixture(context, {
      memberIds: [MISSING_ID, member.id],
    });

    expect(note.memberIds).toEqual([member.id]);
  });
});

describe('updateNote', () => {
  it('replaces the text, time, tags and mood', async () => {
    const wren = await createMemberFixture(context);
    const juno = await createMemberFixture(context, { name: 'Juno' });
    const note = await createNoteFixture(context, { memberIds: [wren.id] });
    const fields = {
      title: 'Later',
      body: 'Better now',
      at: 1_000,
      memberIds: [juno.id],
      mood: 5,
    };

    await updateNote(context, note.id, fields);

    expect(await findNote(context.database, note.id)).toMatchObject(fields);
  });

  it('keeps emptied optional fields empty', async () => {
    const member = await createMemberFixture(context);
    const note = await createNoteFixture(context, {
      title: 'Lunch',
      memberIds: [member.id],
      mood: 4,
    });

    await updateNote(context, note.id, {
      ...note,
      title: '',
      memberIds: [],
      mood: null,
    });

    expect(await findNote(context.database, note.id)).toMatchObject({
      title: null,
      memberIds: [],
      mood: null,
    });
  });

  it('increases updatedAt after the clock moved backwards', async () => {
    const note = await createNoteFixture(context);
    context.clock.advanceTime(-60_000);

    await updateNote(context, note.id, note);

    const { updatedAt } = await findNote(context.database, note.id);
    expect(updatedAt).toBeGreaterThan(note.updatedAt);
  });

  it('rejects a note that does not exist', async () => {
    await expect(
      updateNote(context, MISSING_ID, { body: 'Hello', at: 0 }),
    ).rejects.toThrow('no result');
  });
});

describe('deleteNote', () => {
  it('keeps the note for 30 days', async () => {
    const note = await createNoteFixture(context);
    context.clock.setTime('2027-03-01T10:00:00Z');

    await deleteNote(context, note.id);

    expect(await findNote(context.database, note.id)).toMatchObject({
      deletedAt: Date.parse('2027-03-01T10:00:00Z'),
      purgeAt: Date.parse('2027-03-31T10:00:00Z'),
    });
  });

  it('leaves an already deleted note unchanged', async () => {
    const note = await createNoteFixture(context);
    await deleteNote(context, note.id);
    const deletedNote = await findNote(context.database, note.id);
    context.clock.advanceTime(60_000);

    await deleteNote(context, note.id);

    expect(await findNote(context.database, note.id)).toEqual(deletedNote);
  });
});

describe('restoreNote', () => {
  it('returns the note unchanged except for a newer updatedAt', async () => {
    const member = await createMemberFixture(context);
    const note = await createNoteFixture(context, { memberIds: [member.id] });
    await deleteNote(context, note.id);
    context.clock.advanceTime(60_000);

    await restoreNote(context, note.id);

    expect(await findNote(context.database, note.id)).toEqual({
      ...note,
      updatedAt: context.clock.getTime(),
    });
  });
});

describe('deleteNotePermanently', () => {
  it('removes a deleted note', async () => {
    const member = await createMemberFixture(context);
    const note = await createNoteFixture(context, { memberIds: [member.id] });
    await deleteNote(context, note.id);

    await deleteNotePermanently(context, note.id);

    expect(await findNote(context.database, note.id)).toBeNull();
  });

  it('keeps a note that is not deleted', async () => {
    const note = await createNoteFixture(context);

    await deleteNotePermanently(context, note.id);

    expect(await findNote(context.database, note.id)).toEqual(note);
  });
});

describe('countMemberNotes', () => {
  it('counts only the notes tagged with the member', async () => {
    const wren = await createMemberFixture(context);
    const juno = await createMemberFixture(context, { name: 'Juno' });
    await createNoteFixture(context, { memberIds: [wren.id] });
    await createNoteFixture(context, { memberIds: [wren.id, juno.id] });
    await createNoteFixture(context, { memberIds: [juno.id] });

    expect(await countMemberNotes(context.database, wren.id)).toBe(2);
  });

  it('ignores deleted notes', async () => {
    const member = await createMemberFixture(context);
    const note = await createNoteFixture(context, { memberIds: [member.id] });

    await deleteNote(context, note.id);

    expect(await countMemberNotes(context.database, member.id)).toBe(0);
  });
});
