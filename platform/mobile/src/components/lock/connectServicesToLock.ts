import { runWithLockExemption, trackPrompts } from '@withal/core/lock';
import type { AppServices } from '../../services';
import { dispatchLockEvent } from '../../stores/lockStore';

/**
 * Wraps each service that opens a system screen, so that the lock can
 * distinguish its AppState changes from the user leaving the app.
 */
export const connectServicesToLock = (services: AppServices): AppServices => {
  const { authenticator, clock, documentPicker, photoPicker, shareSheet } =
    services;
  const target = { clock, dispatch: dispatchLockEvent };
  return {
    ...services,
    authenticator: trackPrompts(target, authenticator),
    documentPicker: {
      pickDocuments: () =>
        runWithLockExemption(target, documentPicker.pickDocuments),
      saveDocuments: (files) =>
        runWithLockExemption(target, () => documentPicker.saveDocuments(files)),
    },
    photoPicker: {
      ...photoPicker,
      pickPhoto: () => runWithLockExemption(target, photoPicker.pickPhoto),
    },
    shareSheet: {
      shareFiles: (files) =>
        runWithLockExemption(target, () => shareSheet.shareFiles(files)),
    },
  };
};
