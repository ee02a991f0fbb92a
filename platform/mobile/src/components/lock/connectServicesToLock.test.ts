import { createDevice } from '@withal/test/support/device';
import { useLockStore } from '../../stores/lockStore';
import { connectServicesToLock } from './connectServicesToLock';

it.each([
  ['documentPicker', 'pickDocuments'],
  ['documentPicker', 'saveDocuments'],
  ['photoPicker', 'pickPhoto'],
  ['shareSheet', 'shareFiles'],
])(
  'holds a lock exemption only while %s.%s is pending',
  async (serviceName, methodName) => {
    const services = connectServicesToLock(await createDevice());

    const pendingCall = services[serviceName][methodName]([]);
    expect(useLockStore.getState().exemption).not.toBeNull();

    await pendingCall;
    expect(useLockStore.getState().exemption).toBeNull();
  },
);
