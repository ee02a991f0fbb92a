import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useServices } from '../../hooks';

/**
 * While mounted, keeps the keyboard and Android's date dialog closed. Both are
 * system windows, which appear above the lock screen.
 */
export const useSystemInputDismissal = (): void => {
  const { dateTimePicker } = useServices();

  useEffect(() => {
    const dismissInputs = (): void => {
      Keyboard.dismiss();
      if (dateTimePicker.presentation === 'dialog')
        dateTimePicker.dismissDialog();
    };

    dismissInputs();
    const subscriptions = [
      // Android cannot dismiss a dialog while its activity is stopped.
      AppState.addEventListener('change', dismissInputs),
      // A field with autoFocus can mount beneath the lock screen.
      Keyboard.addListener('keyboardDidShow', dismissInputs),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  }, [dateTimePicker]);
};
