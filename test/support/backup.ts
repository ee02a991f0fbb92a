import { screen } from '@testing-library/react-native';
import { encodeBackupFile } from '../factories/backupFile';
import { pressButton, pressControl, renderApp } from './app';

export const openSettings = async (device) => {
  await renderApp(device);
  await pressButton('Settings');
};

/** From Settings. Returns the documents that the share sheet received. */
export const shareBackup = async (device) => {
  await pressButton(/^Export backup/);
  await pressButton('Share');
  return device.shareSheet.sharedDocuments;
};

/** Accepts the file's text or its JSON value. */
export const createDocument = (file: unknown, name = 'backup.json') => ({
  name,
  bytes: encodeBackupFile(file),
});

export const parseDocument = ({ bytes }) =>
  JSON.parse(Buffer.from(bytes).toString());

/** From Welcome or Settings. selection is documents or a DocumentPickResult. */
export const pickDocuments = async (device, selection) => {
  device.documentPicker.selection = selection;
  await pressButton('Import backup');
};

export const pickBackupFile = (device, file: unknown) =>
  pickDocuments(device, [createDocument(file)]);

/** On a device with data, this opens the confirmation dialog. */
export const chooseReplaceAll = async () => {
  await pressControl('radio', /^Replace all/);
  await pressButton('Replace all');
};

/** For a device with data: chooses Replace all and confirms it. */
export const confirmReplaceAll = async () => {
  await chooseReplaceAll();
  await pressButton('Replace all');
};

export const getHeading = (name: string) =>
  screen.getByRole('heading', { name });
