import { screen } from '@testing-library/react-native';
import { getCloudStatus } from '@withal/core/cloud';
import {
  CLOUD_ACCESS,
  createCloudContext,
  findCloudObject,
  OTHER_CLOUD_ACCESS,
  saveBackupFixture,
} from '@withal/test/factories/cloud';
import {
  createDemoMemberFixture,
  createMemberFixture,
} from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  relaunchApp,
} from '@withal/test/support/app';
import {
  createCloudDevice,
  openCloudSave,
} from '@withal/test/support/cloudScreens';

const createSavedDevice = async () => {
  const device = await createCloudDevice();
  await createNoteFixture(device);
  await saveBackupFixture(device);
  return device;
};

const getLastSave = async (device) =>
  (await getCloudStatus(device)).settings.lastSave;

it('makes no request unless the user starts one', async () => {
  const device = await createCloudDevice();
  await createMemberFixture(device, { name: 'Ash' });

  await openCloudSave(device);
  await relaunchApp(device);
  await pressControl('switch', 'Ash');
  await advanceTimers(60_000);

  expect(device.cloudStore.getRequestCount()).toBe(0);
});

it('shows the backup ID but not the recovery code', async () => {
  await openCloudSave(await createCloudDevice());

  expect(screen.getByText(CLOUD_ACCESS.backupId)).toBeOnTheScreen();
  expect(screen.queryByText(/9f2c/)).toBeNull();
});

describe('Back up now', () => {
  it('shows the time and size of the save', async () => {
    await openCloudSave(await createCloudDevice());

    await pressButton('Back up now');

    expect(screen.getByText(/^Today, /)).toBeOnTheScreen();
    expect(screen.getByText('Last backup · 1 KB')).toBeOnTheScreen();
  });

  it('omits demo data by default', async () => {
    const device = await createCloudDevice();
    await createDemoMemberFixture(device);
    await openCloudSave(device);

    await pressButton('Back up now');

    expect((await getLastSave(device)).recordCount).toBe(0);
  });

  it('includes demo data when the switch is on', async () => {
    const device = await createCloudDevice();
    await createDemoMemberFixture(device);
    await openCloudSave(device);

    await pressControl('switch', 'Include demo data');
    await pressButton('Back up now');

    expect((await getLastSave(device)).recordCount).toBe(1);
  });

  it('shows the progress of a slow upload', async () => {
    const device = await createSavedDevice();
    device.cloudStore.setDelay(5_000);
    await openCloudSave(device);

    await pressButton('Back up now');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 60,
    });
  });

  it.each(['Cancel', 'Back'])('stops the upload on %s', async (buttonName) => {
    const device = await createSavedDevice();
    device.cloudStore.setDelay(2_000);
    await openCloudSave(device);
    await pressButton('Back up now');

    await pressButton(buttonName);
    await advanceTimers(2_000);

    expect(screen.getByRole('button', { name: 'Back up now' })).toBeEnabled();
    expect(findCloudObject(device).etag).toBe('"1"');
  });

  it.each([
    ['tooLarge', 'Too large for Cloud Save'],
    ['rateLimited', 'Too many tries'],
    ['storageFull', 'The server is full'],
    ['serverUnavailable', 'The server is having trouble'],
    ['serverRefused', 'The server refused'],
    ['invalidResponse', 'That wasn’t a Cloud Save server'],
  ])('explains the failure %s', async (code, expectedTitle) => {
    const device = await createSavedDevice();
    device.cloudStore.setFailure(code);
    await openCloudSave(device);

    await pressButton('Back up now');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    ['keeps', 'Cancel', '"2"'],
    ['replaces', 'Replace cloud backup', '"3"'],
  ])(
    "%s another device's save on %s",
    async (_outcome, buttonName, expectedEtag) => {
      const device = await createSavedDevice();
      await saveBackupFixture(
        await createCloudContext({ cloudStore: device.cloudStore }),
      );
      await openCloudSave(device);
      await pressButton('Back up now');

      await pressButton(buttonName);

      expect(findCloudObject(device).etag).toBe(expectedEtag);
    },
  );

  it('leads to Export when the backup is too large', async () => {
    const device = await createSavedDevice();
    device.cloudStore.setFailure('tooLarge');
    await openCloudSave(device);
    await pressButton('Back up now');

    await pressButton('Export backup');

    expect(
      screen.getByRole('heading', { name: 'Export backup' }),
    ).toBeOnTheScreen();
  });

  it('asks before saving under half the records of the last save', async () => {
    const device = await createSavedDevice();
    await device.database.deleteFrom('notes').execute();
    await openCloudSave(device);

    await pressButton('Back up now');

    expect(screen.getByText(/had 1 item\. This one has 0\./)).toBeOnTheScreen();
  });
});

describe('with a missing key', () => {
  const submitRecoveryCode = async (recoveryCode: string) => {
    const device = await createSavedDevice();
    await device.secureStore.deleteCloudKey();
    await openCloudSave(device);
    await enterText('Recovery code', recoveryCode);
    await pressButton('Check the code');
  };

  it('offers Back up now again after the recovery code is entered', async () => {
    await submitRecoveryCode(CLOUD_ACCESS.keyHex);

    expect(screen.getByRole('button', { name: 'Back up now' })).toBeEnabled();
  });

  it('refuses another recovery code', async () => {
    await submitRecoveryCode(OTHER_CLOUD_ACCESS.keyHex);

    expect(screen.getByText('Could not decrypt')).toBeOnTheScreen();
  });
});

describe('turning Cloud Save off', () => {
  it('returns to the introduction after Forget', async () => {
    await openCloudSave(await createSavedDevice());

    await pressButton('Forget on this phone');
    await pressButton('Forget');

    expect(
      screen.getByRole('button', { name: 'Set up Cloud Save' }),
    ).toBeEnabled();
  });

  it.each([
    ['deletes', 'Forget and delete', 0],
    ['keeps', 'Cancel', 1],
  ])(
    '%s the cloud copy on %s',
    async (_outcome, buttonName, expectedObjectCount) => {
      const device = await createSavedDevice();
      await openCloudSave(device);
      await pressButton('Forget and delete cloud backup');

      await pressButton(buttonName);

      expect(device.cloudStore.objects.size).toBe(expectedObjectCount);
    },
  );

  it('stops an upload that started during a slow deletion', async () => {
    const device = await createCloudDevice();
    device.cloudStore.setDelay(1_000);
    await openCloudSave(device);
    await pressButton('Forget and delete cloud backup');
    await pressButton('Forget and delete');

    await pressButton('Back up now');
    // The deletion finishes in the first interval, the upload would in the second.
    await advanceTimers(1_000);
    await advanceTimers(1_000);

    expect(findCloudObject(device)).toBeUndefined();
  });

  it('reports a deletion that did not reach the server', async () => {
    const device = await createSavedDevice();
    device.cloudStore.setOffline(true);
    await openCloudSave(device);

    await pressButton('Forget and delete cloud backup');
    await pressButton('Forget and delete');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});
