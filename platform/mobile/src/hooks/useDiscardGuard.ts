import {
  useNavigation,
  usePreventRemove,
  CommonActions,
  type NavigationAction,
} from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { confirmAction } from '../lib/dialogs';

const confirmDiscard = (): Promise<boolean> =>
  confirmAction({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  });

/**
 * Asks before an editor with unsaved changes closes. Returns a function that
 * closes it without asking, by going back or by the given action.
 */
export const useDiscardGuard = (
  hasChanges: boolean,
  confirmClose: () => Promise<boolean> = confirmDiscard,
): ((action?: NavigationAction) => void) => {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isClosingRef.current || (await confirmClose()))
      navigation.dispatch(data.action);
  });

  return (action = CommonActions.goBack()) => {
    isClosingRef.current = true;
    // The user may have left the editor while its write was pending.
    if (navigation.isFocused()) navigation.dispatch(action);
  };
};
