import { screen } from '@testing-library/react-native';
import { dumpTables } from '../factories/backupDevice';
import { createBackupFile } from '../factories/backupFile';
import { createMemberFixture } from '../factories/members';
import { openSettings, pickBackupFile } from '../support/backup';
import { createDevice } from '../support/device';

it('lists an error and changes nothing for JSON without a format field', async () => {
  const device = await createDevice();
  await createMemberFixture(device);
  const expectedTables = await dumpTables(device);
  await openSettings(device);

  await pickBackupFile(device, createBackupFile({ format: undefined }));

  expect(screen.getByText(/“format” field is missing/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  expect(await dumpTables(device)).toEqual(expectedTables);
});
