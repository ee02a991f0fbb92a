import { announceMessage } from './announceMessage';
import Toast from 'react-native-toast-message';
import { createAppStore } from '../stores/createAppStore';
import { isLockCoverVisible } from '../stores/lockStore';

const TOAST_DURATION_MS = 6_000;

export type ToastOptions = {
  message: string;
  isError?: boolean;
  /** Adds an Undo button. */
  onUndo?: () => void;
};

const deferredToastStore = createAppStore<{ options: ToastOptions | null }>({
  options: null,
});

/** While the app is locked, the latest toast is deferred until the unlock. */
export const showToast = (options: ToastOptions): void => {
  if (isLockCoverVisible()) {
    deferredToastStore.setState({ options });
    return;
  }
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: TOAST_DURATION_MS,
  });
  announceMessage(options.message);
};

export const showDeferredToast = (): void => {
  const { options } = deferredToastStore.getState();
  deferredToastStore.setState({ options: null });
  if (options) showToast(options);
};

export const hideToast = (): void => Toast.hide();
