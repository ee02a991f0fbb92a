import { screen } from '@testing-library/react-native';
import { findProfile } from '@withal/core/profile';
import { addLargeAvatarMembers } from '@withal/test/factories/largeAvatars';
import {
  createDemoMemberFixture,
  createMemberFixture,
} from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import { pressButton, pressControl } from '@withal/test/support/app';
import {
  getHeading,
  openSettings,
  parseDocument,
} from '@withal/test/support/backup';
import { createDevice } from '@withal/test/support/device';
import { delayStatements } from '@withal/test/support/sqlFaults';

let device;

beforeEach(async () => {
  device = await createDevice();
  await createMemberFixture(device, { name: 'Wren' });
});

const openExport = async () => {
  await openSettings(device);
  await pressButton(/^Export backup/);
};

const getNames = (items) => items.map(({ name }) => name);

const getSharedMemberNames = () =>
  getNames(parseDocument(device.shareSheet.sharedDocuments[0]).members).sort();

const failNextFileWrite = () =>
  jest
    .spyOn(device.fileStore, 'writeFile')
    .mockRejectedValueOnce(new Error('ENOSPC'));

it('says that the file is not encrypted before exporting', async () => {
  await openExport();

  expect(screen.getByText('The file is not encrypted')).toBeOnTheScreen();
});

it('shares a file named after the export date', async () => {
  await openExport();

  await pressButton('Share');

  expect(getNames(device.shareSheet.sharedDocuments)).toEqual([
    'withal-backup-2027-01-08.json',
  ]);
});

it('does not claim that a shared file was delivered', async () => {
  await openExport();

  await pressButton('Share');

  expect(getHeading('Check that it arrived')).toBeOnTheScreen();
});

it('shows the counts of the exported records', async () => {
  await createNoteFixture(device);
  await createNoteFixture(device);
  await openExport();

  await pressButton('Share');

  expect(screen.getByText('1 member, 2 notes')).toBeOnTheScreen();
});

it('confirms a file that the save dialog saved', async () => {
  await openExport();

  await pressButton('Save to a file');

  expect(getHeading('Backup saved')).toBeOnTheScreen();
  expect(device.documentPicker.savedDocuments).toHaveLength(1);
});

it('says that nothing is saved after a cancelled save dialog', async () => {
  device.documentPicker.saveDocuments = async () => 'cancelled';
  await openExport();

  await pressButton('Save to a file');

  expect(getHeading('Ready, but not saved yet')).toBeOnTheScreen();
});

it.each(['Share', 'Save to a file'])(
  'records the export date after %s',
  async (buttonName) => {
    await openExport();

    await pressButton(buttonName);

    expect((await findProfile(device.database)).lastExportAt).toBe(
      device.clock.getTime(),
    );
  },
);

it('records no export date after a cancelled save dialog', async () => {
  device.documentPicker.saveDocuments = async () => 'cancelled';
  await openExport();

  await pressButton('Save to a file');

  expect((await findProfile(device.database)).lastExportAt).toBeNull();
});

it.each([
  ['Share', 'shareSheet', 'shareFiles'],
  ['Save to a file', 'documentPicker', 'saveDocuments'],
])('reports a failure of %s', async (buttonName, serviceName, methodName) => {
  jest.spyOn(device[serviceName], methodName).mockRejectedValue(new Error());
  await openExport();

  await pressButton(buttonName);

  expect(getHeading('The backup wasn’t saved')).toBeOnTheScreen();
});

it('saves the same file after sharing it', async () => {
  await openExport();
  await pressButton('Share');
  device.clock.advanceTime(1_000);

  await pressButton('Save to a file');

  expect(device.documentPicker.savedDocuments).toEqual(
    device.shareSheet.sharedDocuments,
  );
});

it('excludes demo records by default', async () => {
  await createDemoMemberFixture(device, { name: 'Sample' });
  await openExport();

  await pressButton('Share');

  expect(getSharedMemberNames()).toEqual(['Wren']);
});

it('includes demo records once the user confirms', async () => {
  await createDemoMemberFixture(device, { name: 'Sample' });
  await openExport();

  await pressControl('switch', 'Include demo data');
  await pressButton('Share');

  expect(getSharedMemberNames()).toEqual(['Sample', 'Wren']);
});

it('shows progress while it writes the file', async () => {
  await openExport();
  delayStatements(device, /COMMIT/, 5_000);

  await pressButton('Share');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('shares nothing when the file cannot be written', async () => {
  await openExport();
  failNextFileWrite();

  await pressButton('Share');

  expect(getHeading('The backup wasn’t made')).toBeOnTheScreen();
  expect(device.shareSheet.sharedDocuments).toEqual([]);
});

it('retries a failed export with the same destination', async () => {
  await openExport();
  failNextFileWrite();
  await pressButton('Save to a file');

  await pressButton('Try again');

  expect(getHeading('Backup saved')).toBeOnTheScreen();
});

it('explains numbered files before it shares them', async () => {
  await addLargeAvatarMembers(device);
  await openExport();

  await pressButton('Share');
  expect(getHeading('This backup is 2 files')).toBeOnTheScreen();
  await pressButton('Continue');

  expect(getNames(device.shareSheet.sharedDocuments)).toEqual([
    'withal-backup-2027-01-08-1-of-2.json',
    'withal-backup-2027-01-08-2-of-2.json',
  ]);
});
