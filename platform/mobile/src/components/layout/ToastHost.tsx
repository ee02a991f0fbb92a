import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useTabBarStore } from '../../stores/tabBarStore';
import { ToastMessage } from '../ui/ToastMessage';

// A floating button or a screen's bottom button, with its margin.
const BUTTON_HEIGHT = 70;
const TOAST_GAP = 12;
const TAB_BAR_HEIGHT = 66;

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers find it.
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
});

export const ToastHost = (): ReactElement => {
  const insets = useSafeAreaInsets();
  const isTabBarVisible = useTabBarStore(({ isVisible }) => isVisible);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isVisible ? height : 0,
  );
  const buttonTop =
    insets.bottom + BUTTON_HEIGHT + (isTabBarVisible ? TAB_BAR_HEIGHT : 0);
  return (
    <View
      style={[styles.overlay, { bottom: Math.max(buttonTop, keyboardHeight) }]}
    >
      {/* The library's own keyboard avoidance works on iOS only. */}
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        bottomOffset={TOAST_GAP}
        avoidKeyboard={false}
      />
    </View>
  );
};
