import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@withal/common';
import { archiveMember } from '@withal/core/members';
import { deleteNote, findNote } from '@withal/core/notes';
import { listTimelinePage } from '@withal/core/timeline';
import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import {
  delayStatements,
  failStatements,
} from '@withal/test/support/sqlFaults';
import { openNewNote, openTimeline } from '@withal/test/support/timeline';
import { setTimeZone } from '@withal/test/support/timeZone';

const listNotes = async ({ database }) => {
  const { entries } = await listTimelinePage(database);
  return entries.flatMap((entry) => (entry.kind === 'note' ? entry.note : []));
};

describe('a new note', () => {
  it('saves every field', async () => {
    const device = await createDevice();
    const wren = await createMemberFixture(device);
    device.dateTimePicker.result = Date.parse('2027-01-08T12:20:00Z');
    await openNewNote(device);

    await enterText('Title', 'Lunch outside');
    await enterText('Note', '  Sat by the canal.\n\nEleven ducks.');
    await pressButton(/^When/);
    await pressButton('Tag members');
    await pressControl('checkbox', /Wren/);
    await pressButton('Done');
    await pressControl('radio', 'Good');
    await pressButton('Save');

    expect(await listNotes(device)).toMatchObject([
      {
        title: 'Lunch outside',
        body: '  Sat by the canal.\n\nEleven ducks.',
        at: Date.parse('2027-01-08T12:20:00Z'),
        memberIds: [wren.id],
        mood: 4,
      },
    ]);
  });

  it('needs only a body, and is dated now', async () => {
    const device = await createDevice();
    await openNewNote(device);

    await enterText('Note', 'Tired');
    await pressButton('Save');

    expect(await listNotes(device)).toMatchObject([
      { title: null, at: device.clock.getTime(), memberIds: [], mood: null },
    ]);
  });

  it.each([
    ['a blank body', '', ' \n ', 'Write a few words first.'],
    ['a 121-character title', 'a'.repeat(121), 'Tired', /120 characters/],
    [
      'a 10,001-character body',
      '',
      'a'.repeat(10_001),
      /^1 character too many/,
    ],
  ])('refuses %s', async (_description, title, body, expectedError) => {
    const device = await createDevice();
    await openNewNote(device);

    await enterText('Title', title);
    await enterText('Note', body);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(await listNotes(device)).toEqual([]);
  });

  it('accepts a body of 10,000 emoji', async () => {
    const device = await createDevice();
    const body = '🦊'.repeat(10_000);
    await openNewNote(device);

    await enterText('Note', body);
    await pressButton('Save');

    expect(await listNotes(device)).toMatchObject([{ body }]);
  });

  it('shows the counter only near the limit', async () => {
    await openNewNote(await createDevice());

    await enterText('Note', 'a'.repeat(8_999));
    expect(screen.queryByText(/10,000/)).toBeNull();

    await enterText('Note', 'a'.repeat(9_000));
    expect(screen.getByText('9,000 / 10,000')).toBeOnTheScreen();
  });

  it('flags a paste over the limit without truncating it', async () => {
    const body = 'a'.repeat(12_000);
    await openNewNote(await createDevice());

    await enterText('Note', body);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(body);
    expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
    expect(screen.getByText(/^2,000 characters too many/)).toBeOnTheScreen();
  });

  it('is saved once when Save is pressed twice during a slow write', async () => {
    const device = await createDevice();
    await openNewNote(device);
    await enterText('Note', 'Tired');
    delayStatements(device, /insert into "notes"/, 500);

    await pressButton('Save');
    await pressButton('Save');
    await advanceTimers(1_000);

    expect(await listNotes(device)).toHaveLength(1);
  });

  it('stays in the editor when Save fails', async () => {
    const device = await createDevice();
    await openNewNote(device);
    await enterText('Note', 'Tired');
    failStatements(device, /insert into "notes"/);

    await pressButton('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tired');
  });

  it('closes without asking when it has only the fronters’ tags', async () => {
    const device = await createDevice();
    await createMemberFixture(device);
    await renderApp(device);
    await pressControl('switch', 'Wren');
    await pressButton('Add note');

    await pressButton('Close');

    expect(screen.getByText('Fronting now')).toBeOnTheScreen();
  });

  it.each([
    ['America/Los_Angeles', '2026-03-10T00:30:00-07:00'],
    ['Pacific/Auckland', '2026-03-10T00:30:00+13:00'],
  ])('keeps a date just after midnight in %s', async (timeZone, localTime) => {
    setTimeZone(timeZone);
    const device = await createDevice();
    device.dateTimePicker.result = Date.parse(localTime);
    await openNewNote(device);
    await enterText('Note', 'Still awake');
    await pressButton(/^When/);

    await pressButton('Save');
    expect(
      screen.getByRole('heading', { name: 'Mar 10, 2026' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('No entries on this day.')).toBeNull();

    await pressButton(/Still awake/);
    expect(screen.getByText('Mar 10, 2026, 12:30 AM')).toBeOnTheScreen();
  });
});

describe('an existing note', () => {
  const openNote = async (device) => {
    await openTimeline(device);
    await pressButton(/Rough morning/);
  };

  it('shows its new text in the Timeline after Save', async () => {
    const device = await createDevice();
    await createNoteFixture(device);
    await openNote(device);

    await enterText('Note', 'Better by noon');
    await pressButton('Save');

    expect(screen.getByText('Better by noon')).toBeOnTheScreen();
    expect(screen.queryByText('Rough morning')).toBeNull();
  });

  it('keeps its time when it is edited later', async () => {
    const device = await createDevice();
    const { at } = await createNoteFixture(device);
    device.clock.advanceTime(HOUR_MS);
    await openNote(device);

    await enterText('Note', 'Better by noon');
    await pressButton('Save');

    expect(await listNotes(device)).toMatchObject([{ at }]);
  });

  it('saves cleared optional fields as empty', async () => {
    const device = await createDevice();
    const wren = await createMemberFixture(device);
    await createNoteFixture(device, {
      title: 'Monday',
      memberIds: [wren.id],
      mood: 3,
    });
    await openNote(device);

    await enterText('Title', '');
    await pressButton('Remove Wren');
    await pressControl('radio', 'Okay');
    await pressButton('Save');

    expect(await listNotes(device)).toMatchObject([
      { title: null, memberIds: [], mood: null },
    ]);
  });

  it('keeps the tag of an archived member when another is added', async () => {
    const device = await createDevice();
    const ash = await createMemberFixture(device, { name: 'Ash' });
    const bo = await createMemberFixture(device, { name: 'Bo' });
    await createNoteFixture(device, { memberIds: [ash.id] });
    await archiveMember(device, ash.id);
    await openNote(device);

    await pressButton('Tag members');
    await pressControl('checkbox', /Bo/);
    await pressButton('Done');
    await pressButton('Save');

    const [note] = await listNotes(device);
    expect(new Set(note.memberIds)).toEqual(new Set([ash.id, bo.id]));
  });

  it('moves to Recently Deleted on Delete', async () => {
    const device = await createDevice();
    const note = await createNoteFixture(device);
    await openNote(device);

    await pressButton('Delete note');

    expect(await findNote(device.database, note.id)).toMatchObject({
      deletedAt: device.clock.getTime(),
    });
  });

  it('returns to the Timeline when Delete is undone', async () => {
    const device = await createDevice();
    await createNoteFixture(device);
    await openNote(device);
    await pressButton('Delete note');

    await pressButton('Undo');

    expect(screen.getByText('Rough morning')).toBeOnTheScreen();
  });

  it('says that it is a demo record', async () => {
    const device = await createDevice();
    await createNoteFixture(device);
    await device.database.updateTable('notes').set({ isDemo: 1 }).execute();

    await openNote(device);

    expect(screen.getByText(/demo/i)).toBeOnTheScreen();
  });

  it('cannot be edited after it was deleted', async () => {
    const device = await createDevice();
    const note = await createNoteFixture(device);
    await openTimeline(device);
    await deleteNote(device, note.id);

    await pressButton(/Rough morning/);

    expect(screen.getByText('This note was deleted')).toBeOnTheScreen();
  });
});
