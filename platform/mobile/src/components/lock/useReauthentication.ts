import { t } from 'i18next';
import { useServices } from '../../hooks';
import { useLockStore } from '../../stores/lockStore';
import { reportAuthenticationFailure } from './reportAuthenticationFailure';

/**
 * Returns a function that guards a sensitive action. It runs the action at once
 * with the lock off, and otherwise only after a successful authentication.
 */
export const useReauthentication = (): ((action: () => void) => void) => {
  const { authenticator } = useServices();
  const isLockOff = useLockStore(({ settings }) => settings?.appLock === false);

  const runAfterAuthentication = async (action: () => void): Promise<void> => {
    const result = await authenticator.authenticate(t('lock.prompts.confirm'));
    reportAuthenticationFailure(result);
    // The app may have locked while the prompt was pending.
    const isUnlocked = useLockStore.getState().status === 'unlocked';
    if (result === 'success' && isUnlocked) action();
  };

  return (action) => {
    if (isLockOff) action();
    else void runAfterAuthentication(action);
  };
};
