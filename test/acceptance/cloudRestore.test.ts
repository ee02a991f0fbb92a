import { screen } from '@testing-library/react-native';
import { findProfile } from '@withal/core/profile';
import { toggleFronting } from '@withal/core/sessions';
import { addAvatars, dumpTables } from '../factories/backupDevice';
import {
  CLOUD_ACCESS,
  OTHER_CLOUD_ACCESS,
  saveBackupFixture,
} from '../factories/cloud';
import { createGroupFixture } from '../factories/groups';
import { createMemberFixture } from '../factories/members';
import { createNoteFixture } from '../factories/notes';
import { pressButton, renderApp } from '../support/app';
import { createCloudDevice, submitRestoreForm } from '../support/cloudScreens';
import { createNewDevice } from '../support/device';

/** Saves on one device, and opens the restore form on a new one. */
const openRestoreOnSecondDevice = async () => {
  const firstDevice = await createCloudDevice();
  const member = await createMemberFixture(firstDevice, { name: 'Ash' });
  await createGroupFixture(firstDevice, { memberIds: [member.id] });
  await createNoteFixture(firstDevice, { memberIds: [member.id] });
  await toggleFronting(firstDevice, member.id);
  await addAvatars(firstDevice);
  await saveBackupFixture(firstDevice);

  const { cloudStore } = firstDevice;
  const secondDevice = { ...(await createNewDevice()), cloudStore };
  await renderApp(secondDevice);
  await pressButton('Restore from Cloud Save');
  return { firstDevice, secondDevice };
};

it('restores the data of the first device on a second device', async () => {
  const { firstDevice, secondDevice } = await openRestoreOnSecondDevice();

  await submitRestoreForm(CLOUD_ACCESS);
  await pressButton('Merge');
  await pressButton('Done');

  expect(screen.getByRole('switch', { name: 'Ash is fronting' })).toBeChecked();
  expect(await dumpTables(secondDevice)).toEqual(await dumpTables(firstDevice));
});

it('shows "Could not decrypt" for a wrong recovery code', async () => {
  const { secondDevice } = await openRestoreOnSecondDevice();

  await submitRestoreForm({
    ...CLOUD_ACCESS,
    keyHex: OTHER_CLOUD_ACCESS.keyHex,
  });

  expect(screen.getByText('Could not decrypt')).toBeOnTheScreen();
  expect(await findProfile(secondDevice.database)).toBeNull();
});
