import { disableAppLock } from '@withal/core/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCoreContext, useMutation } from '../../hooks';
import { loadLockSettings, useLockStore } from '../../stores/lockStore';
import { Button } from '../ui';
import { LockNotice } from './LockNotice';
import { useHasPromptTimedOut } from './useHasPromptTimedOut';

/** The notice and the buttons for the current state of the lock. */
export const UnlockControls = (): ReactElement => {
  const { t } = useTranslation();
  const { authenticator, database } = useCoreContext();
  const { status, lastOutcome } = useLockStore();
  const hasPromptTimedOut = useHasPromptTimedOut();
  const [hasDisableFailed, setHasDisableFailed] = useState(false);
  const [disableLock, isDisabling] = useMutation(
    async (context) => {
      await disableAppLock(context, t('lock.prompts.disable'));
      await loadLockSettings(database);
    },
    { onError: () => setHasDisableFailed(true) },
  );

  // The authenticator dispatches the result to the lock store.
  const requestUnlock = (): void =>
    void authenticator.authenticate(t('lock.prompts.unlock'));

  if (hasPromptTimedOut) return <LockNotice reason="promptTimeout" />;

  if (status === 'loadFailed') {
    return (
      <>
        <LockNotice reason="loadFailed" />
        <Button
          label={t('common.retry')}
          onPress={() => loadLockSettings(database)}
        />
      </>
    );
  }

  if (lastOutcome === 'noPasscode' || isDisabling) {
    return (
      <>
        <LockNotice
          reason={hasDisableFailed ? 'disableFailed' : 'noPasscode'}
        />
        <Button
          label={t('lock.screen.continueWithoutLock')}
          isBusy={isDisabling}
          onPress={disableLock}
        />
        <Button
          label={t('common.retry')}
          variant="outline"
          onPress={requestUnlock}
        />
      </>
    );
  }

  return (
    <>
      {lastOutcome !== null && <LockNotice reason={lastOutcome} />}
      <Button
        icon={ScanFace}
        label={t('lock.screen.unlock')}
        isBusy={status === 'authenticating'}
        onPress={requestUnlock}
      />
    </>
  );
};
