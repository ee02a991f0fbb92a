import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { listMembers } from '@withal/core/members';
import { saveNoteDraft } from '@withal/core/notes';
import { findProfile } from '@withal/core/profile';
import { toggleFronting } from '@withal/core/sessions';
import { dumpTables, listFilePaths } from '@withal/test/factories/backupDevice';
import {
  createBackupFile,
  createMemberRecord,
  createNoteRecord,
} from '@withal/test/factories/backupFile';
import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import { pressButton, relaunchApp, renderApp } from '@withal/test/support/app';
import {
  chooseReplaceAll,
  confirmReplaceAll,
  createDocument,
  getHeading,
  openSettings,
  parseDocument,
  pickBackupFile,
  pickDocuments,
  shareBackup,
} from '@withal/test/support/backup';
import { createDevice, createNewDevice } from '@withal/test/support/device';
import {
  delayStatements,
  failStatements,
} from '@withal/test/support/sqlFaults';
import { setTimeZone } from '@withal/test/support/timeZone';

const FIXTURE_TEXT = readFileSync('test/fixtures/backup/backup.json', 'utf8');
const BACKUP_FILE = createBackupFile({
  members: [createMemberRecord({ name: 'Ash' })],
});

const listMemberNames = async ({ database }) =>
  (await listMembers(database)).map(({ name }) => name).sort();

describe('on first run', () => {
  let device;

  beforeEach(async () => {
    device = await createNewDevice();
    await renderApp(device);
  });

  it('shows the export date, the size and the counts', async () => {
    await pickBackupFile(device, FIXTURE_TEXT);

    expect(
      screen.getByText(/^Exported November 20, 2026 · \d+ KB$/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Members: 6')).toBeOnTheScreen();
    expect(screen.getByLabelText('Group: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sessions: 256')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes: 45')).toBeOnTheScreen();
  });

  it('opens Home after the import', async () => {
    await pickBackupFile(device, FIXTURE_TEXT);

    await pressButton('Merge');
    await pressButton('Done');

    expect(screen.getByRole('switch', { name: 'Wren' })).toBeOnTheScreen();
  });

  it('ignores the lock setting of the file', async () => {
    await pickBackupFile(device, FIXTURE_TEXT);

    await chooseReplaceAll();
    await relaunchApp(device);

    expect(await findProfile(device.database)).toMatchObject({
      appLock: false,
    });
    expect(getHeading('Harbor')).toBeOnTheScreen();
  });

  it('imports the volumes of one selection in any order', async () => {
    const createVolume = (index: number, name: string) =>
      createDocument(
        createBackupFile({
          members: [createMemberRecord({ name })],
          volume: { index, count: 2 },
        }),
      );
    await pickDocuments(device, [
      createVolume(2, 'Bo'),
      createVolume(1, 'Ash'),
    ]);

    await pressButton('Merge');

    expect(await listMemberNames(device)).toEqual(['Ash', 'Bo']);
  });

  it('returns to Welcome when the preview is closed', async () => {
    await pickBackupFile(device, BACKUP_FILE);

    await pressButton('Close');

    expect(screen.getByText('Start fresh')).toBeOnTheScreen();
  });

  it('stays on Welcome when the picker is cancelled', async () => {
    await pickDocuments(device, { status: 'cancelled' });

    expect(screen.getByText('Start fresh')).toBeOnTheScreen();
  });

  it('shows progress while it reads', async () => {
    delayStatements(device, /BEGIN/, 5_000);

    await pickBackupFile(device, BACKUP_FILE);

    expect(
      screen.getByRole('progressbar', { name: 'Checking the backup' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['valid', BACKUP_FILE],
    ['invalid', 'Dear diary'],
  ])('deletes the picked copy of a file that is %s', async (_, file) => {
    await pickBackupFile(device, file);

    expect(listFilePaths(device.fileStore.cacheDirectory)).toEqual([]);
  });
});

describe('with local data', () => {
  let device;
  let member;

  beforeEach(async () => {
    device = await createDevice();
    member = await createMemberFixture(device, { name: 'Wren' });
    await openSettings(device);
  });

  it('says what Merge would add and update', async () => {
    const members = [
      createMemberRecord({ id: member.id, updatedAt: '2027-01-09T00:00:00Z' }),
      createMemberRecord(),
      createMemberRecord(),
    ];

    await pickBackupFile(device, createBackupFile({ members }));

    expect(screen.getByText(/^Adds 2 items and updates 1\./)).toBeOnTheScreen();
  });

  it('says when Merge would change nothing', async () => {
    await pickBackupFile(device, createBackupFile());

    expect(screen.getByText(/nothing new to add/)).toBeOnTheScreen();
  });

  it('counts the tags of members who are not in the file', async () => {
    const notes = [createNoteRecord({ memberIds: [member.id] })];

    await pickBackupFile(device, createBackupFile({ notes }));

    expect(screen.getByText(/^1 tag or group link/)).toBeOnTheScreen();
  });

  it('warns about a draft that Replace all would remove', async () => {
    const note = await createNoteFixture(device);
    await saveNoteDraft(device, note.id, { ...note, title: 'Unsaved' });
    await pickBackupFile(device, BACKUP_FILE);

    await chooseReplaceAll();

    expect(screen.getByText(/unsaved changes to a note/)).toBeOnTheScreen();
  });

  it('keeps local records on Merge', async () => {
    await pickBackupFile(device, BACKUP_FILE);

    await pressButton('Merge');

    expect(screen.getByText('Added 1 item.')).toBeOnTheScreen();
    expect(await listMemberNames(device)).toEqual(['Ash', 'Wren']);
  });

  it('shows only the imported members on Home after Replace all', async () => {
    await pickBackupFile(device, BACKUP_FILE);

    await confirmReplaceAll();
    await pressButton('Done');

    expect(screen.getByRole('switch')).toHaveAccessibleName('Ash');
  });

  it('changes nothing when Replace all is not confirmed', async () => {
    await pickBackupFile(device, BACKUP_FILE);

    await chooseReplaceAll();
    await pressButton('Cancel');

    expect(await listMemberNames(device)).toEqual(['Wren']);
  });

  it('shows progress and no exit while it imports', async () => {
    await pickBackupFile(device, BACKUP_FILE);
    delayStatements(device, /COMMIT/, 5_000);

    await pressButton('Merge');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
  });

  it('imports on a retry after a failed write', async () => {
    await pickBackupFile(device, BACKUP_FILE);
    const removeFault = failStatements(device, /insert into "members"/i);
    await confirmReplaceAll();
    removeFault();

    await pressButton('Try again');

    expect(await listMemberNames(device)).toEqual(['Ash']);
  });

  describe('when the safety copy fails', () => {
    beforeEach(async () => {
      await pickBackupFile(device, BACKUP_FILE);
      jest
        .spyOn(device.fileStore, 'moveFile')
        .mockRejectedValue(new Error('ENOSPC'));
    });

    it('does not start Replace all', async () => {
      const expectedTables = await dumpTables(device);

      await confirmReplaceAll();

      expect(getHeading('The import didn’t finish')).toBeOnTheScreen();
      expect(await dumpTables(device)).toEqual(expectedTables);
    });

    it('leaves no partial file', async () => {
      const { privateDirectory } = device.fileStore;
      const expectedPaths = listFilePaths(privateDirectory);

      await confirmReplaceAll();

      expect(listFilePaths(privateDirectory)).toEqual(expectedPaths);
    });
  });
});

describe('a session started at 09:00 in Berlin', () => {
  let documents;

  beforeEach(async () => {
    setTimeZone('Europe/Berlin');
    const device = await createDevice();
    const member = await createMemberFixture(device);
    device.clock.setTime('2027-01-15T09:00:00+01:00');
    await toggleFronting(device, member.id);
    await openSettings(device);
    documents = await shareBackup(device);
    screen.unmount();
  });

  it('is exported as 08:00 UTC', () => {
    expect(parseDocument(documents[0]).sessions).toMatchObject([
      { startAt: '2027-01-15T08:00:00.000Z' },
    ]);
  });

  it('is shown as 03:00 after an import in New York', async () => {
    setTimeZone('America/New_York');
    const device = await createNewDevice();
    device.clock.setTime('2027-01-15T07:00:00-05:00');
    await renderApp(device);

    await pickDocuments(device, documents);
    await pressButton('Merge');
    await pressButton('Done');

    expect(screen.getByText(/since 3:00 AM/i)).toBeOnTheScreen();
  });
});
