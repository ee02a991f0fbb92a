import { readFileSync, renameSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { screen } from '@testing-library/react-native';
import { getAvatarDirectory, listMembers } from '@withal/core/members';
import { createMemberFixture } from '@withal/test/factories/members';
import {
  createMemberWithPhotoFixture,
  PHOTO_BASE64,
} from '@withal/test/factories/photo';
import { enterText, pressButton, relaunchApp } from '@withal/test/support/app';
import { createCoreServices } from '@withal/test/support/context';
import { createDevice } from '@withal/test/support/device';
import {
  launchMemberEditor,
  launchNewMemberEditor,
} from '@withal/test/support/memberScreens';
import { failStatements } from '@withal/test/support/sqlFaults';
import { Image } from 'react-native';

const OTHER_PHOTO_BASE64 = '/9j/2Q==';

const openEditor = async (createFixture) => {
  const device = await createDevice();
  await createFixture(device, { name: 'Wren' });
  await launchMemberEditor(device, 'Wren');
  return device;
};

const readStoredPhotos = async ({ fileStore }) => {
  const files = await fileStore.listDirectory(getAvatarDirectory(fileStore));
  return files.map(({ path }) => readFileSync(path, 'base64'));
};

/** Moves the app's files to another directory, as an iOS update does. */
const moveContainer = async (device) => {
  const { fileStore, sqlExecutor } = await createCoreServices();
  await device.sqlExecutor.close();
  renameSync(device.fileStore.privateDirectory, fileStore.privateDirectory);
  return { ...device, fileStore, sqlExecutor };
};

it('does not open the photo library before Photo is pressed', async () => {
  const device = await createDevice();
  const pickPhoto = jest.spyOn(device.photoPicker, 'pickPhoto');

  await launchNewMemberEditor(device);

  expect(pickPhoto).not.toHaveBeenCalled();
});

it('opens the photo library once when Photo is pressed twice', async () => {
  const device = await createDevice();
  const pickPhoto = jest.spyOn(device.photoPicker, 'pickPhoto');
  device.photoPicker.result = new Promise(() => undefined);
  await launchNewMemberEditor(device);

  await pressButton('Photo');
  await pressButton('Photo');

  expect(pickPhoto).toHaveBeenCalledTimes(1);
});

it('copies a picked photo into app storage on Save', async () => {
  const device = await openEditor(createMemberFixture);
  device.photoPicker.result = { status: 'picked', jpegBase64: PHOTO_BASE64 };

  await pressButton('Photo');
  await pressButton('Save');

  expect(await readStoredPhotos(device)).toEqual([PHOTO_BASE64]);
});

it('stores nothing when a picked photo is discarded', async () => {
  const device = await openEditor(createMemberFixture);
  device.photoPicker.result = { status: 'picked', jpegBase64: PHOTO_BASE64 };
  await pressButton('Photo');

  await pressButton('Close');
  await pressButton('Discard');

  expect(await readStoredPhotos(device)).toEqual([]);
});

it('replaces the stored photo', async () => {
  const device = await openEditor(createMemberWithPhotoFixture);
  device.photoPicker.result = {
    status: 'picked',
    jpegBase64: OTHER_PHOTO_BASE64,
  };

  await pressButton('Photo');
  await pressButton('Choose another photo');
  await pressButton('Save');

  expect(await readStoredPhotos(device)).toEqual([OTHER_PHOTO_BASE64]);
});

it('keeps the stored photo when the picker is cancelled', async () => {
  const device = await openEditor(createMemberWithPhotoFixture);
  device.photoPicker.result = { status: 'cancelled' };

  await pressButton('Photo');
  await pressButton('Choose another photo');
  await pressButton('Save');

  expect(await readStoredPhotos(device)).toEqual([PHOTO_BASE64]);
});

it('deletes a removed photo', async () => {
  const device = await openEditor(createMemberWithPhotoFixture);

  await pressButton('Photo');
  await pressButton('Remove photo');
  await pressButton('Save');

  expect(await readStoredPhotos(device)).toEqual([]);
});

it('reports a photo that cannot be opened', async () => {
  const device = await createDevice();
  jest
    .spyOn(device.photoPicker, 'pickPhoto')
    .mockRejectedValue(new Error('E_NO_IMAGE_DATA_FOUND'));
  await launchNewMemberEditor(device);

  await pressButton('Photo');

  expect(screen.getByText(/photo couldn’t be opened/)).toBeOnTheScreen();
});

it('shows the same photo after 20 saves and a change of the container path', async () => {
  const device = await openEditor(createMemberWithPhotoFixture);
  for (let saveIndex = 0; saveIndex < 20; saveIndex += 1) {
    await pressButton('Save');
    await pressButton('Edit');
  }

  await relaunchApp(await moveContainer(device));

  const [image] = screen.UNSAFE_getAllByType(Image);
  const photoPath = fileURLToPath(image.props.source.uri);
  expect(readFileSync(photoPath, 'base64')).toBe(PHOTO_BASE64);
});

describe('with photo access denied', () => {
  const requestPhotoForNewMember = async () => {
    const device = await createDevice();
    device.photoPicker.result = { status: 'denied' };
    await launchNewMemberEditor(device);
    await pressButton('Photo');
    return device;
  };

  it('explains how to allow it', async () => {
    await requestPhotoForNewMember();

    expect(screen.getByText(/turn on access to photos/)).toBeOnTheScreen();
  });

  it('saves the member without a photo', async () => {
    const device = await requestPhotoForNewMember();
    await enterText('Name', 'Ash');

    await pressButton('Save');

    expect(await listMembers(device.database)).toMatchObject([
      { name: 'Ash', avatarPath: null },
    ]);
  });

  it('opens the system settings from an unchanged form', async () => {
    const device = await requestPhotoForNewMember();

    await pressButton('Open Settings');

    expect(device.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('saves a changed form when it opens the system settings', async () => {
    const device = await requestPhotoForNewMember();
    await enterText('Name', 'Ash');

    await pressButton('Save and open Settings');

    expect(await listMembers(device.database)).toMatchObject([{ name: 'Ash' }]);
    expect(device.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('does not open the system settings from an invalid form', async () => {
    const device = await requestPhotoForNewMember();
    await enterText('Description', 'No name yet.');

    await pressButton('Save and open Settings');

    expect(device.systemSettings.openAppSettings).not.toHaveBeenCalled();
  });

  it('does not open the system settings after a failed write', async () => {
    const device = await requestPhotoForNewMember();
    await enterText('Name', 'Ash');
    failStatements(device, /insert/i);

    await pressButton('Save and open Settings');

    expect(device.systemSettings.openAppSettings).not.toHaveBeenCalled();
  });
});
