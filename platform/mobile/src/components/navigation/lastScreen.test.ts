import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '@withal/common';
import { createMemberFixture } from '@withal/test/factories/members';
import {
  advanceTimers,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  TAB_ROLE,
} from '@withal/test/support/app';
import { openSystemScreen } from '@withal/test/support/appState';
import { createDevice } from '@withal/test/support/device';
import {
  createLockedDevice,
  renderUnlockedApp,
} from '@withal/test/support/lock';
import { serializeLastScreen } from './lastScreen';

const MEMBER_ID = '7c1e4b52-9a0d-4f6e-b3c8-52d1e07a94f6';

const getHeading = (name: string) => screen.getByRole('heading', { name });

const relaunchAndUnlock = async (device) => {
  await relaunchApp(device);
  await pressButton('Unlock');
};

it('serializes no parameter other than ids', () => {
  const json = serializeLastScreen({
    routes: [
      { name: 'Main' },
      { name: 'MemberDetail', params: { memberId: MEMBER_ID, name: 'Wren' } },
    ],
  });

  expect(JSON.parse(json)).toEqual({
    tab: 'Home',
    routes: [{ name: 'MemberDetail', params: { memberId: MEMBER_ID } }],
  });
});

it.each([
  'ClearAll',
  'CloudRestore',
  'CloudSave',
  'CloudSetup',
  'ExportBackup',
  'ImportPreview',
  'MemberEditor',
  'MemberPicker',
  'SafetyCopies',
])('serializes only the routes beneath %s', (name) => {
  const json = serializeLastScreen({
    routes: [
      { name: 'Main' },
      { name: 'Settings' },
      { name },
      { name: 'Support' },
    ],
  });

  expect(JSON.parse(json).routes).toEqual([{ name: 'Settings' }]);
});

it('starts on Home with the lock off', async () => {
  const device = await createDevice();
  await renderApp(device);
  await pressButton('Settings');

  await relaunchApp(device);

  expect(getHeading('Harbor')).toBeVisible();
});

it.each([
  '{',
  'null',
  '{"tab":"Unknown","routes":[]}',
  '{"tab":"Home","routes":[{"name":"ClearAll"}]}',
  '{"tab":"Home","routes":[{"name":"MemberDetail","params":{"memberId":7}}]}',
])('starts on Home for the invalid flag %s', async (json) => {
  const device = await createLockedDevice();
  await device.flagStore.setFlag('lastScreen', json);

  await renderUnlockedApp(device);

  expect(getHeading('Harbor')).toBeVisible();
});

it('starts on Home when the flag cannot be read', async () => {
  const device = await createLockedDevice();
  device.flagStore.getFlag = () =>
    Promise.reject(new Error('injected failure'));

  await renderUnlockedApp(device);

  expect(getHeading('Harbor')).toBeVisible();
});

describe('an unlock after a cold start', () => {
  let device;

  beforeEach(async () => {
    device = await createLockedDevice();
    await createMemberFixture(device, { name: 'Wren' });
    await renderUnlockedApp(device);
  });

  it('restores the tab', async () => {
    await openTab('Timeline');

    await relaunchAndUnlock(device);

    expect(screen.getByRole(TAB_ROLE, { name: 'Timeline' })).toBeSelected();
  });

  it('restores a member’s detail', async () => {
    await openTab('Members');
    await pressButton(/Wren/);

    await relaunchAndUnlock(device);

    expect(getHeading('Wren')).toBeOnTheScreen();
  });

  it('restores the stack beneath the last screen', async () => {
    await openTab('Members');
    await pressButton(/Wren/);
    await relaunchAndUnlock(device);

    await pressButton('Back');

    expect(screen.getByRole(TAB_ROLE, { name: 'Members' })).toBeSelected();
  });

  it('restores Settings in place of a screen that needs re-authentication', async () => {
    await pressButton('Settings');
    await pressButton('Clear all local data');

    await relaunchAndUnlock(device);

    expect(getHeading('Settings')).toBeVisible();
  });

  it('starts on Home when the process terminated right after a restore', async () => {
    await pressButton('Settings');
    await relaunchAndUnlock(device);

    await relaunchAndUnlock(device);

    expect(getHeading('Harbor')).toBeVisible();
  });

  it('restores a screen again after it has run for 5 s', async () => {
    await pressButton('Settings');
    await relaunchAndUnlock(device);
    await advanceTimers(5 * SECOND_MS);

    await relaunchAndUnlock(device);

    expect(getHeading('Settings')).toBeVisible();
  });

  it('restores a screen again after the user left the app on it', async () => {
    await pressButton('Settings');
    await relaunchAndUnlock(device);
    await openSystemScreen('homeScreen');

    await relaunchAndUnlock(device);

    expect(getHeading('Settings')).toBeVisible();
  });

  it('starts on Home after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await pressButton('Settings');
    const getFontScale = jest
      .spyOn(device.systemSettings, 'getFontScale')
      .mockImplementation(() => {
        throw new Error('injected render error');
      });
    await pressButton('Recently Deleted');
    getFontScale.mockRestore();
    consoleError.mockRestore();
    expect(getHeading('Something went wrong')).toBeVisible();

    await relaunchAndUnlock(device);

    expect(getHeading('Harbor')).toBeVisible();
  });
});
