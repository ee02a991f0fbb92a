import { act, screen } from '@testing-library/react-native';
import { readBackupBytes } from '@withal/core/backup';
import { findProfile } from '@withal/core/profile';
import {
  createBackupFile,
  encodeBackupFile,
} from '@withal/test/factories/backupFile';
import {
  advanceTimers,
  pressButton,
  renderApp,
} from '@withal/test/support/app';
import { getHeading, pickBackupFile } from '@withal/test/support/backup';
import { createNewDevice } from '@withal/test/support/device';
import { failStatements } from '@withal/test/support/sqlFaults';
import { useImportStore } from '../../stores/importStore';

/** Opens Import preview, then replaces its source with one that has onImported. */
const openPreview = async (onImported) => {
  const device = await createNewDevice();
  const file = createBackupFile();
  const readBackup = () => readBackupBytes(encodeBackupFile(file));
  await renderApp(device);
  await pickBackupFile(device, file);
  act(() => useImportStore.setState({ source: { readBackup, onImported } }));
  await advanceTimers();
  return device;
};

it('runs onImported on the imported data', async () => {
  const onImported = jest.fn(({ database }) => findProfile(database));
  await openPreview(onImported);

  await pressButton('Merge');

  expect(await onImported.mock.results[0].value).toMatchObject({
    name: 'Harbor',
  });
});

it('does not run onImported after a failed import', async () => {
  const onImported = jest.fn();
  const device = await openPreview(onImported);
  failStatements(device, /insert into "profile"/i);

  await pressButton('Merge');

  expect(onImported).not.toHaveBeenCalled();
});

it('reports a failure of onImported separately from the import', async () => {
  await openPreview(jest.fn().mockRejectedValue(new Error()));

  await pressButton('Merge');

  expect(getHeading('Backup imported')).toBeOnTheScreen();
  expect(screen.getByText('Cloud Save wasn’t set up')).toBeOnTheScreen();
});

it('removes the failure notice after a successful retry', async () => {
  await openPreview(jest.fn().mockRejectedValueOnce(new Error()));
  await pressButton('Merge');

  await pressButton('Try again');

  expect(screen.queryByText('Cloud Save wasn’t set up')).not.toBeOnTheScreen();
});
