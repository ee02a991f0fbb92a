import { isPromptPendingAfterReturn } from '@withal/core/lock';
import type { AuthenticationResult } from '@withal/core/services';
import { t } from 'i18next';
import { showToast } from '../../lib/toasts';
import { useLockStore } from '../../stores/lockStore';

/** Shows a toast, unless the prompt succeeded or the user cancelled it. */
export const reportAuthenticationFailure = (
  result: AuthenticationResult,
): void => {
  // While a dropped prompt is pending, every later call resolves 'cancelled'.
  const failure = isPromptPendingAfterReturn(useLockStore.getState())
    ? 'promptTimeout'
    : result;
  if (failure === 'success' || failure === 'cancelled') return;
  showToast({ message: t(`lock.failures.${failure}`), isError: true });
};
