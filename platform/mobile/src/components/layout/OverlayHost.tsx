import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useDialogStore } from '../../stores/dialogStore';
import { DialogFrame } from '../ui/DialogFrame';
import { ToastHost } from './ToastHost';

/** Draws dialogs and toasts above its children. */
export const OverlayHost = ({ children }: PropsWithChildren): ReactElement => {
  const dialog = useDialogStore((state) => state.dialog);
  return (
    <View className="flex-1 overflow-hidden">
      <View
        aria-hidden={dialog !== null}
        collapsable={false}
        className="flex-1"
      >
        {children}
        <ToastHost />
      </View>
      {dialog && (
        <DialogFrame onDismiss={dialog.dismissDialog}>
          {dialog.content}
        </DialogFrame>
      )}
    </View>
  );
};
