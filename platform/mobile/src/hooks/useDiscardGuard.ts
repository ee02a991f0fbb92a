import {
  CommonActions,
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { confirmAction } from '../lib/dialogs';
import { dismissOpenDialog } from '../stores/dialogStore';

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
  const isFocused = useIsFocused();
  const closeActionRef = useRef<NavigationAction | null>(null);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (closeActionRef.current || (await confirmClose()))
      navigation.dispatch(data.action);
  });

  // A picker can cover the editor while its write is pending.
  useEffect(() => {
    if (isFocused && closeActionRef.current)
      navigation.dispatch(closeActionRef.current);
  }, [isFocused, navigation]);

  return (action = CommonActions.goBack()) => {
    closeActionRef.current = action;
    if (!navigation.isFocused()) return;
    // A confirmation that opened during the write no longer applies.
    dismissOpenDialog();
    navigation.dispatch(action);
  };
};
