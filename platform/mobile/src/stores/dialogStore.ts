import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createAppStore } from './createAppStore';

type OpenDialog = { content: ReactNode; dismissDialog: () => void };

export const useDialogStore = createAppStore<{ dialog: OpenDialog | null }>({
  dialog: null,
});

export const dismissOpenDialog = (): void =>
  useDialogStore.getState().dialog?.dismissDialog();

/** Replaces any open dialog. Resolves null when the user dismisses it. */
export const openDialog = <Result>(
  renderContent: (closeDialog: (result: Result | null) => void) => ReactNode,
): Promise<Result | null> =>
  new Promise((resolve) => {
    const closeDialog = (result: Result | null): void => {
      useDialogStore.setState({ dialog: null });
      resolve(result);
    };
    Keyboard.dismiss();
    dismissOpenDialog();
    useDialogStore.setState({
      dialog: {
        content: renderContent(closeDialog),
        dismissDialog: () => closeDialog(null),
      },
    });
  });
