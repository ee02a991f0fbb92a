import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@withal/common';
import { listMembers } from '@withal/core/members';
import { createMemberFixture } from '../factories/members';
import { enterText, pressButton, relaunchApp } from '../support/app';
import {
  backgroundApp,
  closeSystemScreen,
  openSystemScreen,
} from '../support/appState';
import { createLockedDevice, renderUnlockedApp } from '../support/lock';

let device;

beforeEach(async () => {
  device = await createLockedDevice();
});

describe('the member editor with the photo picker open', () => {
  const expectedMembers = [{ name: 'Wren', avatarPath: expect.any(String) }];
  let resolvePick;

  const selectPhoto = async () => {
    await act(async () =>
      resolvePick({ status: 'picked', jpegBase64: '/9j/2Q==' }),
    );
    await closeSystemScreen('picker');
  };

  beforeEach(async () => {
    device.photoPicker.result = new Promise((resolve) => {
      resolvePick = resolve;
    });
    await renderUnlockedApp(device);
    await pressButton('Add your first member');
    await enterText('Name', 'Wren');
    await pressButton('Photo');
    await openSystemScreen('picker');
  });

  it('keeps the form and the photo without a second prompt', async () => {
    device.clock.advanceTime(20 * SECOND_MS);

    await selectPhoto();
    await pressButton('Save');

    expect(await listMembers(device.database)).toMatchObject(expectedMembers);
    expect(device.authenticator.promptCount).toBe(1);
  });

  it('keeps the form and a photo that arrives while locked', async () => {
    await backgroundApp(device, 10 * MINUTE_MS);

    await selectPhoto();
    await pressButton('Unlock');
    await pressButton('Save');

    expect(await listMembers(device.database)).toMatchObject(expectedMembers);
  });
});

describe('the note editor', () => {
  const body = 'Rough day.'.repeat(200);

  beforeEach(async () => {
    await createMemberFixture(device);
    await renderUnlockedApp(device);
    await pressButton('Add note');
    await enterText('Note', body);
    await backgroundApp(device);
  });

  it('keeps the text through a lock', async () => {
    await pressButton('Unlock');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(body);
  });

  it('returns with its draft after the locked process is killed', async () => {
    await relaunchApp(device);

    await pressButton('Unlock');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(body);
  });
});
