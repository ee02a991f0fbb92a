import { screen } from '@testing-library/react-native';
import { DAY_MS, SECOND_MS } from '@withal/common';
import { archiveGroup, findGroup } from '@withal/core/groups';
import { archiveMember, findMember } from '@withal/core/members';
import { deleteNote, findNote } from '@withal/core/notes';
import { deleteSession, findSession } from '@withal/core/sessions';
import { createGroupFixture } from '@withal/test/factories/groups';
import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import { createSessionFixture } from '@withal/test/factories/sessions';
import {
  advanceTimers,
  pressButton,
  renderApp,
} from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { openRecentlyDeleted } from '@withal/test/support/sessionScreens';
import { failStatements } from '@withal/test/support/sqlFaults';

let device;

beforeEach(async () => {
  device = await createDevice();
});

const renderRecentlyDeleted = async () => {
  await renderApp(device);
  await openRecentlyDeleted();
};

const createMemberSession = async (context) =>
  createSessionFixture(context, {
    memberId: (await createMemberFixture(context)).id,
  });

const createDeletedNote = async (fields = {}) =>
  deleteNote(device, (await createNoteFixture(device, fields)).id);

describe.each([
  {
    kind: 'member',
    name: 'Wren',
    createRecord: createMemberFixture,
    deleteRecord: archiveMember,
    findRecord: findMember,
  },
  {
    kind: 'group',
    name: 'Daily life',
    createRecord: createGroupFixture,
    deleteRecord: archiveGroup,
    findRecord: findGroup,
  },
  {
    kind: 'session',
    name: 'Wren’s session (Today, 1:00 PM – 2:00 PM)',
    createRecord: createMemberSession,
    deleteRecord: deleteSession,
    findRecord: findSession,
  },
  {
    kind: 'note',
    name: 'Rough morning',
    createRecord: createNoteFixture,
    deleteRecord: deleteNote,
    findRecord: findNote,
  },
])('a deleted $kind', ({ name, createRecord, deleteRecord, findRecord }) => {
  let recordId: string;

  beforeEach(async () => {
    recordId = (await createRecord(device)).id;
    await deleteRecord(device, recordId);
  });

  it('is restored by Restore', async () => {
    await renderRecentlyDeleted();

    await pressButton(`Restore ${name}`);

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
    expect(await findRecord(device.database, recordId)).toMatchObject({
      purgeAt: null,
    });
  });

  it('is deleted permanently after the confirmation', async () => {
    await renderRecentlyDeleted();

    await pressButton(`Delete permanently: ${name}`);
    await pressButton('Delete permanently');

    expect(await findRecord(device.database, recordId)).toBeNull();
  });

  it('is purged at launch after 30 days', async () => {
    device.clock.advanceTime(30 * DAY_MS);

    await renderApp(device);

    expect(await findRecord(device.database, recordId)).toBeNull();
  });
});

it.each([
  [0, '30 days left'],
  [29.9, '1 day left'],
])('after %d days shows "%s"', async (elapsedDays, expectedText) => {
  await createDeletedNote();
  device.clock.advanceTime(Math.round(elapsedDays * DAY_MS));

  await renderRecentlyDeleted();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('marks a record that expires while the app is running', async () => {
  await createDeletedNote();
  await renderRecentlyDeleted();

  device.clock.advanceTime(30 * DAY_MS);
  await advanceTimers(SECOND_MS);

  expect(screen.getByText('Goes when Withal next opens')).toBeOnTheScreen();
});

it('keeps the record when the confirmation is cancelled', async () => {
  await createDeletedNote();
  await renderRecentlyDeleted();

  await pressButton(/^Delete permanently/);
  await pressButton('Cancel');

  expect(screen.getByText('Rough morning')).toBeOnTheScreen();
});

it('reports a failed restore', async () => {
  await createDeletedNote();
  await renderRecentlyDeleted();
  failStatements(device, /^update/i);

  await pressButton(/^Restore/);

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
});

it('truncates the body of an untitled note to 80 code points', async () => {
  await createDeletedNote({ body: '🦊'.repeat(200) });

  await renderRecentlyDeleted();

  expect(screen.getByText(`${'🦊'.repeat(80)}…`)).toBeOnTheScreen();
});

it('renders only the visible part of a long list', async () => {
  for (let index = 0; index < 200; index += 1) await createDeletedNote();

  await renderRecentlyDeleted();

  expect(screen.getAllByText('Rough morning').length).toBeLessThan(30);
});
