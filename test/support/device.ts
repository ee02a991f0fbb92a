import { openCoreContext } from '@withal/core/launch';
import { createProfile } from '@withal/core/profile';
import { createFakeDateTimePicker } from '../fakes/dateTimePicker';
import {
  createFakeDocumentPicker,
  createFakeShareSheet,
} from '../fakes/documents';
import { createCoreServices } from './context';

/**
 * A fresh install. It is both the AppServices for renderApp, and a CoreContext
 * on the same database for arranging and asserting.
 */
export const createNewDevice = async () => {
  const coreServices = await createCoreServices();
  const { database } = await openCoreContext(coreServices);
  return {
    ...coreServices,
    database,
    buildConfig: {
      appVersion: '1.0.0',
      cloudSaveUrl: 'https://cloud.example',
      allowsHttp: false,
    },
    clipboard: { copyText: jest.fn() },
    dateTimePicker: createFakeDateTimePicker(),
    documentPicker: createFakeDocumentPicker(coreServices.fileStore),
    haptics: { playLightImpact: jest.fn() },
    shareSheet: createFakeShareSheet(coreServices.fileStore),
    systemSettings: {
      uses24HourClock: () => false,
      getFontScale: () => 1,
      openAppSettings: jest.fn(async () => undefined),
    },
  };
};

/** A device whose system, "Harbor", is set up and has no records. */
export const createDevice = async () => {
  const device = await createNewDevice();
  await createProfile(device, { name: 'Harbor' });
  return device;
};
