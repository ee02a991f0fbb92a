import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addAvatars, dumpTables } from '../factories/backupDevice';
import { createBackupFile } from '../factories/backupFile';
import { createGroupFixture } from '../factories/groups';
import { createMemberFixture } from '../factories/members';
import { createNoteFixture } from '../factories/notes';
import { enterText, pressButton, TAB_ROLE } from '../support/app';
import { pressAndroidBack } from '../support/appState';
import {
  chooseReplaceAll,
  openSettings,
  pickBackupFile,
  pickDocuments,
  shareBackup,
} from '../support/backup';
import { createDevice } from '../support/device';
import { delayStatements } from '../support/sqlFaults';

it('restores the same records after export, Clear all and Replace all', async () => {
  const device = await createDevice();
  const group = await createGroupFixture(device);
  const member = await createMemberFixture(device, { groupIds: [group.id] });
  await createMemberFixture(device, { name: 'Ash', pronouns: 'he/him' });
  await createMemberFixture(device, { name: 'Émile' });
  await createNoteFixture(device, { memberIds: [member.id], mood: 2 });
  await createNoteFixture(device, { title: 'Later', body: '静かな夜 🌙' });
  await addAvatars(device);
  const expectedTables = await dumpTables(device);
  await openSettings(device);

  const documents = await shareBackup(device);
  await pressButton('Done');
  await pressButton('Clear all local data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Clear all local data');
  await pickDocuments(device, documents);
  await chooseReplaceAll();
  await pressButton('Done');

  expect(await dumpTables(device)).toEqual(expectedTables);
  expect(screen.getByRole('switch', { name: 'Émile' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('ignores Back during an import', async () => {
    const device = await createDevice();
    await openSettings(device);
    await pickBackupFile(device, createBackupFile());
    delayStatements(device, /COMMIT/, 5_000);
    await pressButton('Merge');

    await pressAndroidBack();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('opens Home on Back after an import', async () => {
    const device = await createDevice();
    await openSettings(device);
    await pickBackupFile(device, createBackupFile());
    await pressButton('Merge');

    await pressAndroidBack();

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
  });
}
