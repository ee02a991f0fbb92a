import { enableAppLock } from '@withal/core/lock';
import { renderApp } from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { AccessibilityInfo } from 'react-native';
import { announceMessage } from './announceMessage';

it('announces a message while the app is unlocked', async () => {
  await renderApp(await createDevice());

  announceMessage('Unlocked message');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Unlocked message',
  );
});

it('announces nothing while the app is locked', async () => {
  const device = await createDevice();
  await enableAppLock(device, 'Enable');
  await renderApp(device);

  announceMessage('Locked message');

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    'Locked message',
  );
});
