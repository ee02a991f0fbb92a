import { screen } from '@testing-library/react-native';
import { findNote, listNoteDrafts, saveNoteDraft } from '@withal/core/notes';
import { toggleFronting } from '@withal/core/sessions';
import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import {
  advanceTimers,
  enterText,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
} from '@withal/test/support/app';
import { openSystemScreen } from '@withal/test/support/appState';
import { createDevice } from '@withal/test/support/device';
import { failStatements } from '@withal/test/support/sqlFaults';
import { openNewNote, openTimeline } from '@withal/test/support/timeline';

const AUTOSAVE_DELAY_MS = 500;
const DRAFT_INSERT = /insert into "noteDrafts"/;
const LONG_BODY = 'Long day. '.repeat(200);

const listDraftBodies = async ({ database }) =>
  (await listNoteDrafts(database)).map(({ body }) => body);

const createDraftFixture = (device, noteId: string | null, fields = {}) =>
  saveNoteDraft(device, noteId, {
    title: '',
    body: 'Half a thought',
    at: device.clock.getTime(),
    ...fields,
  });

/** Returns a device whose editor holds LONG_BODY, not yet stored as a draft. */
const typeNewNote = async () => {
  const device = await createDevice();
  await openNewNote(device);
  await enterText('Note', LONG_BODY);
  return device;
};

describe('while typing', () => {
  it('restores the text after a process kill', async () => {
    const device = await typeNewNote();
    await advanceTimers(AUTOSAVE_DELAY_MS);

    await relaunchApp(device);
    await pressButton('Continue writing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(LONG_BODY);
    expect(screen.getByText('Draft restored')).toBeOnTheScreen();
  });

  it.each(['prompt', 'homeScreen'] as const)(
    'stores the draft at once when the system’s %s covers the app',
    async (systemScreen) => {
      const device = await typeNewNote();
      expect(await listDraftBodies(device)).toEqual([]);

      await openSystemScreen(systemScreen);

      expect(await listDraftBodies(device)).toEqual([LONG_BODY]);
    },
  );

  it('deletes the draft when the text is erased', async () => {
    const device = await typeNewNote();
    await advanceTimers(AUTOSAVE_DELAY_MS);

    await enterText('Note', '');
    await advanceTimers(AUTOSAVE_DELAY_MS);

    expect(await listDraftBodies(device)).toEqual([]);
  });

  it('shows a failed draft write until a later one succeeds', async () => {
    const device = await typeNewNote();
    const removeFault = failStatements(device, DRAFT_INSERT);
    await advanceTimers(AUTOSAVE_DELAY_MS);
    expect(screen.getByText(/draft couldn’t be stored/)).toBeOnTheScreen();

    removeFault();
    await enterText('Note', 'Shorter');
    await advanceTimers(AUTOSAVE_DELAY_MS);

    expect(screen.queryByText(/draft couldn’t be stored/)).toBeNull();
  });
});

it('keeps unsaved changes when Delete is undone', async () => {
  const device = await createDevice();
  await createNoteFixture(device);
  await openTimeline(device);
  await pressButton(/Rough morning/);
  await enterText('Note', LONG_BODY);

  await pressButton('Delete note');
  await pressButton('Undo');

  expect(await listDraftBodies(device)).toEqual([LONG_BODY]);
});

describe('the notice on Home', () => {
  it('appears after Keep as draft', async () => {
    await typeNewNote();
    await pressButton('Close');
    await pressButton('Keep as draft');

    await openTab('Home');

    expect(screen.getByText('An unfinished note')).toBeOnTheScreen();
  });

  it('disappears after Discard', async () => {
    const device = await createDevice();
    await createDraftFixture(device, null);
    await renderApp(device);
    await pressButton('Continue writing');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByText('An unfinished note')).toBeNull();
  });

  it('opens the unsaved changes of an existing note', async () => {
    const device = await createDevice();
    const note = await createNoteFixture(device);
    await createDraftFixture(device, note.id);
    await renderApp(device);

    await pressButton('Continue writing');

    expect(screen.getByText('Edit note')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });
});

describe('Save', () => {
  it('leaves no draft, even with a draft write scheduled', async () => {
    const device = await typeNewNote();
    await advanceTimers(AUTOSAVE_DELAY_MS);
    await enterText('Note', 'Shorter');

    await pressButton('Save');
    await advanceTimers(5_000);

    expect(await listDraftBodies(device)).toEqual([]);
  });

  it('stores the draft when it fails', async () => {
    const device = await typeNewNote();
    failStatements(device, /insert into "notes"/);

    await pressButton('Save');

    expect(await listDraftBodies(device)).toEqual([LONG_BODY]);
  });
});

describe('closing a changed editor', () => {
  it('stays open on Keep editing', async () => {
    await typeNewNote();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(LONG_BODY);
  });

  it('stores the text on Keep as draft', async () => {
    const device = await typeNewNote();

    await pressButton('Close');
    await pressButton('Keep as draft');

    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(await listDraftBodies(device)).toEqual([LONG_BODY]);
  });

  it('stays open when the draft cannot be kept', async () => {
    const device = await typeNewNote();
    failStatements(device, DRAFT_INSERT);

    await pressButton('Close');
    await pressButton('Keep as draft');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(LONG_BODY);
  });

  it('leaves no draft on Discard, even with a draft write scheduled', async () => {
    const device = await typeNewNote();
    await advanceTimers(AUTOSAVE_DELAY_MS);
    await enterText('Note', 'Shorter');

    await pressButton('Close');
    await pressButton('Discard');
    await advanceTimers(5_000);

    expect(await listDraftBodies(device)).toEqual([]);
  });

  it('says when the draft cannot be discarded', async () => {
    const device = await typeNewNote();
    failStatements(device, /delete from "noteDrafts"/);

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText(/couldn’t be discarded/)).toBeOnTheScreen();
  });
});

describe('a restored draft', () => {
  it('has its title, time, tags and mood', async () => {
    const device = await createDevice();
    const wren = await createMemberFixture(device);
    await createDraftFixture(device, null, {
      title: 'Evening',
      at: Date.parse('2027-01-07T21:00:00Z'),
      memberIds: [wren.id],
      mood: 5,
    });

    await openNewNote(device);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Evening');
    expect(screen.getByText('Yesterday, 9:00 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove Wren')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Great' })).toBeChecked();
  });

  it('asks before closing, even without further changes', async () => {
    const device = await createDevice();
    await createDraftFixture(device, null);
    await openNewNote(device);

    await pressButton('Close');

    expect(screen.getByText('Keep this for later?')).toBeOnTheScreen();
  });

  it('leaves the saved note unchanged until Save', async () => {
    const device = await createDevice();
    const note = await createNoteFixture(device);
    await createDraftFixture(device, note.id);
    await openTimeline(device);

    await pressButton(/Rough morning/);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
    expect(await findNote(device.database, note.id)).toEqual(note);
  });

  it('reverts to the saved note on Discard draft', async () => {
    const device = await createDevice();
    const note = await createNoteFixture(device);
    await createDraftFixture(device, note.id);
    await openTimeline(device);
    await pressButton(/Rough morning/);

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rough morning');
    expect(await listDraftBodies(device)).toEqual([]);
  });

  it('is replaced by text typed after Discard draft', async () => {
    const device = await createDevice();
    await createDraftFixture(device, null);
    await openNewNote(device);
    await pressButton('Discard draft');
    await pressButton('Discard');

    await enterText('Note', 'A new thought');
    await advanceTimers(AUTOSAVE_DELAY_MS);

    expect(await listDraftBodies(device)).toEqual(['A new thought']);
  });

  it('cannot be overwritten while it fails to load', async () => {
    const device = await createDevice();
    await createDraftFixture(device, null);
    failStatements(device, /from "noteDrafts" where "noteId"/);

    await openNewNote(device);

    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
  });
});

describe('Save it and start a new note', () => {
  const startNewNote = async () => {
    const device = await createDevice();
    await createDraftFixture(device, null, {
      at: Date.parse('2027-01-05T09:00Z'),
    });
    await toggleFronting(
      device,
      (await createMemberFixture(device, { name: 'Bo' })).id,
    );
    await renderApp(device);
    await pressButton('Add note');
    await pressButton('Save it and start a new note');
  };

  it('opens an empty note tagged with the fronters', async () => {
    await startNewNote();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Remove Bo')).toBeOnTheScreen();
  });

  it('lists the saved draft without hiding newer entries', async () => {
    await startNewNote();
    await pressButton('Close');

    await openTab('Timeline');

    expect(screen.getByText('Half a thought')).toBeOnTheScreen();
    expect(screen.getByText('Bo started fronting')).toBeOnTheScreen();
  });
});
