import { screen } from '@testing-library/react-native';
import { listSafetyCopies } from '@withal/core/backup';
import { dumpTables } from '@withal/test/factories/backupDevice';
import {
  createBackupFile,
  createMemberRecord,
  importBackupFile,
} from '@withal/test/factories/backupFile';
import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import { pressButton } from '@withal/test/support/app';
import {
  confirmReplaceAll,
  getHeading,
  openSettings,
} from '@withal/test/support/backup';
import { createDevice } from '@withal/test/support/device';

const openSafetyCopies = async (device) => {
  await openSettings(device);
  await pressButton(/^Safety copies/);
};

it('explains safety copies before the first import', async () => {
  await openSafetyCopies(await createDevice());

  expect(getHeading('No safety copies yet')).toBeOnTheScreen();
});

it('reports a list that cannot be read', async () => {
  const device = await createDevice();
  jest.spyOn(device.fileStore, 'listDirectory').mockRejectedValue(new Error());

  await openSafetyCopies(device);

  expect(getHeading('This didn’t load')).toBeOnTheScreen();
});

describe('after Replace all', () => {
  let device;
  let originalTables;

  beforeEach(async () => {
    device = await createDevice();
    await createMemberFixture(device);
    await createNoteFixture(device);
    originalTables = await dumpTables(device);
    const members = [createMemberRecord({ name: 'Ash' })];
    await importBackupFile(device, createBackupFile({ members }));
    await openSafetyCopies(device);
  });

  it('lists the copy with its date, counts and size', () => {
    expect(screen.getByText('Today, 3:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('1 member, 1 note')).toBeOnTheScreen();
    expect(screen.getByText(/^\d KB$/)).toBeOnTheScreen();
  });

  it('preselects Replace all for a restore', async () => {
    await pressButton(/^Restore the copy/);

    expect(screen.getByRole('radio', { name: /^Replace all/ })).toBeChecked();
  });

  it('restores the data from before the import', async () => {
    await pressButton(/^Restore the copy/);

    await confirmReplaceAll();

    expect(await dumpTables(device)).toEqual(originalTables);
  });

  it('retries a copy that could not be read', async () => {
    jest.spyOn(device.fileStore, 'readFile').mockRejectedValueOnce(new Error());
    await pressButton(/^Restore the copy/);

    await pressButton('Try again');

    expect(getHeading('How should it come in?')).toBeOnTheScreen();
  });

  it('deletes the copy after confirmation', async () => {
    await pressButton(/^Delete the copy/);
    await pressButton('Delete');

    expect(getHeading('No safety copies yet')).toBeOnTheScreen();
    expect(await listSafetyCopies(device.fileStore)).toEqual([]);
  });

  it('keeps the copy when the deletion is cancelled', async () => {
    await pressButton(/^Delete the copy/);
    await pressButton('Cancel');

    expect(await listSafetyCopies(device.fileStore)).toHaveLength(1);
  });

  it('reports a failed deletion', async () => {
    jest.spyOn(device.fileStore, 'deletePath').mockRejectedValue(new Error());

    await pressButton(/^Delete the copy/);
    await pressButton('Delete');

    expect(screen.getByText(/couldn’t be deleted/)).toBeOnTheScreen();
  });
});
