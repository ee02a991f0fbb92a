import { screen } from '@testing-library/react-native';
import { formatRecoveryCode, getStoredCloudAccess } from '@withal/core/cloud';
import { findNote } from '@withal/core/notes';
import {
  CLOUD_ACCESS,
  createCloudContext,
  findCloudObject,
  OTHER_CLOUD_ACCESS,
  saveBackupFixture,
} from '@withal/test/factories/cloud';
import { createNoteFixture } from '@withal/test/factories/notes';
import { enterText, pressButton } from '@withal/test/support/app';
import {
  createCloudDevice,
  openCloudSave,
  submitRestoreForm,
} from '@withal/test/support/cloudScreens';
import { createDevice } from '@withal/test/support/device';

/** Saves one note under CLOUD_ACCESS, and returns the note. */
const saveFromOtherDevice = async ({ cloudStore }) => {
  const context = await createCloudContext({ cloudStore });
  const note = await createNoteFixture(context);
  await saveBackupFixture(context);
  return note;
};

const openRestoreForm = async () => {
  const device = await createDevice();
  await saveFromOtherDevice(device);
  await openCloudSave(device);
  await pressButton('Restore a backup');
  return device;
};

it('adopts the ID and key once the import is confirmed', async () => {
  const device = await openRestoreForm();
  await submitRestoreForm(CLOUD_ACCESS);

  await pressButton('Merge');

  expect(await getStoredCloudAccess(device)).toEqual(CLOUD_ACCESS);
});

it('stores no key when Import preview is closed', async () => {
  const device = await openRestoreForm();
  await submitRestoreForm(CLOUD_ACCESS);

  await pressButton('Close');

  expect(await device.secureStore.getCloudKey()).toBeNull();
});

it('ignores case, spaces, dashes and line breaks', async () => {
  await openRestoreForm();

  await submitRestoreForm({
    backupId: CLOUD_ACCESS.backupId.toUpperCase().replaceAll('-', ' '),
    keyHex: formatRecoveryCode(CLOUD_ACCESS.keyHex).replaceAll(' ', '-\n'),
  });

  expect(screen.getByText('Import preview')).toBeOnTheScreen();
});

it('explains an incomplete recovery code', async () => {
  await openRestoreForm();

  await submitRestoreForm({ ...CLOUD_ACCESS, keyHex: '9f2c 41ab' });

  expect(screen.getByText(/recovery code has 64 characters/)).toBeOnTheScreen();
});

it('reports an ID that has no backup', async () => {
  await openRestoreForm();

  await submitRestoreForm(OTHER_CLOUD_ACCESS);

  expect(screen.getByText('No backup with that ID')).toBeOnTheScreen();
});

it('cannot decrypt a backup with a changed byte', async () => {
  const device = await openRestoreForm();
  findCloudObject(device).body[30] ^= 1;

  await submitRestoreForm(CLOUD_ACCESS);

  expect(screen.getByText('Could not decrypt')).toBeOnTheScreen();
});

it('keeps the typed code after a failure', async () => {
  const device = await openRestoreForm();
  device.cloudStore.setOffline(true);

  await submitRestoreForm(CLOUD_ACCESS);

  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue(
    CLOUD_ACCESS.keyHex,
  );
});

it('asks before discarding a typed code', async () => {
  await openRestoreForm();
  await enterText('Recovery code', '9f2c');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('disables autocorrect and autofill for the recovery code', async () => {
  await openRestoreForm();

  expect(screen.getByLabelText('Recovery code').props).toMatchObject({
    autoCorrect: false,
    autoComplete: 'off',
    spellCheck: false,
  });
});

it('restores with the stored ID and key', async () => {
  const device = await createCloudDevice();
  const note = await saveFromOtherDevice(device);
  await openCloudSave(device);

  await pressButton('Restore this backup');
  await pressButton('Merge');

  expect(await findNote(device.database, note.id)).toEqual(note);
});

it.each([
  ['replaces', 'Restore and switch', CLOUD_ACCESS],
  ['keeps', 'Restore without switching', OTHER_CLOUD_ACCESS],
])(
  '%s a different stored key on "%s"',
  async (_outcome, buttonName, expectedAccess) => {
    const device = await createCloudDevice(OTHER_CLOUD_ACCESS);
    await saveFromOtherDevice(device);
    await openCloudSave(device);
    await pressButton('Restore a different backup');
    await submitRestoreForm(CLOUD_ACCESS);

    await pressButton(buttonName);
    await pressButton('Merge');

    expect(await getStoredCloudAccess(device)).toEqual(expectedAccess);
  },
);
