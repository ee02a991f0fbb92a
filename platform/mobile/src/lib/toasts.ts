import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const TOAST_DURATION_MS = 6_000;

export type ToastOptions = {
  message: string;
  isError?: boolean;
  /** Adds an Undo button. */
  onUndo?: () => void;
};

export const showToast = (options: ToastOptions): void => {
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
};

export const hideToast = (): void => Toast.hide();
