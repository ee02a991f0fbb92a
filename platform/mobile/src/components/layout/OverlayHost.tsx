import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useDialogStore } from '../../stores/dialogStore';
import { DialogFrame } from '../ui/DialogFrame';
import { ToastMessage } from '../ui/ToastMessage';

// Clears the tab bar and the floating button.
const TOAST_BOTTOM_OFFSET = 148;

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers find it.
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

/** Draws dialogs and toasts above its children. */
export const OverlayHost = ({ children }: PropsWithChildren): ReactElement => {
  const dialog = useDialogStore((state) => state.dialog);
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden">
      <View
        aria-hidden={dialog !== null}
        collapsable={false}
        className="flex-1"
      >
        {children}
        <Toast
          config={TOAST_CONFIG}
          type="message"
          position="bottom"
          bottomOffset={insets.bottom + TOAST_BOTTOM_OFFSET}
        />
      </View>
      {dialog && (
        <DialogFrame onDismiss={dialog.dismissDialog}>
          {dialog.content}
        </DialogFrame>
      )}
    </View>
  );
};
