import { act, screen } from '@testing-library/react-native';
import { enableLockFixture } from '../factories/lock';
import { advanceTimers, pressButton, renderApp } from './app';
import { createDevice } from './device';

export const createLockedDevice = async (lockGraceSec = 0) => {
  const device = await createDevice();
  await enableLockFixture(device, lockGraceSec);
  return device;
};

export const renderUnlockedApp = async (device) => {
  await renderApp(device);
  await pressButton('Unlock');
};

export const queryLockScreen = () =>
  screen.queryByRole('heading', { name: 'Withal is locked' });

export const resolvePrompt = async (device, result) => {
  await act(async () => device.authenticator.resolvePrompt(result));
  await advanceTimers();
};
