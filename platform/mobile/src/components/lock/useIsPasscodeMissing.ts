import { useEffect, useState } from 'react';
import { useServices } from '../../hooks';
import { useLockStore } from '../../stores/lockStore';

/** Checks again on each return to the app, since the user may have set one. */
export const useIsPasscodeMissing = (): boolean => {
  const { authenticator } = useServices();
  const isActive = useLockStore(({ appState }) => appState === 'active');
  const [hasPasscode, setHasPasscode] = useState(true);

  useEffect(() => {
    if (!isActive) return;
    // After a failed check, the prompt itself reports a missing passcode.
    authenticator
      .hasPasscode()
      .then(setHasPasscode, () => setHasPasscode(true));
  }, [authenticator, isActive]);

  return !hasPasscode;
};
