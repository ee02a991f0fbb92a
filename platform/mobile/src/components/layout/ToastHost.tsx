import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useTabBarStore } from '../../stores/tabBarStore';
import { ToastMessage } from '../ui/ToastMessage';

// Clears a floating button, or the button at the bottom of a screen.
const BUTTON_CLEARANCE = 82;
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
  return (
    <View
      style={[styles.overlay, { bottom: isTabBarVisible ? TAB_BAR_HEIGHT : 0 }]}
    >
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        bottomOffset={insets.bottom + BUTTON_CLEARANCE}
      />
    </View>
  );
};
